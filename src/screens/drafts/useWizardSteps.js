import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { findUnfinishedStep, getStepError, STEPS } from './draftRules';

/**
 * The wizard's position. A step shows its error after the author has tried to continue from it,
 * and a step that was opened from the preview returns there.
 *
 * @param {boolean} isSubmitting Blocks Android's back button, so that no text changes meanwhile.
 */
export function useWizardSteps(content, initialStep, isSubmitting) {
  const navigation = useNavigation();
  const [position, setPosition] = useState({ step: initialStep });
  const { step, isErrorVisible = false, isFromPreview = false } = position;
  const stepIndex = STEPS.indexOf(step);

  function showNextStep() {
    if (getStepError(step, content)) {
      setPosition({ ...position, isErrorVisible: true });
    } else {
      setPosition({ step: isFromPreview ? findUnfinishedStep(content) : STEPS[stepIndex + 1] });
    }
  }

  const showPreviousStep = () =>
    setPosition({ step: isFromPreview ? 'preview' : STEPS[stepIndex - 1] });

  // Android's back button dispatches GO_BACK. The wizard's own buttons leave with other actions.
  const handleBeforeRemove = useEffectEvent((event) => {
    if (event.data.action.type === 'GO_BACK' && (stepIndex > 0 || isFromPreview)) {
      event.preventDefault();
      if (!isSubmitting) {
        showPreviousStep();
      }
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => handleBeforeRemove(event)),
    [navigation],
  );

  return {
    step,
    stepIndex,
    isErrorVisible,
    isFromPreview,
    showNextStep,
    showPreviousStep,
    editStep: (editedStep) => setPosition({ step: editedStep, isFromPreview: true }),
    showStepError: (invalidStep) => setPosition({ step: invalidStep, isErrorVisible: true }),
  };
}
