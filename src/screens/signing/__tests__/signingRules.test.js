import { countSigningMinutesLeft, getStatementNames } from '../signingRules';

describe('getStatementNames', () => {
  test('gives one statement for citizenship and residency', () => {
    expect(getStatementNames(['age', 'citizenship', 'residency'])).toEqual(['age', 'residency']);
  });

  test('keeps citizenship when residency is not required', () => {
    expect(getStatementNames(['citizenship'])).toEqual(['citizenship']);
  });
});

describe('countSigningMinutesLeft', () => {
  test.each([
    ['rounds up', '2027-01-10T12:09:30Z', 1],
    ['is 0 after the window', '2027-01-10T12:15:00Z', 0],
    ['is at most 10 on a slow clock', '2027-01-10T11:00:00Z', 10],
  ])('%s', (name, now, expected) => {
    const user = { signing_window_ends_at: '2027-01-10T12:10:00Z' };

    expect(countSigningMinutesLeft(user, Date.parse(now))).toBe(expected);
  });
});
