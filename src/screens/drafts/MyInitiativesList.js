import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent } from '../../components';

/** The "My initiatives" segment of My activity. It is rendered only for a signed-in user. */
export function MyInitiativesList() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <EmptyState
        icon="lightbulb-outline"
        title={t('activity.segments.mine')}
        action={{
          label: t('initiativeList.start'),
          onPress: () => navigation.navigate('DraftWizard'),
        }}
      />
    </ScrollContent>
  );
}
