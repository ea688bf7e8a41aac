import * as Keychain from 'expo-secure-store';

export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

// Geofence reports are sent from a locked phone in a pocket, so the token must be readable then.
const options = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecureStore: SecureStore = {
  get: (key) => Keychain.getItemAsync(key, options),
  set: (key, value) => Keychain.setItemAsync(key, value, options),
  remove: (key) => Keychain.deleteItemAsync(key, options),
};
