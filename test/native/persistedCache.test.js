import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { openPersistedCache } from '../../device/persistedCache.js';

jest.useFakeTimers();

const createQueryClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

async function saveQueries(cache, queries) {
  const queryClient = createQueryClient();
  for (const { key, ...options } of queries) {
    await queryClient.prefetchQuery({ queryKey: [key], ...options });
    jest.advanceTimersByTime(1);
  }
  await persistQueryClientSave({ queryClient, ...cache.persistOptions });
}

async function restoreKeys(userId) {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...openPersistedCache(userId).persistOptions });
  return queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);
}

const STANDINGS_QUERY = { key: 'standings', queryFn: () => 'rows' };

beforeEach(() => AsyncStorage.clear());

test('restores a query a year after it was saved', async () => {
  await saveQueries(openPersistedCache('ana'), [STANDINGS_QUERY]);
  jest.setSystemTime(Date.now() + 365 * 86_400_000);
  expect(await restoreKeys('ana')).toEqual(['standings']);
});

test('keeps a query whose refetch failed', async () => {
  const failedRefetch = { key: 'standings', queryFn: () => Promise.reject(new Error('unavailable')) };
  await saveQueries(openPersistedCache('ana'), [STANDINGS_QUERY, failedRefetch]);
  expect(await restoreKeys('ana')).toEqual(['standings']);
});

test('does not restore the queries of another user', async () => {
  await saveQueries(openPersistedCache('ana'), [STANDINGS_QUERY]);
  expect(await restoreKeys('ben')).toEqual([]);
});

test('does not store a transient query', async () => {
  await saveQueries(openPersistedCache('ana'), [{ ...STANDINGS_QUERY, meta: { isTransient: true } }]);
  expect(await restoreKeys('ana')).toEqual([]);
});

test('evicts the oldest unpinned query when the cache is full', async () => {
  const queryFn = () => 'x'.repeat(500_000);
  await saveQueries(openPersistedCache('ana'), [
    { key: 'pinned', queryFn, meta: { isPinned: true } },
    { key: 'older', queryFn },
    { key: 'newer', queryFn },
  ]);
  expect(await restoreKeys('ana')).toEqual(['pinned', 'newer']);
});

test('ignores a save that arrives after the deletion', async () => {
  const cache = openPersistedCache('ana');
  await cache.deleteCache();
  await saveQueries(cache, [STANDINGS_QUERY]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
