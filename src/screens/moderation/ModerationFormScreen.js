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

/** Keeps the initiative as it was when the form opened, so a decision names the revision that was read. */
function FormForSnapshot({ formName, initiative }) {
  const [snapshot] = useState(initiative);
  const Form = FORMS[formName];
  return <Form initiative={snapshot} />;
}

export function ModerationFormScreen({ route }) {
  const { initiativeId, formName } = route.params;
  const detailQuery = useModeratedInitiative(initiativeId);

  return detailQuery.data ? (
    <FormForSnapshot formName={formName} initiative={detailQuery.data} />
  ) : (
    <Screen leading="close">
      <QueryFallback query={detailQuery} />
    </Screen>
  );
}
