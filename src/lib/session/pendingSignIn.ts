import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'pendingSignIn';
const CODE_LIFETIME_MS = 10 * 60 * 1000;

/** Stored because the system may end the app while the user reads the code in their mail app. */
export interface PendingSignIn {
  email: string;
  sentAtMs: number;
}

export async function savePendingSignIn(pendingSignIn: PendingSignIn): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pendingSignIn));
}

/** Resolves with undefined when there is no request, or when its code has expired. */
export async function loadPendingSignIn(): Promise<PendingSignIn | undefined> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json === null) return undefined;

  const pendingSignIn = JSON.parse(json) as PendingSignIn;
  return Date.now() - pendingSignIn.sentAtMs < CODE_LIFETIME_MS ? pendingSignIn : undefined;
}

export async function clearPendingSignIn(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
}
