import dayjs from 'dayjs';

import i18n from '../i18n';
import { getLastSignableDate, toRigaTime } from './dates';

// These functions read the current language. A component that calls one also calls
// `useTranslation`, which renders it again when the language changes.

const DATE_PATTERNS = {
  lv: { date: 'DD.MM.YYYY', long: 'YYYY. [gada] D. MMMM', month: 'YYYY. [gada] MMMM' },
  en: { date: 'D MMM YYYY', long: 'D MMMM YYYY', month: 'MMMM YYYY' },
};

function formatWithPattern(instant, patternName) {
  return toRigaTime(instant)
    .locale(i18n.language)
    .format(DATE_PATTERNS[i18n.language][patternName]);
}

/** `10.01.2027`, `10 Jan 2027` */
export function formatDate(instant) {
  return formatWithPattern(instant, 'date');
}

/** `2027. gada 10. janvāris`, `10 January 2027` */
export function formatLongDate(instant) {
  return formatWithPattern(instant, 'long');
}

/** `2027. gada janvāris`, `January 2027` */
export function formatMonth(instant) {
  return formatWithPattern(instant, 'month');
}

/** `10.01.2027, 14:05`, `10 Jan 2027, 14:05` */
export function formatDateTime(instant) {
  return `${formatDate(instant)}, ${toRigaTime(instant).format('HH:mm')}`;
}

/** Formats the last signable day of an exclusive `deadline`. */
export function formatDeadline(deadline) {
  return formatDate(getLastSignableDate(deadline));
}

/** `pirms 2 dienām`, `2 days ago` */
export function formatRelativeTime(instant, now = Date.now()) {
  return dayjs(instant).locale(i18n.language).from(now);
}

/** `10 000`, `10,000`. It uses the cached formatter behind `{{value, number}}` in translations. */
export function formatNumber(value) {
  return i18n.services.formatter.format(value, 'number', i18n.language);
}

/** `5,50 €`, `€5.50`. A whole amount has no decimals. */
export function formatMoney(amountCents) {
  const fractionDigits = amountCents % 100 === 0 ? 0 : 2;
  return new Intl.NumberFormat(i18n.language, {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amountCents / 100);
}
