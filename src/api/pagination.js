import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchJson } from './client';

/**
 * Queries a `{items, next_cursor}` route page by page. Pass the result to `QueryList`.
 *
 * @param {object} options Further members are passed to `useInfiniteQuery`.
 * @param {string} options.path
 * @param {object} [options.params] Query parameters. Null and undefined values are omitted.
 * @param {boolean} [options.anonymous] Sends the requests without the bearer token.
 */
export function usePaginatedQuery({ path, params, anonymous, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      fetchJson(path, { params: { ...params, cursor: pageParam }, anonymous, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.next_cursor ?? null,
    ...queryOptions,
  });
}

/** Returns the items of all loaded pages, or of a single `{items}` response. */
export function getItems(data) {
  return data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];
}

/** Returns paginated `data` with `mapItem` applied to each item, for `setQueriesData`. */
export function mapItems(data, mapItem) {
  return (
    data && {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) })),
    }
  );
}
