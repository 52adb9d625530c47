const KIND_APPEARANCES = {
  new_initiative: { icon: 'lightbulb-on-outline', tone: 'accent' },
  approved: { icon: 'check-decagram-outline', tone: 'success' },
  rejected: { icon: 'pencil-outline', tone: 'warning' },
  closing_soon: { icon: 'timer-sand', tone: 'warning' },
  threshold_reached: { icon: 'flag-checkered', tone: 'success' },
  submitted: { icon: 'bank-outline', tone: 'info' },
  accepted: { icon: 'check-circle-outline', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'neutral' },
  expired: { icon: 'calendar-remove-outline', tone: 'neutral' },
  removed: { icon: 'eye-off-outline', tone: 'error' },
  news: { icon: 'newspaper-variant-outline', tone: 'info' },
};

/** The appearance of a kind that a newer server sends. */
const UNKNOWN_KIND_APPEARANCE = { icon: 'bell-outline', tone: 'neutral' };

const MODERATION_KINDS = ['approved', 'rejected', 'removed'];

/** Returns the `{icon, tone}` of a notification's `kind`. */
export function getKindAppearance(kind) {
  return KIND_APPEARANCES[kind] ?? UNKNOWN_KIND_APPEARANCE;
}

/** Returns the `{name, params}` of the screen that shows the subject of `notification`. */
export function getSubjectRoute({ kind, subject_id: subjectId }) {
  if (kind === 'news') {
    return { name: 'NewsDetail', params: { newsId: subjectId } };
  }
  const name = MODERATION_KINDS.includes(kind) ? 'MyInitiativeDetail' : 'InitiativeDetail';
  return { name, params: { initiativeId: subjectId } };
}
