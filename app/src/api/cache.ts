import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE } from '@roomtide/core/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import manifest from '../../package.json';
import { useSession } from '../store/session';
import { ApiError } from './errors';

function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE,
        // What was seen once stays readable offline.
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // A change fails at once when offline. Queued, it would surprise the household hours later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

const storageKey = (userId: string): string => `roomtide.cache.${userId}`;

/** Android reads at most 2 MB per entry, so large answers opt out with `meta: { persist: false }`. */
export function persistenceFor(userId: string): PersistQueryClientProviderProps['persistOptions'] {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    async setItem(key: string, value: string) {
      // Saving is throttled, so one more save can come after signing out.
      if (useSession.getState().session?.user.id === userId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ key: storageKey(userId), storage }),
    buster: manifest.version,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}

export function clearStoredCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(storageKey(userId));
}

/** Writes news into a cached answer. A fetch under way may predate the news, so it starts again. */
export function updateCached<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  update: (cached: Data) => Data,
): void {
  const filter = { queryKey, exact: true };
  const wasDue = client.isFetching(filter) > 0 || client.getQueryState(queryKey)?.isInvalidated;
  if (wasDue) void client.cancelQueries(filter);
  client.setQueryData<Data>(queryKey, (cached) => (cached === undefined ? cached : update(cached)));
  if (wasDue) void client.invalidateQueries(filter);
}
