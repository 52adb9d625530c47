import {
  buildCumulativePoints,
  getCollectionPeriod,
  getRequiredDailyRate,
  listRecentDays,
} from '../momentum';

// 00:30 on 11 January in Riga.
const NOW = Date.parse('2027-01-10T22:30:00Z');

const createDailyCount = (day, signature_count) => ({ day, signature_count });

describe('listRecentDays', () => {
  test('ends on today in Riga, with zero for a day without signatures', () => {
    const dailyCounts = [
      createDailyCount('2027-01-04', 99),
      createDailyCount('2027-01-05', 3),
      createDailyCount('2027-01-11', 8),
    ];

    const counts = listRecentDays(dailyCounts, NOW).map((day) => day.signature_count);

    expect(counts).toEqual([3, 0, 0, 0, 0, 0, 8]);
  });
});

describe('getRequiredDailyRate', () => {
  test.each([
    ['rounds up, and counts today', '2027-01-13T22:00:00Z', 90, 4],
    ['is all that is missing on the last day', '2027-01-11T22:00:00Z', 90, 10],
    ['is zero past the threshold', '2027-01-13T22:00:00Z', 120, 0],
  ])('%s', (_, deadline, signature_count, expected) => {
    expect(getRequiredDailyRate({ threshold: 100, signature_count, deadline }, NOW)).toBe(expected);
  });
});

describe('getCollectionPeriod', () => {
  const initiative = { published_at: '2026-12-01T10:00:00Z', deadline: '2027-06-01T21:00:00Z' };

  test.each([
    ['today while collection is open', {}, '2027-01-11'],
    ['the last signable day', { deadline: '2027-01-05T22:00:00Z' }, '2027-01-05'],
    ['the day of submission', { submitted_at: '2026-12-20T10:00:00Z' }, '2026-12-20'],
  ])('ends on %s', (_, fields, expected) => {
    expect(getCollectionPeriod({ ...initiative, ...fields }, NOW).lastDay).toBe(expected);
  });
});

describe('buildCumulativePoints', () => {
  test('stays flat over days without signatures', () => {
    const dailyCounts = [createDailyCount('2027-01-01', 1), createDailyCount('2027-01-03', 3)];
    const period = { firstDay: '2027-01-01', lastDay: '2027-01-04' };

    expect(buildCumulativePoints(dailyCounts, period)).toEqual([
      { x: 0, y: 0 },
      { x: 0.25, y: 0.25 },
      { x: 0.5, y: 0.25 },
      { x: 0.75, y: 1 },
      { x: 1, y: 1 },
    ]);
  });

  test("includes a day that is still in the future by the device's clock", () => {
    const period = { firstDay: '2027-01-01', lastDay: '2027-01-01' };

    const points = buildCumulativePoints([createDailyCount('2027-01-02', 5)], period);

    expect(points.at(-1)).toEqual({ x: 1, y: 1 });
  });
});
