import { useTranslation } from 'react-i18next';

import { useAuthoredInitiative } from '../../api/drafts';
import {
  AppText,
  Button,
  Card,
  InitiativeHeading,
  InitiativeProgress,
  InitiativeText,
  InitiativeTimeline,
  Notice,
  QueryContent,
  Screen,
  SignedOutState,
} from '../../components';
import { useIsSignedIn } from '../../stores/sessionStore';
import { DraftActions } from './DraftActions';
import { isEditable } from './draftRules';
import { RemarkNotice } from './RemarkNotice';
import { ReviewHistory } from './ReviewHistory';

function CollectionProgress({ initiative }) {
  const { t } = useTranslation();

  return (
    <>
      {initiative.status !== 'removed' && <InitiativeProgress initiative={initiative} />}
      <Card>
        <AppText variant="cardTitle" role="heading">
          {t('timeline.title')}
        </AppText>
        <InitiativeTimeline initiative={initiative} />
      </Card>
    </>
  );
}

function MyInitiativeContent({ initiative }) {
  const { t } = useTranslation();
  const isPublished = initiative.published_at !== null;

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
  const initiative = query.error?.status === 404 ? undefined : query.data;
  const title = t('drafts.detail.title');

  function renderFooter() {
    if (isEditable(initiative.status)) {
      return <DraftActions initiative={initiative} onDeleted={navigation.goBack} />;
    }
    const hasPublicPage = initiative.published_at !== null && initiative.status !== 'removed';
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
    <Screen title={title} footer={initiative && renderFooter()} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(loadedInitiative) => <MyInitiativeContent initiative={loadedInitiative} />}
      </QueryContent>
    </Screen>
  );
}
