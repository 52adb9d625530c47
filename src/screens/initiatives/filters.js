export const STATUS_FILTERS = [
  'collecting',
  'threshold_reached',
  'submitted',
  'accepted',
  'declined',
  'expired',
  'all',
];

export const SORT_ICONS = {
  trending: 'trending-up',
  newest: 'clock-outline',
  most_signed: 'account-multiple-check-outline',
  closing_soon: 'timer-sand',
};

export const DEFAULT_FILTERS = {
  status: 'collecting',
  targetType: null,
  municipality: null,
  topic: null,
  sort: 'trending',
};

/** Converts the filters and the search text to the query parameters of `GET /initiatives`. */
export function toListParams({ status, targetType, municipality, topic, sort }, search) {
  return {
    status,
    target_type: targetType ?? undefined,
    municipality_id: municipality?.id,
    topic: topic ?? undefined,
    search: search.trim() || undefined,
    sort,
  };
}

/** Reports whether `params` select other initiatives than the default list. Order does not count. */
export function hasCustomFilters(params) {
  return (
    params.status !== DEFAULT_FILTERS.status ||
    Boolean(params.target_type || params.topic || params.search)
  );
}

/** Reports whether the first result of `params` is the open initiative most signed this week. */
export function isTrendingList(params) {
  return params.sort === 'trending' && params.status === 'collecting' && !params.search;
}
