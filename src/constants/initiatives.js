/** The icon of each topic. A topic's name is also its tone. */
export const TOPIC_ICONS = {
  environment: 'leaf',
  health: 'heart-pulse',
  education: 'school-outline',
  transport: 'bike',
  economy: 'chart-line',
  society: 'account-group-outline',
  governance: 'bank-outline',
  culture: 'drama-masks',
  other: 'lightbulb-outline',
};

export const TOPICS = Object.keys(TOPIC_ICONS);

/** The statuses in which an initiative accepts signatures until its deadline. */
export const OPEN_STATUSES = ['collecting', 'threshold_reached'];

export const STATUS_TONES = {
  draft: 'neutral',
  in_review: 'info',
  rejected: 'warning',
  collecting: 'accent',
  threshold_reached: 'success',
  submitted: 'info',
  accepted: 'success',
  declined: 'neutral',
  expired: 'neutral',
  removed: 'error',
};

export const MAX_SEARCH_LENGTH = 120;
