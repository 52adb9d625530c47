import dayjs from 'dayjs';

import { countDaysLeft, toRigaDate } from './dates';
import { countMissingSignatures } from './initiatives';

export const RECENT_DAY_COUNT = 7;

/** Returns the total of a `DailyCount` array. */
export function sumDailyCounts(dailyCounts) {
  return dailyCounts.reduce((total, { signature_count }) => total + signature_count, 0);
}

/** Returns a `DailyCount` for each of the last 7 days in Riga, today last, days without signatures included. */
export function listRecentDays(dailyCounts, now) {
  const today = dayjs.utc(toRigaDate(now));
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const day = today.subtract(RECENT_DAY_COUNT - 1 - index, 'day').format('YYYY-MM-DD');
    return dailyCounts.find((dailyCount) => dailyCount.day === day) ?? { day, signature_count: 0 };
  });
}

/** Returns the signatures a day, today included, that take an open `initiative` to its threshold. */
export function getRequiredDailyRate(initiative, now) {
  const dayCount = countDaysLeft(initiative.deadline, now) + 1;
  return Math.ceil(countMissingSignatures(initiative) / dayCount);
}

/** Returns the first and the last `YYYY-MM-DD` day of collection, up to `now`. */
export function getCollectionPeriod(initiative, now) {
  const submissionTime = initiative.submitted_at ? Date.parse(initiative.submitted_at) : Infinity;
  const endTime = Math.min(now, Date.parse(initiative.deadline) - 1, submissionTime);
  return { firstDay: toRigaDate(initiative.published_at), lastDay: toRigaDate(endTime) };
}

/**
 * Returns the running total of non-empty `dailyCounts` as points from (0, 0) to (1, 1). The x axis
 * spans `period`, widened to any day outside it.
 */
export function buildCumulativePoints(dailyCounts, period) {
  const days = [period.firstDay, period.lastDay, ...dailyCounts.map(({ day }) => day)].sort();
  const getDayIndex = (day) => dayjs.utc(day).diff(dayjs.utc(days[0]), 'day');
  const dayCount = getDayIndex(days.at(-1)) + 1;
  const total = sumDailyCounts(dailyCounts);

  const points = [{ x: 0, y: 0 }];
  let runningTotal = 0;
  const extendLineTo = (dayIndex) => {
    if (dayIndex / dayCount > points.at(-1).x) {
      points.push({ x: dayIndex / dayCount, y: runningTotal / total });
    }
  };
  for (const { day, signature_count } of dailyCounts) {
    const dayIndex = getDayIndex(day);
    extendLineTo(dayIndex);
    runningTotal += signature_count;
    extendLineTo(dayIndex + 1);
  }
  extendLineTo(dayCount);
  return points;
}
