import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useCancelDeletion } from '../../api/profile';
import { Notice, OnlineButton } from '../../components';
import { showSnackbar } from '../../stores/snackbarStore';
import { formatDate } from '../../utils/format';

/** Confirms a deletion request, with its date, and offers to undo it. */
export function DeletionNotice({ dueAt }) {
  const { t } = useTranslation();
  const cancellation = useCancelDeletion();

  // A successful undo unmounts this notice, which would drop the callbacks of `mutate`.
  async function handleUndoPress() {
    try {
      await cancellation.mutateAsync();
      showSnackbar(t('deletion.undone'));
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  return (
    <Notice
      tone="warning"
      icon="calendar-remove-outline"
      title={t('deletion.requestedTitle')}
      message={t('deletion.requestedMessage', { date: formatDate(dueAt) })}
      action={
        <OnlineButton
          variant="outline"
          compact
          label={t('deletion.undo')}
          loading={cancellation.isPending}
          onPress={handleUndoPress}
        />
      }
    />
  );
}
