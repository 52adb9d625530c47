import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useIsOnline } from '../../api/connectivity';
import { useModerationAction } from '../../api/moderation';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  Footnote,
  InitiativeHeading,
  InitiativeText,
  Notice,
  Screen,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { showSnackbar } from '../../stores/snackbarStore';
import { toRigaDate } from '../../utils/dates';
import { formatDate } from '../../utils/format';
import { ReviewHistory } from '../drafts/ReviewHistory';
import { SimilarInitiatives } from '../drafts/SimilarInitiatives';
import { addToDate, DEFAULT_COLLECTION_MONTHS } from './moderationRules';
import { PublicationTerms } from './PublicationTerms';
import { useWaitingText } from './useWaitingText';

function DecisionFooter({ initiative, topic, deadlineDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const approval = useModerationAction(initiative.id, 'approval');
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    approval.reset();
  }

  async function handleApproveConfirm() {
    try {
      const body = { revision: initiative.revision, deadline_date: deadlineDate, topic };
      await approval.mutateAsync(body);
      showSnackbar(t('moderation.review.approved'));
      navigation.popTo('Moderation');
    } catch (error) {
      // The dialog shows any other error. After a conflict the screen reloads, and the dialog is gone.
      if (error.status === 409) {
        closeDialog();
        showSnackbar(getErrorMessage(error));
      }
    }
  }

  function handleRejectPress() {
    navigation.navigate('ModerationForm', { initiativeId: initiative.id, formName: 'rejection' });
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('moderation.review.reject')}
          disabled={!isOnline}
          onPress={handleRejectPress}
        />
        <Button
          label={t('moderation.review.approve')}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {!isOnline && <Footnote centered>{t('common.needsConnection')}</Footnote>}
      <ConfirmDialog
        visible={isConfirming}
        title={t('moderation.review.confirmTitle')}
        message={t('moderation.review.confirmMessage', {
          topic: t(`topic.${topic}`),
          date: formatDate(deadlineDate),
        })}
        confirmLabel={t('moderation.review.publish')}
        loading={approval.isPending}
        error={
          approval.error &&
          (approval.error.fields?.deadline_date ?? getErrorMessage(approval.error))
        }
        onConfirm={handleApproveConfirm}
        onDismiss={closeDialog}
      />
    </>
  );
}

/** The moderation screen of an unpublished initiative: its text, its history, and the decision. */
export function InitiativeReview({ initiative, onRefresh }) {
  const { t } = useTranslation();
  const today = toRigaDate(useNow());
  const waitingText = useWaitingText(initiative.updated_at);
  const [terms, setTerms] = useState({
    topic: initiative.topic,
    deadlineDate: addToDate(today, DEFAULT_COLLECTION_MONTHS, 'month'),
  });
  const isInReview = initiative.status === 'in_review';
  const canDecide = isInReview && !initiative.is_own;

  return (
    <Screen
      title={t('moderation.review.title')}
      footer={canDecide && <DecisionFooter initiative={initiative} {...terms} />}
      onRefresh={onRefresh}
    >
      <InitiativeHeading
        initiative={{ ...initiative, topic: null }}
        detail={isInReview && waitingText.toLowerCase()}
      />
      {initiative.is_own && <Notice tone="warning" message={t('moderation.ownInitiative')} />}
      {!isInReview && <Notice tone="neutral" message={t('moderation.review.withAuthor')} />}
      <Card>
        <InitiativeText initiative={initiative} />
      </Card>
      {initiative.review_history.some((event) => event.note) && (
        <ReviewHistory events={initiative.review_history} />
      )}
      <SimilarInitiatives initiatives={initiative.similar_initiatives} />
      {canDecide && <PublicationTerms terms={terms} today={today} onChange={setTerms} />}
    </Screen>
  );
}
