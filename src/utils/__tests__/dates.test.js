import { countDaysLeft, getLastSignableDate, toRigaDate, toRigaTime } from '../dates';

describe('toRigaTime', () => {
  test.each([
    ['in winter', '2027-01-10T12:05:00Z', '2027-01-10 14:05'],
    ['in summer', '2027-07-10T12:05:00Z', '2027-07-10 15:05'],
    ['at midnight', '2027-01-10T22:00:00Z', '2027-01-11 00:00'],
    ['after summer time starts', '2027-03-28T01:00:00Z', '2027-03-28 04:00'],
  ])('gives the wall clock %s', (name, instant, expected) => {
    expect(toRigaTime(instant).format('YYYY-MM-DD HH:mm')).toBe(expected);
  });
});

test('toRigaDate keeps the day of a date without a time', () => {
  expect(toRigaDate('2011-01-11')).toBe('2011-01-11');
});

test('getLastSignableDate is the day before the exclusive deadline', () => {
  expect(getLastSignableDate('2027-07-10T21:00:00Z')).toBe('2027-07-10');
});

describe('countDaysLeft', () => {
  test.each([
    ['2027-07-10T20:59:59Z', 0],
    ['2027-07-09T21:00:00Z', 0],
    ['2027-07-09T20:59:59Z', 1],
    ['2027-03-27T12:00:00Z', 105],
  ])('at %s is %i', (now, expected) => {
    expect(countDaysLeft('2027-07-10T21:00:00Z', Date.parse(now))).toBe(expected);
  });
});
