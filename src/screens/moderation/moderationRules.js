import dayjs from 'dayjs';

export const DEFAULT_COLLECTION_MONTHS = 12;
export const MAX_COLLECTION_MONTHS = 60;
export const MAX_REMARK_LENGTH = 2000;
export const MAX_PUBLIC_NOTE_LENGTH = 1000;
export const MAX_THRESHOLD = 100_000;

const FORM_NAMES_BY_STATUS = {
  collecting: ['extension', 'removal'],
  threshold_reached: ['submission', 'extension', 'removal'],
  submitted: ['outcome'],
  expired: ['removal'],
};

/** Returns the forms that the user can open for a published `ModeratedInitiative`. */
export function listFormNames(initiative) {
  return initiative.is_own ? [] : (FORM_NAMES_BY_STATUS[initiative.status] ?? []);
}

/** Moves a `YYYY-MM-DD` date by `count` units, to the month's last day if that month is too short. */
export function addToDate(date, count, unit) {
  return dayjs(date).add(count, unit).format('YYYY-MM-DD');
}

/** Reads a threshold such as `2000`, `2 000` or `2,000`. Returns null for anything else or out of range. */
export function parseThreshold(text) {
  if (!/^(\d+|\d{1,3}([\s.,]\d{3})+)$/.test(text.trim())) {
    return null;
  }
  const threshold = Number(text.replace(/\D/g, ''));
  return threshold >= 1 && threshold <= MAX_THRESHOLD ? threshold : null;
}
