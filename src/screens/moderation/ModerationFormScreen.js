import { useState } from 'react';

import { useModeratedInitiative } from '../../api/moderation';
import { QueryFallback, Screen } from '../../components';
import { ExtensionForm } from './forms/ExtensionForm';
import { RejectionForm } from './forms/RejectionForm';
import { RemovalForm } from './forms/RemovalForm';
import { OutcomeForm, SubmissionForm } from './forms/StepForms';

const FORMS = {
  rejection: RejectionForm,
  submission: SubmissionForm,
  outcome: OutcomeForm,
  extension: ExtensionForm,
  removal: RemovalForm,
};

/**
 * Params: `initiativeId` and `formName`. The form keeps the initiative as it was when the form opened,
 * so a decision names the revision that was read, and the typed text outlives an expired token.
 */
export function ModerationFormScreen({ route }) {
  const { initiativeId, formName } = route.params;
  const detailQuery = useModeratedInitiative(initiativeId);
  const [snapshot, setSnapshot] = useState(null);
  const Form = FORMS[formName];

  if (!snapshot && detailQuery.data) {
    setSnapshot(detailQuery.data);
  }

  return snapshot ? (
    <Form initiative={snapshot} />
  ) : (
    <Screen leading="close">
      <QueryFallback query={detailQuery} />
    </Screen>
  );
}
