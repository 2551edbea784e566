import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '../../src/lib/services/tokenStorage';

const STORAGE_KEY = 'sunup.session';

/** In a browser, AsyncStorage is localStorage with the same keys. */
export function createBrowserTokenStorage(): TokenStorage {
  return {
    read: () => AsyncStorage.getItem(STORAGE_KEY),
    write: (value) => AsyncStorage.setItem(STORAGE_KEY, value),
    clear: () => AsyncStorage.removeItem(STORAGE_KEY),
  };
}
