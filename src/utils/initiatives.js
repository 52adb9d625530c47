import { OPEN_STATUSES, TOPIC_ICONS, TOPICS } from '../constants/initiatives';
import i18n from '../i18n';
import { countDaysLeft } from './dates';
import { formatDate, formatDeadline } from './format';

/** From this many days before the deadline, a countdown replaces the date. */
const COUNTDOWN_DAY_COUNT = 60;

/** Reports whether `initiative` accepts signatures at `now` (milliseconds). */
export function isOpenForSigning(initiative, now) {
  return OPEN_STATUSES.includes(initiative.status) && now < Date.parse(initiative.deadline);
}

/** Returns how many signatures are missing from the threshold. */
export function countMissingSignatures(initiative) {
  return Math.max(0, initiative.threshold - initiative.signature_count);
}

/** Returns the theme colour of the initiative's progress bar. */
export function getProgressColor(initiative) {
  if (initiative.status === 'expired' || initiative.status === 'declined') {
    return 'outlineStrong';
  }
  return countMissingSignatures(initiative) === 0 ? 'success' : 'accent';
}

/** Returns the addressee: the Saeima, or the municipality's name. */
export function formatTarget(initiative) {
  return initiative.municipality_name ?? i18n.t(`target.${initiative.target_type}`);
}

/** Returns "625 to go", "625 short" after expiry, or "Enough signatures". */
export function formatMissingSignatures(initiative) {
  const count = countMissingSignatures(initiative);
  if (count === 0) {
    return i18n.t('initiative.enoughSignatures');
  }
  return i18n.t(initiative.status === 'expired' ? 'initiative.short' : 'initiative.toGo', {
    count,
  });
}

/** Returns the date of submission, the date on which collection closed, or the last signable date. */
export function formatCollectionDate(initiative, now) {
  if (initiative.submitted_at) {
    return i18n.t('initiative.submittedOn', { date: formatDate(initiative.submitted_at) });
  }
  const date = formatDeadline(initiative.deadline);
  const hasDeadlinePassed = now >= Date.parse(initiative.deadline);
  return i18n.t(hasDeadlinePassed ? 'initiative.closedOn' : 'initiative.openUntil', { date });
}

/** Like `formatCollectionDate`, but counts down the days when the deadline is near. */
export function formatTimeLeft(initiative, now) {
  const dayCount = countDaysLeft(initiative.deadline, now);
  if (!isOpenForSigning(initiative, now) || dayCount > COUNTDOWN_DAY_COUNT) {
    return formatCollectionDate(initiative, now);
  }
  return dayCount === 0
    ? i18n.t('initiative.lastDay')
    : i18n.t('initiative.daysLeft', { count: dayCount });
}

/** Returns an `OptionSheet` option for each topic. */
export function listTopicOptions() {
  return TOPICS.map((topic) => ({
    value: topic,
    label: i18n.t(`topic.${topic}`),
    icon: TOPIC_ICONS[topic],
    tone: topic,
  }));
}
