import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import { useIsOnline } from '../../api/connectivity';
import {
  AppText,
  Button,
  ButtonRow,
  FieldError,
  Footnote,
  Notice,
  Screen,
  StepProgress,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScrollTarget } from '../../hooks/useScrollTarget';
import { useDraftStore } from '../../stores/draftStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { DraftNotices } from './DraftNotices';
import { findUnfinishedStep, isTooLong, STEPS } from './draftRules';
import { getSaveState, isAbandoned } from './localDraft';
import { PreviewStep } from './PreviewStep';
import { RemarkNotice } from './RemarkNotice';
import { showMyInitiatives } from './showMyInitiatives';
import { TargetStep } from './TargetStep';
import { TextStep } from './TextStep';
import { useWizardSteps } from './useWizardSteps';

function StepHeading({ step, saveState }) {
  const { t } = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  const position = t('drafts.position', { stepNumber, stepCount: STEPS.length });
  const heading = t(`drafts.steps.${step}.heading`);
  useAnnouncement(`${position}. ${heading}`);

  return (
    <View style={styles.heading}>
      <StepProgress step={stepNumber} stepCount={STEPS.length} />
      <AppText variant="caption" color="textSecondary" style={styles.position}>
        {saveState ? `${position} · ${t(`drafts.saveState.${saveState}`)}` : position}
      </AppText>
      <AppText variant="heading">{heading}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {t(`drafts.steps.${step}.guidance`)}
      </AppText>
    </View>
  );
}

function SubmitFooter({ editor, steps }) {
  const { t } = useTranslation();
  const { draft, initiative, submission } = editor;
  const isOnline = useIsOnline();
  const submitLabel = t(initiative?.status === 'rejected' ? 'drafts.resubmit' : 'drafts.submit');
  const isReplyTooLong = isTooLong('reply', draft.reply);

  function handleSubmitPress() {
    const unfinishedStep = findUnfinishedStep(draft.content);
    if (unfinishedStep === 'preview') {
      submission.mutate();
    } else {
      steps.showStepError(unfinishedStep);
    }
  }

  return (
    <>
      <FieldError message={isReplyTooLong && t('drafts.errors.replyTooLong')} />
      {submission.error && <Notice tone="error" message={getErrorMessage(submission.error)} />}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('common.back')}
          disabled={submission.isPending}
          onPress={steps.showPreviousStep}
        />
        <Button
          label={submitLabel}
          disabled={!isOnline || isReplyTooLong}
          loading={submission.isPending}
          onPress={handleSubmitPress}
        />
      </ButtonRow>
      {!isOnline && <Footnote centered>{t('common.needsConnection')}</Footnote>}
    </>
  );
}

function StepFooter({ steps }) {
  const { t } = useTranslation();

  if (steps.isFromPreview) {
    return <Button label={t('drafts.backToPreview')} onPress={steps.showNextStep} />;
  }
  return (
    <ButtonRow>
      {steps.stepIndex > 0 && (
        <Button variant="outline" label={t('common.back')} onPress={steps.showPreviousStep} />
      )}
      <Button label={t('common.next')} onPress={steps.showNextStep} />
    </ButtonRow>
  );
}

/** The five steps of writing an initiative. `editor` is the result of `useDraftEditor`. */
export function DraftWizard({ title, editor, isNew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const stepTarget = useScrollTarget(scrollRef);
  const { draft, initiative, editContent } = editor;
  const isStarting = isNew && isAbandoned(draft);
  const steps = useWizardSteps(
    draft.content,
    isStarting ? STEPS[0] : findUnfinishedStep(draft.content),
    editor.submission.isPending,
  );
  const { step, isErrorVisible } = steps;
  const isUnsaved = useDraftStore((state) => state.hasStorageError) && draft.isDirty;
  const isSaved = !isAbandoned(draft) && !isUnsaved;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step, draft.isConflictCopy]);

  // Under a moderator's remark or large text, the step's error is below the fold.
  const scrollToStep = useEffectEvent(stepTarget.scrollIntoView);
  useEffect(() => {
    if (isErrorVisible) {
      scrollToStep();
    }
  }, [isErrorVisible]);

  function handleClosePress() {
    navigation.pop();
    if (isNew && isSaved) {
      showSnackbar(t('drafts.savedOnClose'));
    }
  }

  function renderStep() {
    if (step === 'preview') {
      return <PreviewStep editor={editor} onEditStep={steps.editStep} />;
    }
    const stepProps = { content: draft.content, isErrorVisible, onChange: editContent };
    return step === 'target' ? (
      <TargetStep {...stepProps} />
    ) : (
      <TextStep key={step} field={step} onSubmitEditing={steps.showNextStep} {...stepProps} />
    );
  }

  return (
    <Screen
      leading="close"
      title={title}
      onLeadingPress={handleClosePress}
      actions={
        <Button
          variant="text"
          compact
          label={t('common.save')}
          disabled={!isSaved}
          onPress={() => showMyInitiatives(navigation)}
        />
      }
      footer={
        step === 'preview' ? (
          <SubmitFooter editor={editor} steps={steps} />
        ) : (
          <StepFooter steps={steps} />
        )
      }
      scrollRef={scrollRef}
    >
      <StepHeading step={step} saveState={isSaved && getSaveState(draft)} />
      {isUnsaved && <Notice tone="error" message={t('drafts.errors.storage')} />}
      <DraftNotices draft={draft} />
      {initiative && <RemarkNotice initiative={initiative} />}
      <View onLayout={stepTarget.onLayout} style={styles.step}>
        {renderStep()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.SM },
  step: { gap: SPACING.MD },
  position: { marginTop: SPACING.XS },
});
