import { useTranslation } from 'react-i18next';

import { useModeratedInitiative } from '../../api/moderation';
import { QueryFallback, Screen } from '../../components';
import { InitiativeManagement } from './InitiativeManagement';
import { InitiativeReview } from './InitiativeReview';

export function ModerationInitiativeScreen({ route }) {
  const { t } = useTranslation();
  const detailQuery = useModeratedInitiative(route.params.initiativeId);
  const initiative = detailQuery.data;

  if (!initiative || detailQuery.error?.status === 404) {
    return (
      <Screen title={t('moderation.title')}>
        <QueryFallback query={detailQuery} />
      </Screen>
    );
  }
  const InitiativeView = initiative.published_at ? InitiativeManagement : InitiativeReview;
  // The key discards the choices made for another initiative or an earlier text.
  return (
    <InitiativeView
      key={`${initiative.id}/${initiative.revision}`}
      initiative={initiative}
      onRefresh={detailQuery.refetch}
    />
  );
}
