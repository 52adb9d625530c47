import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { DONATIONS_QUERY_KEY, useAttemptDonation } from '../../api/donations';
import i18n from '../../i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/ServicesContext';
import { finishAttempt, restoreAttempt, useDonationStore } from '../../stores/donationStore';
import { useCurrentUser } from '../../stores/sessionStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { formatDonationAmount, isFinalRefusal } from './donationRules';

function announceOutcome({ status, body, formValues }) {
  const amount = formatDonationAmount(body);
  if (status === 'succeeded') {
    showSnackbar(i18n.t('donations.outcome.succeeded', { amount }));
  } else if (status === 'failed') {
    showSnackbar(i18n.t('donations.outcome.failed', { amount }), {
      label: i18n.t('common.retry'),
      onPress: () => navigationRef.navigate('Donate', { formValues }),
    });
  } else if (status === 'unconfirmed') {
    showSnackbar(i18n.t('donations.outcome.unconfirmed'));
  }
}

/** Finishes `attempt`, and shows its outcome on Donate if that screen is open, or else in a snackbar. */
function reportOutcome(secureStorage, { body, formValues }, status, message) {
  const outcome = { status, message, body, formValues };
  const isDonateOpen = navigationRef.getCurrentRoute()?.name === 'Donate';
  finishAttempt(secureStorage, isDonateOpen ? outcome : null);
  if (!isDonateOpen) {
    announceOutcome(outcome);
  }
}

function AttemptSender({ attempt }) {
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();
  const { data: donation, error } = useAttemptDonation(attempt);
  const { status, message } = isFinalRefusal(error)
    ? { status: 'failed', message: error.message }
    : (donation ?? {});

  useEffect(() => {
    if (!status) {
      return;
    }
    queryClient.invalidateQueries({ queryKey: DONATIONS_QUERY_KEY });
    if (status !== 'pending') {
      reportOutcome(secureStorage, attempt, status, message);
    }
  }, [attempt, status, message, queryClient, secureStorage]);

  return null;
}

/** Sends the stored donation attempt until its status is final, on any screen and after a restart. */
export function DonationAttemptListener() {
  const { secureStorage } = useServices();
  const attempt = useDonationStore((state) => state.attempt);
  const user = useCurrentUser();
  // Only the donor's token can read the donation. The server settles it without the app.
  const hasDonorSignedOut = Boolean(attempt?.userId) && attempt.userId !== user?.id;

  useEffect(() => {
    restoreAttempt(secureStorage);
  }, [secureStorage]);

  useEffect(() => {
    if (hasDonorSignedOut) {
      reportOutcome(secureStorage, attempt, 'unconfirmed');
    }
  }, [attempt, hasDonorSignedOut, secureStorage]);

  return attempt && !hasDonorSignedOut ? <AttemptSender attempt={attempt} /> : null;
}
