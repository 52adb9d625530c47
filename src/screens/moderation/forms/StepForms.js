import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError, Notice, RadioRow, RowGroup } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { toRigaDate } from '../../../utils/dates';
import { formatDate } from '../../../utils/format';
import { countMissingSignatures } from '../../../utils/initiatives';
import { addToDate } from '../moderationRules';
import { ActionForm } from './ActionForm';
import { DateField, PublicNoteField } from './fields';

const OUTCOMES = [
  { status: 'accepted', icon: 'check-circle-outline', tone: 'success' },
  { status: 'declined', icon: 'close-circle-outline', tone: 'neutral' },
];

function useStepForm(status) {
  const today = toRigaDate(useNow());
  return useForm({ defaultValues: { status, effective_date: today, public_note: '' } });
}

/** Records a step with a date between `previousStepTime` and today. */
function StepForm({ name, initiative, form, previousStepTime, children }) {
  const { t } = useTranslation();
  const today = toRigaDate(useNow());

  return (
    <ActionForm
      name={name}
      action="status"
      initiative={initiative}
      form={form}
      getConfirmation={(body) =>
        t('moderation.form.confirmStep', {
          status: t(`status.${body.status}`),
          date: formatDate(body.effective_date),
        })
      }
    >
      {children}
      <DateField
        control={form.control}
        name="effective_date"
        title={t(`moderation.${name}.date`)}
        minDate={toRigaDate(previousStepTime)}
        maxDate={today}
        presets={[
          { label: t('moderation.date.today'), date: today },
          { label: t('moderation.date.yesterday'), date: addToDate(today, -1, 'day') },
        ]}
      />
      <PublicNoteField control={form.control} />
    </ActionForm>
  );
}

export function SubmissionForm({ initiative }) {
  const { t } = useTranslation();
  const form = useStepForm('submitted');

  return (
    <StepForm
      name="submission"
      initiative={initiative}
      form={form}
      previousStepTime={initiative.threshold_reached_at}
    >
      {countMissingSignatures(initiative) > 0 && (
        <Notice tone="warning" message={t('moderation.submission.belowThreshold')} />
      )}
    </StepForm>
  );
}

export function OutcomeForm({ initiative }) {
  const { t } = useTranslation();
  // An outcome is final, so neither is selected in advance.
  const form = useStepForm(null);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'status',
    rules: { required: t('moderation.outcome.statusRequired') },
  });

  return (
    <StepForm
      name="outcome"
      initiative={initiative}
      form={form}
      previousStepTime={initiative.submitted_at}
    >
      <View role="radiogroup" aria-label={t('timeline.outcome')}>
        <RowGroup>
          {OUTCOMES.map(({ status, icon, tone }) => (
            <RadioRow
              key={status}
              icon={icon}
              tone={tone}
              title={t(`status.${status}`)}
              selected={field.value === status}
              onPress={() => field.onChange(status)}
            />
          ))}
        </RowGroup>
      </View>
      <FieldError message={fieldState.error?.message} />
    </StepForm>
  );
}
