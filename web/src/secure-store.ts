import type { SecureStore } from '@roomtide/app/src/services/secure-store';

const storageKey = (key: string): string => `roomtide.secure.${key}`;

/** A browser has no keychain. The content policy keeps foreign scripts away from this. */
export const browserSecureStore: SecureStore = {
  get: async (key) => localStorage.getItem(storageKey(key)),
  set: async (key, value) => localStorage.setItem(storageKey(key), value),
  remove: async (key) => localStorage.removeItem(storageKey(key)),
};
