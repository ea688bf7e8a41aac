import AsyncStorage from '@react-native-async-storage/async-storage';
import { WEEK } from '@roomtide/core/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import manifest from '../../package.json';
import { upgradeCache } from './upgrade-cache';

const storageKey = (userId: string): string => `roomtide.cache.${userId}`;

interface StoredCache {
  options: PersistQueryClientProviderProps['persistOptions'];
  /** Saves are throttled, so without this one more could land after the cache is cleared. */
  setSaving(saving: boolean): void;
}

/** Android reads at most 2 MB per entry, so large answers opt out with `meta: { persist: false }`. */
function isWorthStoring(query: Pick<Query, 'state' | 'meta' | 'isActive'>): boolean {
  const { data, dataUpdatedAt } = query.state;
  const isInUse = query.isActive() || Date.now() - dataUpdatedAt < WEEK;
  return data !== undefined && isInUse && query.meta?.persist !== false;
}

export function openStoredCache(userId: string): StoredCache {
  let isSaving = false;
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    setItem: (key: string, value: string) => isSaving && AsyncStorage.setItem(key, value),
  };
  return {
    options: {
      persister: createAsyncStoragePersister({
        key: storageKey(userId),
        storage,
        deserialize: (text) => upgradeCache(JSON.parse(text), manifest.version),
      }),
      buster: manifest.version,
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
    },
    setSaving(saving) {
      isSaving = saving;
    },
  };
}

export function clearStoredCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(storageKey(userId));
}
