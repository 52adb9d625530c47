import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

/** The open sheet's `{kind, amountCents, resolve}`, or null. */
export const usePaymentRequestStore = create(() => ({ request: null }));

/** The dev server's processor reads the prefix "expiring-" of a nonce. */
export const TEST_CARDS = [
  {
    name: 'Test card 4242',
    description: 'Accepted',
    createResult: () => ({ nonce: `accepted-${randomUUID()}` }),
  },
  {
    name: 'Test card 0341',
    description: 'Accepted now; monthly renewals fail',
    createResult: () => ({ nonce: `expiring-${randomUUID()}` }),
  },
  {
    name: 'Test card 0069',
    description: 'Refused by the sheet',
    createResult: () => ({ error: 'expired_card', message: 'The card has expired.' }),
  },
];

/** A `PaymentSheet` that `TestCardSheet` shows. */
export const fakePaymentSheet = {
  present: (kind, amountCents) =>
    new Promise((resolve) => {
      usePaymentRequestStore.setState({ request: { kind, amountCents, resolve } });
    }),
};

/** Closes the sheet, and resolves `present` with `result`. */
export function closePaymentSheet(result) {
  const { request } = usePaymentRequestStore.getState();
  usePaymentRequestStore.setState({ request: null });
  request?.resolve(result);
}
