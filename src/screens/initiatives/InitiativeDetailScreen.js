import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePrefetchDailyCounts } from '../../api/campaign';
import { useCachedInitiativeSummary, useInitiative } from '../../api/initiatives';
import { newsKeys } from '../../api/news';
import { initiativeKeys } from '../../api/queryKeys';
import { useSigningStatus } from '../../api/signatures';
import {
  InitiativeHeading,
  InitiativeText,
  InitiativeTimelineCard,
  ListSkeleton,
  QueryFallback,
  Screen,
  UnavailableState,
} from '../../components';
import { AuthorMomentumCard } from '../campaign/AuthorMomentumCard';
import { LiveProgress } from '../campaign/LiveProgress';
import { ShareButton } from '../campaign/ShareButton';
import { SignatureChart } from '../campaign/SignatureChart';
import { VerificationSection } from '../campaign/VerificationSection';
import { ModerateButton } from '../moderation/ModerateButton';
import { InitiativeNewsSection } from '../news/InitiativeNewsSection';
import { SignButton } from '../signing/SignButton';
import { FollowButton } from './FollowButton';

function InitiativeBody({ initiative }) {
  const isAuthor = useSigningStatus(initiative.id).data?.is_author;
  // After the hand-over, readers come for the outcome, so it precedes the text.
  const isSubmitted = initiative.submitted_at !== null;
  const timelineCard = <InitiativeTimelineCard initiative={initiative} />;

  return (
    <>
      {isAuthor && <AuthorMomentumCard initiativeId={initiative.id} />}
      {isSubmitted && timelineCard}
      <InitiativeText initiative={initiative} />
      {!isSubmitted && timelineCard}
      <InitiativeNewsSection initiativeId={initiative.id} />
      <VerificationSection initiativeId={initiative.id} />
    </>
  );
}

function RemovalNotice({ initiative }) {
  const { t } = useTranslation();
  const removal = initiative.timeline.find((event) => event.kind === 'removed');

  return (
    <UnavailableState
      icon="eye-off-outline"
      title={t('initiative.removedTitle')}
      message={removal?.note}
    />
  );
}

export function InitiativeDetailScreen({ route }) {
  const { initiativeId } = route.params;
  const queryClient = useQueryClient();
  const detailQuery = useInitiative(initiativeId);
  const summary = useCachedInitiativeSummary(initiativeId);
  usePrefetchDailyCounts(initiativeId);
  const detail = detailQuery.data;
  // A list's summary fills the top of the screen while the text loads, and offline.
  const initiative = detail ?? summary;

  /** Refetches all that the screen shows, and resolves to the detail's result. */
  function refetchScreen() {
    queryClient.invalidateQueries({ queryKey: initiativeKeys.dailyCounts(initiativeId) });
    queryClient.invalidateQueries({ queryKey: initiativeKeys.signingStatus(initiativeId) });
    queryClient.invalidateQueries({ queryKey: newsKeys.list({ initiative_id: initiativeId }) });
    return detailQuery.refetch();
  }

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
      // A link to another initiative reuses this route, and must not inherit its scroll position.
      key={initiativeId}
      actions={
        <>
          <ModerateButton initiativeId={initiativeId} />
          <FollowButton initiativeId={initiativeId} />
          <ShareButton initiative={detail} />
        </>
      }
      footer={<SignButton initiative={initiative} />}
      onRefresh={refetchScreen}
    >
      <InitiativeHeading initiative={initiative} />
      <LiveProgress initiative={initiative}>
        <SignatureChart initiative={initiative} />
      </LiveProgress>
      {detail ? (
        <InitiativeBody initiative={detail} />
      ) : (
        <QueryFallback query={detailQuery} skeleton={<ListSkeleton count={2} />} />
      )}
    </Screen>
  );
}
