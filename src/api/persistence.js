import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Increase when a cached response changes shape: a cache of another version is discarded. */
const CACHE_VERSION = '1';
const MAX_PAGE_COUNT = 2;
// Android cannot read a value above about 2 MB, and a character takes up to 3 bytes.
const MAX_CHARACTER_COUNT = 600_000;

const STORAGE_KEY_PREFIX = 'dinewick.cache.';

/** Keeps the first pages of a list, and drops the error of a failed refetch. */
function trimQuery(query) {
  const { data } = query.state;
  const trimmedData = data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  const state = { data: trimmedData, status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state: { ...query.state, ...state } };
}

/** Serializes the most recently updated queries that fit in MAX_CHARACTER_COUNT. */
export function serializeCache(persistedClient) {
  const candidates = persistedClient.clientState.queries
    .filter((query) => Date.now() - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(trimQuery);

  const queries = [];
  let characterCount = 0;
  for (const query of candidates) {
    characterCount += JSON.stringify(query).length;
    if (characterCount > MAX_CHARACTER_COUNT) {
      break;
    }
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

/** Options for PersistQueryClientProvider. Nothing is written once `isSessionActive()` is false. */
export function createPersistOptions(memberId, isSessionActive) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    // A throttled write can arrive after sign-out has removed the cache.
    setItem: async (key, value) => isSessionActive() && AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: `${STORAGE_KEY_PREFIX}${memberId}`,
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !state.error?.isGone && !meta?.isTransient,
    },
  };
}

export async function removePersistedCaches() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
}
