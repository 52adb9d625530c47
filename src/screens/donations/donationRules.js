import i18n from '../../i18n';
import { parseAmount } from '../../utils/amount';
import { formatDate, formatMoney } from '../../utils/format';

/** After these refusals an earlier request with the same key may still have been charged. */
const INCONCLUSIVE_REFUSAL_CODES = ['rate_limited', 'unauthenticated', 'unexpected'];

export const DEFAULT_FORM_VALUES = { kind: 'one_time', presetCents: 1000, customAmount: '' };

/** Returns the form's `{amountCents}` or `{error}`. A typed amount replaces the preset. */
export function readFormAmount({ presetCents, customAmount }) {
  return customAmount.trim() ? parseAmount(customAmount) : { amountCents: presetCents };
}

/** `€5`, or `€5 a month`. */
export function formatDonationAmount({ kind, amount_cents }) {
  const amount = formatMoney(amount_cents);
  return kind === 'monthly' ? i18n.t('donations.amountPerMonth', { amount }) : amount;
}

/** Returns true for a monthly donation that is active or awaits its first payment. */
export function isRunningMonthly(donation) {
  return donation?.kind === 'monthly' && ['pending', 'succeeded'].includes(donation.status);
}

/** Says when a monthly donation is next charged, or when it ended. */
export function describeMonthlyStatus({ next_charge_date, ended_at, end_reason, message }) {
  if (ended_at) {
    const key = end_reason === 'renewal_failed' ? 'stopped' : 'cancelled';
    return i18n.t(`donations.monthlyStatus.${key}`, { date: formatDate(ended_at) });
  }
  if (!next_charge_date) {
    return i18n.t('donations.monthlyStatus.processing');
  }
  const key = message === null ? 'next' : 'retry';
  return i18n.t(`donations.monthlyStatus.${key}`, { date: formatDate(next_charge_date) });
}

/** Returns true if `error` proves that the server recorded and charged nothing. */
export function isFinalRefusal(error) {
  return (
    error?.status >= 400 && error.status < 500 && !INCONCLUSIVE_REFUSAL_CODES.includes(error.code)
  );
}
