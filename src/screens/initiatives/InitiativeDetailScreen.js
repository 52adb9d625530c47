import { useTranslation } from 'react-i18next';

import { useCachedInitiativeSummary, useInitiative } from '../../api/initiatives';
import {
  AppText,
  Card,
  EmptyState,
  IconButton,
  InitiativeHeading,
  InitiativeProgress,
  InitiativeText,
  InitiativeTimeline,
  ListSkeleton,
  QueryFallback,
  Screen,
} from '../../components';
import { SignButton } from '../signing/SignButton';
import { FollowButton } from './FollowButton';
import { useShareInitiative } from './useShareInitiative';

function InitiativeBody({ initiative }) {
  const { t } = useTranslation();
  // After the hand-over, readers come for the outcome, so it precedes the text.
  const isSubmitted = initiative.submitted_at !== null;
  const timelineCard = (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {t('timeline.title')}
      </AppText>
      <InitiativeTimeline initiative={initiative} />
    </Card>
  );

  return (
    <>
      {isSubmitted && timelineCard}
      <InitiativeText initiative={initiative} />
      {!isSubmitted && timelineCard}
    </>
  );
}

function RemovalNotice({ initiative }) {
  const { t } = useTranslation();
  const removal = initiative.timeline.find((event) => event.kind === 'removed');

  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('initiative.removedTitle')}
      message={removal?.note}
    />
  );
}

export function InitiativeDetailScreen({ route }) {
  const { t } = useTranslation();
  const { initiativeId } = route.params;
  const detailQuery = useInitiative(initiativeId);
  const summary = useCachedInitiativeSummary(initiativeId);
  const shareInitiative = useShareInitiative();
  const detail = detailQuery.data;
  // A list's summary fills the top of the screen while the text loads, and offline.
  const initiative = detail ?? summary;

  if (detail?.status === 'removed') {
    return (
      <Screen>
        <RemovalNotice initiative={detail} />
      </Screen>
    );
  }
  if (!initiative || initiative.status === 'removed' || detailQuery.error?.status === 404) {
    return (
      <Screen>
        <QueryFallback query={detailQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      actions={
        <>
          <FollowButton initiativeId={initiativeId} />
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            disabled={!detail}
            onPress={() => shareInitiative(detail)}
          />
        </>
      }
      footer={<SignButton initiative={initiative} />}
      onRefresh={detailQuery.refetch}
    >
      <InitiativeHeading initiative={initiative} />
      <InitiativeProgress initiative={initiative} />
      {detail ? (
        <InitiativeBody initiative={detail} />
      ) : (
        <QueryFallback query={detailQuery} skeleton={<ListSkeleton count={2} />} />
      )}
    </Screen>
  );
}
