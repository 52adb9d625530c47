import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useUpdateThreshold } from '../../api/moderation';
import { BottomSheet, FormTextField, OnlineButton } from '../../components';
import { showSnackbar } from '../../stores/snackbarStore';
import { MAX_THRESHOLD, parseThreshold } from './moderationRules';

/** Edits the threshold of `municipality`. It is open while it is mounted. */
export function ThresholdSheet({ municipality, onDismiss }) {
  const { t } = useTranslation();
  const update = useUpdateThreshold(municipality.id);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { threshold: String(municipality.signature_threshold) },
  });

  const saveThreshold = handleSubmit(({ threshold }) =>
    update.mutate(parseThreshold(threshold), {
      onSuccess() {
        onDismiss();
        showSnackbar(t('moderation.thresholds.saved'));
      },
      onError: (error) => setError('threshold', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <BottomSheet
      visible
      title={municipality.name}
      onDismiss={onDismiss}
      footer={
        <OnlineButton label={t('common.save')} loading={update.isPending} onPress={saveThreshold} />
      }
    >
      <FormTextField
        control={control}
        name="threshold"
        rules={{
          validate: (text) =>
            parseThreshold(text) !== null ||
            t('moderation.thresholds.invalid', { limit: MAX_THRESHOLD }),
        }}
        label={t('moderation.thresholds.label')}
        hint={t('moderation.thresholds.hint')}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={saveThreshold}
      />
    </BottomSheet>
  );
}
