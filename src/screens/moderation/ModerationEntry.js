import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useQueueCounts } from '../../api/moderation';
import { Badge, ListRow, RowGroup } from '../../components';
import { useIsModerator } from '../../stores/sessionStore';

/** The Profile row that opens the moderation section. It renders nothing for other roles. */
export function ModerationEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewCount = useQueueCounts().data?.in_review;

  if (!useIsModerator()) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="shield-check-outline"
        tone="accent"
        title={t('moderation.title')}
        subtitle={t('moderation.entrySubtitle')}
        detail={
          reviewCount > 0 && (
            <Badge tone="accent" label={t('moderation.reviewCount', { count: reviewCount })} />
          )
        }
        onPress={() => navigation.navigate('Moderation')}
      />
    </RowGroup>
  );
}
