import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the AsyncStorage key of a value that belongs to one account and ends with its sign-out. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account.${userId}.${name}`;
}

export async function clearAccountStorage(userId: string): Promise<void> {
  const prefix = getAccountStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)),
  );
}
