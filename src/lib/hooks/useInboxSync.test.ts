import { act, waitFor } from '@testing-library/react-native';

import { buildConversation, buildMessage, buildPage } from '../../../test/builders';
import { createFakeApi, type FakeApi } from '../../../test/fakes/api';
import { renderAppHook } from '../../../test/renderScreen';
import { useChatClient } from '../../context/ChatContext';
import { conversationKeys, getCachedInbox } from '../api/conversationCache';
import { messageKeys } from '../chat/ThreadCache';
import { useInboxSync } from './useInboxSync';

const THREAD_KEY = messageKeys.thread('conversation-1');
const HISTORY_ROUTE = 'GET /conversations/{id}/messages';
const HISTORY = { items: [buildMessage()], nextCursor: null };

function createInboxApi(): FakeApi {
  const api = createFakeApi();
  const readConversation = buildConversation({ id: 'conversation-2' });
  const unreadConversation = buildConversation({ lastSequenceNumber: 1, unreadCount: 1 });
  api.on('GET /conversations', buildPage([readConversation, unreadConversation]));
  api.on(HISTORY_ROUTE, HISTORY);
  return api;
}

function useSyncedClient() {
  useInboxSync();
  return useChatClient();
}

async function renderSyncedInbox() {
  const api = createInboxApi();
  const { queryClient, result } = await renderAppHook(useSyncedClient, { api });
  await waitFor(() => expect(queryClient.getQueryData(THREAD_KEY)).toHaveLength(1));
  return { api, queryClient, client: result.current };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('prefetches only the threads that have unread messages', async () => {
  const { api } = await renderSyncedInbox();

  expect(api.getRequests(HISTORY_ROUTE)).toMatchObject([{ params: { id: 'conversation-1' } }]);
});

it('marks a prefetched thread for persistence', async () => {
  const { queryClient } = await renderSyncedInbox();

  expect(queryClient.getQueryCache().find({ queryKey: THREAD_KEY })?.meta).toEqual({
    isPersisted: true,
  });
});

it('does not fetch a thread again when its unread messages are cached', async () => {
  const { api, queryClient } = await renderSyncedInbox();

  await act(async () => {
    await queryClient.refetchQueries({ queryKey: conversationKeys.all });
    await jest.advanceTimersByTimeAsync(50);
  });

  expect(api.getRequests(HISTORY_ROUTE)).toHaveLength(1);
});

it('repeats a failed prefetch when the connection returns', async () => {
  const api = createInboxApi();
  api.fail(HISTORY_ROUTE, { status: 503, code: 'service_unavailable' });
  const { queryClient, setOffline } = await renderAppHook(useInboxSync, { api });
  await waitFor(() => expect(queryClient.getQueryState(THREAD_KEY)?.status).toBe('error'));
  setOffline(true);

  api.on(HISTORY_ROUTE, HISTORY);
  setOffline(false);

  await waitFor(() => expect(queryClient.getQueryData(THREAD_KEY)).toHaveLength(1));
});

it('clears the unread count of a prefetched thread that is read without a socket', async () => {
  const { queryClient, client } = await renderSyncedInbox();

  client.sendReadReceipt('conversation-1', 1);

  expect(getCachedInbox(queryClient)).toMatchObject([{ unreadCount: 0 }, { unreadCount: 0 }]);
});
