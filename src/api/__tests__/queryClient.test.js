import { dehydrate, hydrate } from '@tanstack/react-query';

import { endSession, startSession } from '../../stores/sessionStore';
import {
  createPersistOptions,
  createQueryClient,
  serializeCache,
  syncCacheWithSession,
} from '../queryClient';

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
});

describe('the stored cache', () => {
  /** Returns a new client with what the persister would store of `queryClient`. */
  function restoreCache() {
    const clientState = dehydrate(queryClient, createPersistOptions().dehydrateOptions);
    const restoredClient = createQueryClient();
    hydrate(restoredClient, JSON.parse(serializeCache({ clientState })).clientState);
    return restoredClient;
  }

  test('keeps a response whose refetch failed', async () => {
    queryClient.setQueryData(['news'], 'saved');
    const queryFn = () => Promise.reject(new Error('timeout'));
    await queryClient.prefetchQuery({ queryKey: ['news'], queryFn, staleTime: 0 });

    expect(restoreCache().getQueryState(['news'])).toMatchObject({
      data: 'saved',
      status: 'success',
    });
  });

  test('omits a query that opts out', async () => {
    await queryClient.prefetchQuery({
      queryKey: ['search'],
      queryFn: () => 1,
      meta: { persist: false },
    });

    expect(restoreCache().getQueryData(['search'])).toBeUndefined();
  });

  test('keeps the first two pages of a list', () => {
    queryClient.setQueryData(['list'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });

    expect(restoreCache().getQueryData(['list'])).toEqual({
      pages: [1, 2],
      pageParams: [null, 'b'],
    });
  });

  test('keeps a list after 100 later responses', () => {
    queryClient.setQueryData(['list'], 'saved', { updatedAt: 1 });
    for (let index = 0; index < 100; index += 1) {
      queryClient.setQueryData(['detail', index], index);
    }

    expect(restoreCache().getQueryData(['list'])).toBe('saved');
  });

  test('drops the oldest responses that exceed its size limit', () => {
    for (const updatedAt of [1, 2, 3]) {
      queryClient.setQueryData(['detail', updatedAt], 'ā'.repeat(250_000), { updatedAt });
    }

    const restoredKeys = restoreCache()
      .getQueriesData({})
      .map(([queryKey]) => queryKey);

    expect(restoredKeys).toEqual([
      ['detail', 3],
      ['detail', 2],
    ]);
  });
});

describe('syncCacheWithSession', () => {
  let stopSyncing;

  beforeEach(() => {
    startSession({ token: 'token-1', user: { id: 'user-1' } });
    queryClient.setQueryData(['me', 'signatures'], 'private');
    queryClient.setQueryData(['initiatives'], 'public');
    stopSyncing = syncCacheWithSession(queryClient);
  });

  afterEach(() => stopSyncing());

  test("clears the user's data on sign-out", () => {
    endSession();

    expect(queryClient.getQueryData(['me', 'signatures'])).toBeUndefined();
  });

  test('keeps public data on sign-out', () => {
    endSession();

    expect(queryClient.getQueryData(['initiatives'])).toBe('public');
  });

  test("clears the user's data when another person identifies", () => {
    startSession({ token: 'token-2', user: { id: 'user-2' } });

    expect(queryClient.getQueryData(['me', 'signatures'])).toBeUndefined();
  });

  test("marks the user's data stale when they identify again", () => {
    startSession({ token: 'token-2', user: { id: 'user-1' } });

    expect(queryClient.getQueryState(['me', 'signatures'])).toMatchObject({
      data: 'private',
      isInvalidated: true,
    });
  });
});
