import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountStorageKey } from '../api/accountStorage';

function getStorageKey(userId: string, draftId: string): string {
  return getAccountStorageKey(userId, `draft.${draftId}`);
}

export async function loadDraft(userId: string, draftId: string): Promise<string> {
  return (await AsyncStorage.getItem(getStorageKey(userId, draftId))) ?? '';
}

export function saveDraft(userId: string, draftId: string, text: string): Promise<void> {
  const key = getStorageKey(userId, draftId);
  return text === '' ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);
}
