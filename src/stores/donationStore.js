import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { createVersionedItem } from '../utils/versionedItem';
import { getSessionUserId } from './sessionStore';

/**
 * The card donation in progress. An attempt is stored before it is sent, and no other can start
 * until its status is final, so a retry or a restart repeats one request and never pays twice.
 */
export const useDonationStore = create(() => ({
  isRestored: false,
  isSheetOpen: false,
  /** `{idempotencyKey, userId, body, formValues}`, or null. */
  attempt: null,
  /** `{status, message, body, formValues}` of the finished attempt that Donate shows, or null. */
  outcome: null,
}));

function createAttemptItem(secureStorage) {
  return createVersionedItem(secureStorage, 'donationAttempt', 1);
}

/** Loads the attempt that an earlier run of the app left unfinished. */
export async function restoreAttempt(secureStorage) {
  try {
    useDonationStore.setState({ attempt: await createAttemptItem(secureStorage).read() });
  } catch (error) {
    console.warn('Failed to read the donation attempt from secureStorage', error);
  }
  useDonationStore.setState({ isRestored: true });
}

/**
 * Presents the payment sheet, and stores its nonce as the attempt to send. It does nothing while
 * a sheet is open or an attempt is unfinished. A dismissed sheet leaves no outcome.
 */
export async function startAttempt({ paymentSheet, secureStorage }, amountCents, formValues) {
  const { isSheetOpen, attempt: unfinishedAttempt } = useDonationStore.getState();
  if (isSheetOpen || unfinishedAttempt) {
    return;
  }
  useDonationStore.setState({ isSheetOpen: true, outcome: null });
  try {
    const { nonce, error, message } = await paymentSheet.present(formValues.kind, amountCents);
    if (nonce) {
      const attempt = {
        idempotencyKey: randomUUID(),
        userId: getSessionUserId(),
        body: { kind: formValues.kind, amount_cents: amountCents, nonce },
        formValues,
      };
      await createAttemptItem(secureStorage).write(attempt);
      useDonationStore.setState({ attempt });
    } else if (error) {
      useDonationStore.setState({ outcome: { status: 'failed', message, formValues } });
    }
  } catch (error) {
    console.warn('Failed to present the payment sheet or to store its nonce', error);
    useDonationStore.setState({ outcome: { status: 'failed', formValues } });
  } finally {
    useDonationStore.setState({ isSheetOpen: false });
  }
}

/** Ends the attempt with `outcome`, which is null if no screen is there to show it. */
export async function finishAttempt(secureStorage, outcome) {
  useDonationStore.setState({ attempt: null, outcome });
  try {
    await createAttemptItem(secureStorage).remove();
  } catch (error) {
    // The next start replays the attempt, which returns the same donation.
    console.warn('Failed to remove the donation attempt from secureStorage', error);
  }
}

export function clearOutcome() {
  useDonationStore.setState({ outcome: null });
}
