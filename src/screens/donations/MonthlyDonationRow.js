import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import { useCancelDonation } from '../../api/donations';
import { Button, ConfirmDialog, ListRow } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { showSnackbar } from '../../stores/snackbarStore';
import { describeMonthlyStatus, formatDonationAmount } from './donationRules';

/** A running monthly donation with its next date and Cancel, for a `RowGroup`. */
export function MonthlyDonationRow({ donation }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const cancellation = useCancelDonation(() => showSnackbar(t('donations.cancel.done')));
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const amount = formatDonationAmount(donation);
  const closeDialog = () => setIsDialogVisible(false);

  function handleCancelPress() {
    cancellation.reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <ListRow
        icon="heart"
        tone="accent"
        title={amount}
        subtitle={describeMonthlyStatus(donation)}
        detail={
          <Button
            // Under the text, a bare label would not look like a button.
            variant={isLargeText ? 'outline' : 'text'}
            compact
            label={t('donations.cancel.action')}
            aria-label={t('donations.cancel.label')}
            onPress={handleCancelPress}
            style={!isLargeText && styles.cancelButton}
          />
        }
      />
      <ConfirmDialog
        visible={isDialogVisible}
        destructive
        title={t('donations.cancel.title')}
        message={t('donations.cancel.message', { amount })}
        confirmLabel={t('donations.cancel.confirm')}
        cancelLabel={t('donations.cancel.keep')}
        loading={cancellation.isPending}
        error={cancellation.error && getErrorMessage(cancellation.error)}
        onConfirm={() => cancellation.mutate(donation.id, { onSuccess: closeDialog })}
        onDismiss={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cancelButton: { paddingHorizontal: 0 },
});
