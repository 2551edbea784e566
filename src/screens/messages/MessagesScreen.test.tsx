import { fireEvent, screen } from '@testing-library/react-native';

import { buildConversation, buildMe, buildPage } from '../../../test/builders';
import { createChatBackend, EMPLOYER_MESSAGE, saveFailedMessage } from '../../../test/chatBackend';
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

it('shows a failed message in place of the preview', async () => {
  await saveFailedMessage('Is there parking?');

  await renderScreen(MessagesScreen, { api: createInboxApi([buildConversation()]) });

  expect(await screen.findByText('Not sent: Is there parking?')).toBeOnTheScreen();
});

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

it('updates the preview when a message arrives', async () => {
  const { api, server, services, waitUntilConnected } = createChatBackend();
  api.on('GET /conversations', buildPage([buildConversation()]));
  await renderScreen(MessagesScreen, { api, services });
  await waitUntilConnected();
  await screen.findByText('Dana K.');

  const lastMessage = {
    lastMessageSenderId: 'employer-1',
    lastMessagePreview: 'Can you start at 7?',
  };
  api.on('GET /conversations', buildPage([buildConversation(lastMessage)]));
  server.publishMessage(EMPLOYER_MESSAGE);

  expect(await screen.findByText('Can you start at 7?')).toBeOnTheScreen();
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
