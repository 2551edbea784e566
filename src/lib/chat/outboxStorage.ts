import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountStorageKey } from '../api/accountStorage';
import type { QuickReplyKey } from '../api/models';

export interface OutgoingMessage {
  conversationId: string;
  clientId: string;
  body: string;
  quickReplyKey?: QuickReplyKey;
}

/** Stored across app updates: a change to this shape must still read the previous one. */
export interface OutboxEntry {
  message: OutgoingMessage;
  /** From the device clock, so it is displayed but never sorted by. */
  createdAt: string;
  status: 'pending' | 'failed';
  timeoutCount: number;
}

/** Separate from the query cache, which a 401 or a new cache version deletes. */
function getStorageKey(userId: string): string {
  return getAccountStorageKey(userId, 'outbox');
}

export async function loadOutboxEntries(userId: string): Promise<OutboxEntry[]> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return json === null ? [] : (JSON.parse(json) as OutboxEntry[]);
}

export function saveOutboxEntries(userId: string, entries: OutboxEntry[]): Promise<void> {
  return entries.length === 0
    ? AsyncStorage.removeItem(getStorageKey(userId))
    : AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(entries));
}
