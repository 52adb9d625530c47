import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSessionStore } from '../stores/sessionStore';

/** Increment this when a cached response changes shape: a stored cache of another version is dropped. */
const CACHE_FORMAT_VERSION = '1';
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

// Android cannot read an AsyncStorage value above about 2 MB, and a character takes up to 3 bytes.
const MAX_STORED_CHARACTER_COUNT = 600_000;
const MAX_STORED_PAGE_COUNT = 2;

/** The prefix of every query key that holds one user's data. */
const USER_QUERY_KEY = ['me'];

function shouldRetryQuery(failureCount, error) {
  return failureCount < 1 && (error.code === 'network' || error.status >= 500);
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Unused responses stay in memory, since they are the offline data.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetryQuery },
      // An offline mutation fails at once. A queued signature or payment would run unannounced.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

function toStoredQuery(query) {
  const { data } = query.state;
  const storedData = data?.pages
    ? {
        pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
      }
    : data;
  return { ...query, state: { ...query.state, data: storedData, status: 'success', error: null } };
}

/** Serializes the most recently updated queries that fit, each with its first pages only. */
export function serializeCache(cache) {
  const latestQueries = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of latestQueries.map(toStoredQuery)) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_STORED_CHARACTER_COUNT) {
      queries.push(query);
      characterCount += queryLength;
    }
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Creates the options that store the cache on the device. `meta: {persist: false}` excludes a query. */
export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'queryCache',
      serialize: serializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is the one needed offline.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}

function clearUserQueries(queryClient) {
  // `resetQueries` would refetch at once, before a signed-out screen has disabled its query.
  const userQueries = queryClient.getQueryCache().findAll({ queryKey: USER_QUERY_KEY });
  userQueries.forEach((query) => query.reset());
}

/**
 * Clears a user's data from the restored cache if the app started signed out. The cache is written
 * up to a second late, so it can outlive the session. The session must be restored already.
 */
export function useSignedOutCacheCleanup() {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();

  useEffect(() => {
    if (!isRestoring && useSessionStore.getState().token === null) {
      clearUserQueries(queryClient);
    }
  }, [isRestoring, queryClient]);
}

/**
 * Clears a user's cached data when they sign out or another person identifies, and marks it stale
 * when they identify again. Returns the unsubscribe function.
 */
export function syncCacheWithSession(queryClient) {
  return useSessionStore.subscribe((session, previousSession) => {
    if (session.user?.id !== previousSession.user?.id) {
      queryClient.getMutationCache().clear();
      clearUserQueries(queryClient);
    }
    if (session.token && session.token !== previousSession.token) {
      queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
    }
  });
}
