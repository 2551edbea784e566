import { QueryClient } from '@tanstack/react-query';

import { buildConversation, buildMessage, buildPage } from '../../../test/builders';
import {
  conversationKeys,
  getCachedInbox,
  getInboxUpdatedAt,
  markCachedConversationRead,
  setCachedLastMessage,
  UNREAD_COUNTS_KEY,
} from './conversationCache';

let queryClient: QueryClient;

beforeEach(() => {
  const conversation = buildConversation({ lastSequenceNumber: 5, unreadCount: 2 });
  queryClient = new QueryClient();
  queryClient.setQueryData(
    conversationKeys.list('all'),
    { pages: [buildPage([conversation])], pageParams: [undefined] },
    { updatedAt: 1000 },
  );
  queryClient.setQueryData(UNREAD_COUNTS_KEY, { messageCount: 9, notificationCount: 0 });
});

describe('setCachedLastMessage', () => {
  it.each([
    { senderId: 'employer-1', sequenceNumber: 6, expectedCount: 3 },
    { senderId: 'employer-1', sequenceNumber: 5, expectedCount: 2 },
    { senderId: 'worker-1', sequenceNumber: 6, expectedCount: 2 },
  ])(
    'sets unreadCount to $expectedCount for message $sequenceNumber from $senderId',
    ({ expectedCount, ...message }) => {
      setCachedLastMessage(queryClient, buildMessage(message));

      expect(getCachedInbox(queryClient)).toMatchObject([{ unreadCount: expectedCount }]);
    },
  );

  it("keeps the inbox's fetch time", () => {
    setCachedLastMessage(queryClient, buildMessage({ sequenceNumber: 6 }));

    expect(getInboxUpdatedAt(queryClient)).toBe(1000);
  });
});

describe('markCachedConversationRead', () => {
  it.each([
    { sequenceNumber: 4, expectedCount: 1 },
    { sequenceNumber: 5, expectedCount: 0 },
    { sequenceNumber: 6, expectedCount: 0 },
  ])(
    'leaves $expectedCount unread after message $sequenceNumber',
    ({ sequenceNumber, expectedCount }) => {
      markCachedConversationRead(queryClient, 'conversation-1', sequenceNumber);

      expect(getCachedInbox(queryClient)).toMatchObject([{ unreadCount: expectedCount }]);
    },
  );

  it('subtracts the read messages from the badge', () => {
    markCachedConversationRead(queryClient, 'conversation-1', 5);

    expect(queryClient.getQueryData(UNREAD_COUNTS_KEY)).toMatchObject({ messageCount: 7 });
  });
});
