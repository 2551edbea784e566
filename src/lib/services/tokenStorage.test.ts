import * as SecureStore from 'expo-secure-store';

import { createTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: (key: string) => Promise.resolve(items.get(key) ?? null),
    setItemAsync: jest.fn((key: string, value: string) => Promise.resolve(items.set(key, value))),
    deleteItemAsync: (key: string) => Promise.resolve(items.delete(key)),
  };
});

describe('createTokenStorage', () => {
  it('reads the value that an earlier instance wrote', async () => {
    await createTokenStorage().write('secret');

    expect(await createTokenStorage().read()).toBe('secret');
  });

  it('reads null after clear', async () => {
    const storage = createTokenStorage();
    await storage.write('secret');

    await storage.clear();

    expect(await storage.read()).toBeNull();
  });

  it('excludes the value from backups to another device', async () => {
    await createTokenStorage().write('secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sunup.session', 'secret', {
      keychainAccessible: 'thisDeviceOnly',
    });
  });
});
