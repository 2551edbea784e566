import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountStorageKey } from '../api/accountStorage';

function getStorageKey(userId: string, conversationId: string): string {
  return getAccountStorageKey(userId, `draft.${conversationId}`);
}

export async function loadDraft(userId: string, conversationId: string): Promise<string> {
  return (await AsyncStorage.getItem(getStorageKey(userId, conversationId))) ?? '';
}

export function saveDraft(userId: string, conversationId: string, text: string): Promise<void> {
  const key = getStorageKey(userId, conversationId);
  return text === '' ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);
}
