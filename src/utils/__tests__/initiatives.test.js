import i18n from '../../i18n';
import { formatMissingSignatures, formatTimeLeft, isOpenForSigning } from '../initiatives';

const INITIATIVE = { status: 'collecting', deadline: '2027-07-10T21:00:00Z', submitted_at: null };

describe('isOpenForSigning', () => {
  test.each([
    ['collecting', '2027-07-10T20:59:59Z', true],
    ['collecting', '2027-07-10T21:00:00Z', false],
    ['threshold_reached', '2027-07-01T00:00:00Z', true],
    ['submitted', '2027-07-01T00:00:00Z', false],
  ])('with status %s at %s is %s', (status, now, expected) => {
    expect(isOpenForSigning({ ...INITIATIVE, status }, Date.parse(now))).toBe(expected);
  });
});

describe('formatMissingSignatures', () => {
  beforeEach(() => i18n.changeLanguage('en'));

  test.each([
    ['collecting', 375, '1,625 to go'],
    ['expired', 375, '1,625 short'],
    ['threshold_reached', 2001, 'Enough signatures'],
  ])('with status %s and %i of 2,000 signatures is "%s"', (status, signatureCount, expected) => {
    const initiative = { status, threshold: 2000, signature_count: signatureCount };

    expect(formatMissingSignatures(initiative)).toBe(expected);
  });
});

describe('formatTimeLeft', () => {
  beforeEach(() => i18n.changeLanguage('en'));

  test.each([
    ['2027-01-10T12:00:00Z', 'Until 10 Jul 2027'],
    ['2027-07-09T12:00:00Z', '1 day left'],
    ['2027-07-10T12:00:00Z', 'Last day'],
    ['2027-07-11T12:00:00Z', 'Closed 10 Jul 2027'],
  ])('at %s is "%s"', (now, expected) => {
    expect(formatTimeLeft(INITIATIVE, Date.parse(now))).toBe(expected);
  });

  test('gives the date of submission of a submitted initiative', () => {
    const initiative = { ...INITIATIVE, status: 'submitted', submitted_at: '2027-06-01T09:00:00Z' };

    expect(formatTimeLeft(initiative, Date.parse('2027-07-01'))).toBe('Submitted 1 Jun 2027');
  });

  test('uses the Latvian singular for 21 days', async () => {
    await i18n.changeLanguage('lv');

    expect(formatTimeLeft(INITIATIVE, Date.parse('2027-06-19T12:00:00Z'))).toBe('Vēl 21 diena');
  });
});
