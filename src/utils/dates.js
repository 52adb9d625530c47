import dayjs from 'dayjs';
import 'dayjs/locale/lv';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(relativeTime);

const rigaClockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Riga',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
});

/**
 * Returns a dayjs object whose fields are the wall clock in Riga, whatever the device's time zone.
 * The dayjs timezone plugin parses `toLocaleString` output with `Date`, which Hermes rejects.
 *
 * @param {string | number | Date} instant A timestamp, or a `YYYY-MM-DD` date, which keeps its day.
 */
export function toRigaTime(instant) {
  const fields = rigaClockFormat.format(new Date(instant)).match(/\d+/g).map(Number);
  const [day, month, year, hour, minute] = fields;
  // Some ICU versions write the first hour of a day as 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** Returns the `YYYY-MM-DD` date of `instant` in Riga. */
export function toRigaDate(instant) {
  return toRigaTime(instant).format('YYYY-MM-DD');
}

/** Returns the last signable `YYYY-MM-DD` date. `deadline` is the exclusive midnight after it. */
export function getLastSignableDate(deadline) {
  return toRigaDate(new Date(deadline).getTime() - 1);
}

/** Counts the calendar days in Riga from `now` to the last signable day: 0 on that day. */
export function countDaysLeft(deadline, now) {
  return dayjs.utc(getLastSignableDate(deadline)).diff(dayjs.utc(toRigaDate(now)), 'day');
}
