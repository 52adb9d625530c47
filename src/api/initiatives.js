import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { fetchJson } from './client';
import { getItems, mapItems, usePaginatedQuery } from './pagination';
import { initiativeKeys } from './queryKeys';

const LIST_KEYS = [initiativeKeys.lists, initiativeKeys.signed, initiativeKeys.followed];

/**
 * Queries published initiatives page by page.
 *
 * @param {object} filters The query parameters of `GET /initiatives`.
 */
export function useInitiativeList(filters) {
  return usePaginatedQuery({
    queryKey: initiativeKeys.list(filters),
    path: '/initiatives',
    params: filters,
    anonymous: true,
    meta: { persist: !filters.search },
  });
}

/** Queries the published initiatives in any status that match `searchText`, once typing pauses. */
export function useInitiativeSearch(searchText) {
  const search = useDebouncedValue(searchText.trim()) || undefined;
  return useInitiativeList({ status: 'all', sort: 'newest', search });
}

/** Queries a published initiative's `InitiativeDetail`. */
export function useInitiative(initiativeId) {
  return useQuery({
    queryKey: initiativeKeys.detail(initiativeId),
    queryFn: ({ signal }) =>
      fetchJson(`/initiatives/${encodeURIComponent(initiativeId)}`, { anonymous: true, signal }),
    staleTime: 0,
  });
}

/** Returns the initiative's `InitiativeSummary` from any cached list, or undefined. */
export function useCachedInitiativeSummary(initiativeId) {
  const queryClient = useQueryClient();
  return LIST_KEYS.flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
    .flatMap(([, data]) => getItems(data))
    .find((initiative) => initiative.id === initiativeId);
}

/** Applies `changes`, such as a new `signature_count`, to an initiative in its detail and in every list. */
export function updateCachedInitiative(queryClient, initiativeId, changes) {
  const applyChanges = (initiative) =>
    initiative?.id === initiativeId ? { ...initiative, ...changes } : initiative;

  queryClient.setQueryData(initiativeKeys.detail(initiativeId), applyChanges);
  for (const queryKey of LIST_KEYS) {
    for (const { queryKey: listKey, state } of queryClient.getQueryCache().findAll({ queryKey })) {
      // The other items are no fresher than before, so a stale list must stay stale.
      const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
      queryClient.setQueryData(listKey, mapItems(state.data, applyChanges), { updatedAt });
    }
  }
}
