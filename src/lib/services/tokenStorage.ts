import * as SecureStore from 'expo-secure-store';

/** Holds one secret: the serialized session with its bearer token. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

const STORAGE_KEY = 'sunup.session';

// A session belongs to one phone, so its token must not move to another in an iOS backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorage(): TokenStorage {
  return {
    read: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
    write: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
  };
}
