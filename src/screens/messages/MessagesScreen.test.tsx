import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildConversation, buildMe, buildPage } from '../../../test/builders';
import { createChatBackend, EMPLOYER_MESSAGE, saveUnsentMessages } from '../../../test/chatBackend';
import { createFakeApi, type FakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { Conversation } from '../../lib/api/models';
import { MessagesScreen } from './MessagesScreen';

function createInboxApi(conversations: Conversation[]): FakeApi {
  const api = createFakeApi();
  api.on('GET /conversations', ({ query }) =>
    buildPage(conversations.filter(({ unreadCount }) => query.filter === 'all' || unreadCount > 0)),
  );
  return api;
}

it.each<[string, Partial<Conversation>]>([
  ['No messages yet', {}],
  ['See you at 8', { lastMessageSenderId: 'employer-1', lastMessagePreview: 'See you at 8' }],
  ['You: See you at 8', { lastMessageSenderId: 'worker-1', lastMessagePreview: 'See you at 8' }],
  ['This message was removed.', { lastMessageSenderId: 'employer-1', lastMessagePreview: '' }],
  [
    'Thank you',
    {
      lastMessageSenderId: 'employer-1',
      lastMessagePreview: 'Gracias',
      lastMessageQuickReplyKey: 'thank_you',
    },
  ],
])('shows the preview "%s"', async (expectedText, overrides) => {
  await renderScreen(MessagesScreen, { api: createInboxApi([buildConversation(overrides)]) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  { firstStatus: 'pending', expectedText: 'Sending: Second' },
  { firstStatus: 'failed', expectedText: 'Not sent: First' },
] as const)(
  'previews "$expectedText" when the first unsent message is $firstStatus',
  async ({ firstStatus, expectedText }) => {
    await saveUnsentMessages(
      { body: 'First', status: firstStatus },
      { body: 'Second' },
      { body: 'Third', conversationId: 'conversation-2' },
    );

    await renderScreen(MessagesScreen, { api: createInboxApi([buildConversation()]) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it("includes the unread count in a row's accessible name", async () => {
  await renderScreen(MessagesScreen, {
    api: createInboxApi([buildConversation({ unreadCount: 2 })]),
  });

  expect(
    await screen.findByRole('button', { name: /^Dana K.*2 unread messages$/ }),
  ).toBeOnTheScreen();
});

it('opens Chat from a row', async () => {
  const api = createInboxApi([buildConversation()]);
  const { getCurrentRoute } = await renderScreen(MessagesScreen, { api });

  fireEvent.press(await screen.findByRole('button', { name: /^Dana K/ }));

  expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { conversationId: 'conversation-1' } });
});

it('hides read conversations under the Unread filter', async () => {
  await renderScreen(MessagesScreen, { api: createInboxApi([buildConversation()]) });

  fireEvent.press(screen.getByRole('radio', { name: 'Unread' }));

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it('applies the Unread filter offline', async () => {
  const api = createInboxApi([
    buildConversation({ unreadCount: 1 }),
    buildConversation({ id: 'conversation-2' }),
  ]);
  const { setOffline } = await renderScreen(MessagesScreen, { api });
  await screen.findAllByText('Dana K.');
  setOffline(true);

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Unread' }));

  expect(screen.getAllByText('Dana K.')).toHaveLength(1);
});

describe('a message:new frame', () => {
  async function renderConnectedInbox(conversations: Conversation[]) {
    const { api, server, services, waitUntilConnected } = createChatBackend();
    api.on('GET /conversations', buildPage(conversations));
    const { queryClient } = await renderScreen(MessagesScreen, { api, services });
    await waitUntilConnected();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    return { api, server };
  }

  it('adds a conversation that was not listed', async () => {
    const { api, server } = await renderConnectedInbox([]);

    api.on('GET /conversations', buildPage([buildConversation()]));
    server.publishMessage(EMPLOYER_MESSAGE);

    expect(await screen.findByText('Dana K.')).toBeOnTheScreen();
  });

  it('updates the preview even if the refetch fails', async () => {
    const { api, server } = await renderConnectedInbox([buildConversation()]);

    api.disconnect();
    server.publishMessage(EMPLOYER_MESSAGE);

    expect(await screen.findByText('Can you start at 7?')).toBeOnTheScreen();
  });
});

it.each([
  { activeRole: 'worker', expectedAction: 'Find jobs' },
  { activeRole: 'employer', expectedAction: 'Post a job' },
] as const)(
  'offers "$expectedAction" in the empty inbox of the $activeRole role',
  async ({ activeRole, expectedAction }) => {
    await renderScreen(MessagesScreen, { api: createInboxApi([]), me: buildMe({ activeRole }) });

    expect(await screen.findByRole('button', { name: expectedAction })).toBeOnTheScreen();
  },
);
