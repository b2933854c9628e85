import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

// Android cannot read an AsyncStorage value over 2 MB. A character takes 1 to 3 bytes, and most are ASCII.
const MAX_CHARACTER_COUNT = 1_200_000;

const compareByPriority = (first, second) =>
  Number(Boolean(second.meta?.isPinned)) - Number(Boolean(first.meta?.isPinned)) ||
  second.state.dataUpdatedAt - first.state.dataUpdatedAt;

/** Serializes the pinned queries first, then the most recent ones that fit the size limit. */
function serializeCache(cache) {
  const queries = [];
  let characterCount = 0;
  for (const query of [...cache.clientState.queries].sort(compareByPriority)) {
    // A failed refetch must not be restored as an error on the next launch.
    const storedQuery = {
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    };
    characterCount += JSON.stringify(storedQuery).length;
    if (characterCount > MAX_CHARACTER_COUNT) break;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Returns react-query's `persistOptions` for `userId`, and a function that deletes the stored cache. */
export function openPersistedCache(userId) {
  const key = `queryCache.${userId}`;
  let isDeleted = false;

  const storage = {
    getItem: (itemKey) => AsyncStorage.getItem(itemKey),
    removeItem: (itemKey) => AsyncStorage.removeItem(itemKey),
    // Writes are throttled, so one can arrive after the deletion.
    async setItem(itemKey, value) {
      if (!isDeleted) await AsyncStorage.setItem(itemKey, value);
    },
  };

  return {
    persistOptions: {
      persister: createAsyncStoragePersister({ storage, key, serialize: serializeCache }),
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
      },
    },
    deleteCache() {
      isDeleted = true;
      return AsyncStorage.removeItem(key);
    },
  };
}
