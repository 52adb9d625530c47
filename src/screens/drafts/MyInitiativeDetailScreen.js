import { useTranslation } from 'react-i18next';

import { useAuthoredInitiative } from '../../api/drafts';
import { useInitiative } from '../../api/initiatives';
import {
  Button,
  InitiativeHeading,
  InitiativeProgress,
  InitiativeText,
  InitiativeTimelineCard,
  Notice,
  QueryFallback,
  Screen,
  SignedOutState,
} from '../../components';
import { findDraft, useDraftStore } from '../../stores/draftStore';
import { useIsSignedIn } from '../../stores/sessionStore';
import { AuthorMomentumCard } from '../campaign/AuthorMomentumCard';
import { ShareButton } from '../campaign/ShareButton';
import { DraftActions } from './DraftActions';
import { isEditable } from './draftRules';
import { applyDraft } from './localDraft';
import { RemarkNotice } from './RemarkNotice';
import { ReviewHistory } from './ReviewHistory';

function PublicShareButton({ initiativeId }) {
  return <ShareButton initiative={useInitiative(initiativeId).data} />;
}

function CollectionProgress({ initiative }) {
  return (
    <>
      {initiative.status !== 'removed' && (
        <>
          <InitiativeProgress initiative={initiative} />
          <AuthorMomentumCard initiativeId={initiative.id} />
        </>
      )}
      <InitiativeTimelineCard initiative={initiative} />
    </>
  );
}

function MyInitiativeContent({ initiative }) {
  const { t } = useTranslation();
  const isPublished = Boolean(initiative.published_at);

  return (
    <>
      <InitiativeHeading initiative={isPublished ? initiative : { ...initiative, topic: null }} />
      {initiative.status === 'in_review' && (
        <Notice
          icon="clock-outline"
          title={t('drafts.detail.inReviewTitle')}
          message={t('drafts.detail.inReviewMessage')}
        />
      )}
      <RemarkNotice initiative={initiative} />
      {isPublished && <CollectionProgress initiative={initiative} />}
      <InitiativeText initiative={initiative} />
      <ReviewHistory events={initiative.review_history} />
    </>
  );
}

/** Params: `initiativeId`, one of the signed-in user's own initiatives. */
export function MyInitiativeDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { initiativeId } = route.params;
  const isSignedIn = useIsSignedIn();
  const query = useAuthoredInitiative(initiativeId);
  const localDraft = useDraftStore(() => findDraft(initiativeId));
  const isLoaded = query.data !== undefined && query.error?.status !== 404;
  const initiative = isLoaded ? applyDraft(query.data, localDraft) : undefined;
  const hasPublicPage = Boolean(initiative?.published_at) && initiative.status !== 'removed';
  const title = t('drafts.detail.title');

  function renderFooter() {
    if (isEditable(initiative.status)) {
      return <DraftActions initiative={initiative} onDeleted={navigation.goBack} />;
    }
    return (
      hasPublicPage && (
        <Button
          label={t('drafts.detail.openPublicPage')}
          onPress={() => navigation.navigate('InitiativeDetail', { initiativeId })}
        />
      )
    );
  }

  if (!isSignedIn) {
    return (
      <Screen title={title}>
        <SignedOutState />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      actions={hasPublicPage && <PublicShareButton initiativeId={initiativeId} />}
      footer={initiative && renderFooter()}
      onRefresh={query.refetch}
    >
      {initiative ? (
        <MyInitiativeContent initiative={initiative} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
