import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsSignedIn } from '../stores/sessionStore';
import { apiClient, fetchJson } from './client';
import { getItems, mapItems, usePaginatedQuery } from './pagination';

/** The query keys of the user's own initiatives. */
export const authoredKeys = {
  all: ['me', 'initiatives'],
  list: ['me', 'initiatives', 'list'],
  detail: (initiativeId) => ['me', 'initiatives', 'detail', initiativeId],
};

// A moderator or another phone can change these at any time, and editing an old revision conflicts.
const AUTHORED_STALE_TIME_MS = 0;

export function fetchAuthoredInitiative(initiativeId, options) {
  return fetchJson(`/me/initiatives/${initiativeId}`, options);
}

/**
 * Stores a `DraftContent`, and resolves to the `AuthoredInitiative`.
 *
 * @param {number | null} revision The revision that was edited, or null to create the initiative.
 */
export async function saveInitiative(initiativeId, revision, content) {
  const response = await (revision === null
    ? apiClient.post('/initiatives', { id: initiativeId, ...content })
    : apiClient.put(`/initiatives/${initiativeId}`, { revision, ...content }));
  return response.data;
}

/** Deletes a draft or a rejected initiative. One that is already deleted is not an error. */
export async function deleteInitiative(initiativeId) {
  try {
    await apiClient.delete(`/initiatives/${initiativeId}`);
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
  }
}

/** Queries the user's own initiatives in every status. `options` go to `useInfiniteQuery`. */
export function useAuthoredInitiatives(options) {
  return usePaginatedQuery({
    queryKey: authoredKeys.list,
    path: '/me/initiatives',
    enabled: useIsSignedIn(),
    staleTime: AUTHORED_STALE_TIME_MS,
    ...options,
  });
}

/** Queries one of the user's own initiatives. `data` comes from the cached list while that is newer. */
export function useAuthoredInitiative(initiativeId, { enabled = true } = {}) {
  const listState = useQueryClient().getQueryState(authoredKeys.list);
  const query = useQuery({
    queryKey: authoredKeys.detail(initiativeId),
    queryFn: ({ signal }) => fetchAuthoredInitiative(initiativeId, { signal }),
    enabled: useIsSignedIn() && enabled,
    staleTime: AUTHORED_STALE_TIME_MS,
  });
  const listItem = getItems(listState?.data).find((item) => item.id === initiativeId);

  return listItem && listState.dataUpdatedAt > query.dataUpdatedAt
    ? { ...query, data: listItem }
    : query;
}

/** Queries the published initiatives that resemble `title`. */
export function useSimilarInitiatives(title, { enabled }) {
  return useQuery({
    queryKey: ['me', 'similarInitiatives', title],
    queryFn: ({ signal }) => fetchJson('/similar-initiatives', { params: { title }, signal }),
    enabled,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

/** Writes a saved `AuthoredInitiative` to the cached list and detail. */
export function cacheAuthoredInitiative(queryClient, initiative) {
  queryClient.setQueryData(authoredKeys.list, (data) =>
    mapItems(data, (item) => (item.id === initiative.id ? initiative : item)),
  );
  queryClient.setQueryData(authoredKeys.detail(initiative.id), initiative);
}

/** Removes a deleted initiative from the cached list. */
export function uncacheAuthoredInitiative(queryClient, initiativeId) {
  const removeFromPage = (page) => ({
    ...page,
    items: page.items.filter((item) => item.id !== initiativeId),
  });
  queryClient.setQueryData(
    authoredKeys.list,
    (data) => data && { ...data, pages: data.pages.map(removeFromPage) },
  );
}
