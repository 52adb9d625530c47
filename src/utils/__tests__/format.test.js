import i18n from '../../i18n';
import {
  formatDate,
  formatDateTime,
  formatDeadline,
  formatLongDate,
  formatMoney,
  formatMonth,
  formatNumber,
  formatRelativeTime,
} from '../format';

const INSTANT = '2027-01-10T12:05:00Z';
const TWO_DAYS_LATER = '2027-01-12T12:05:00Z';

const CASES = [
  ['a date', () => formatDate(INSTANT), '10.01.2027', '10 Jan 2027'],
  ['a long date', () => formatLongDate(INSTANT), '2027. gada 10. janvāris', '10 January 2027'],
  ['a month', () => formatMonth(INSTANT), '2027. gada janvāris', 'January 2027'],
  ['a time in Riga', () => formatDateTime(INSTANT), '10.01.2027, 14:05', '10 Jan 2027, 14:05'],
  ['a deadline', () => formatDeadline('2027-07-10T21:00:00Z'), '10.07.2027', '10 Jul 2027'],
  [
    'a past time',
    () => formatRelativeTime(INSTANT, TWO_DAYS_LATER),
    'pirms 2 dienām',
    '2 days ago',
  ],
  ['a number', () => formatNumber(10000), '10\u00a0000', '10,000'],
  ['an amount with cents', () => formatMoney(550), '5,50\u00a0€', '€5.50'],
  ['a whole amount', () => formatMoney(1000), '10\u00a0€', '€10'],
];

test.each(CASES)('formats %s in Latvian', async (name, format, expected) => {
  await i18n.changeLanguage('lv');

  expect(format()).toBe(expected);
});

test.each(CASES)('formats %s in English', async (name, format, latvian, expected) => {
  await i18n.changeLanguage('en');

  expect(format()).toBe(expected);
});
