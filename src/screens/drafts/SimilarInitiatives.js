import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components';
import { TOPIC_ICONS } from '../../constants/initiatives';
import { formatTarget } from '../../utils/initiatives';

/** Rows that open each `InitiativeSummary` of `initiatives`. It renders nothing for an empty array. */
export function SimilarInitiatives({ initiatives }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (initiatives.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('drafts.similar.title')}>
      {initiatives.map((initiative) => (
        <ListRow
          key={initiative.id}
          icon={TOPIC_ICONS[initiative.topic]}
          tone={initiative.topic}
          title={initiative.title}
          subtitle={[
            formatTarget(initiative),
            t(`status.${initiative.status}`),
            t('initiative.signatureCount', { count: initiative.signature_count }),
          ].join(' · ')}
          onPress={() => navigation.navigate('InitiativeDetail', { initiativeId: initiative.id })}
        />
      ))}
    </RowGroup>
  );
}
