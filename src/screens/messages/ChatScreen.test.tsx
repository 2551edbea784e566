import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildConversation, buildUserSummary } from '../../../test/builders';
import {
  createChatBackend,
  EMPLOYER_MESSAGE,
  saveFailedMessage,
  type ChatBackend,
} from '../../../test/chatBackend';
import { renderScreen, type RenderOptions } from '../../../test/renderScreen';
import { ChatScreen } from './ChatScreen';

function renderChat({ api, services }: ChatBackend, options?: RenderOptions) {
  const params = { conversationId: 'conversation-1' };
  return renderScreen(ChatScreen, { api, services, params, ...options });
}

async function typeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

async function sendMessage(text: string): Promise<void> {
  await typeMessage(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

// FlatList and the socket server update the screen from timers.
beforeEach(() => {
  jest.useFakeTimers();
});

describe('sending', () => {
  it('stores the trimmed text', async () => {
    const backend = createChatBackend();
    await renderChat(backend);

    await sendMessage('  Is there parking? ');

    await screen.findByText(/· Sent$/);
    expect(backend.server.messages).toMatchObject([{ body: 'Is there parking?' }]);
  });

  it('clears the input', async () => {
    await renderChat(createChatBackend());

    await sendMessage('Is there parking?');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it.each([
    { name: 'only spaces', text: '   ', disabled: true },
    { name: '1,000 emoji', text: '😀'.repeat(1000), disabled: false },
    { name: '1,001 emoji', text: '😀'.repeat(1001), disabled: true },
  ])('has Send with disabled=$disabled for $name', async ({ text, disabled }) => {
    await renderChat(createChatBackend());

    await typeMessage(text);

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  it.each([
    { length: 900, expectedText: '900 / 1000' },
    { length: 1001, expectedText: 'Too long to send: 1001 / 1000' },
  ])('shows the counter at $length characters', async ({ length, expectedText }) => {
    await renderChat(createChatBackend());

    await typeMessage('a'.repeat(length));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('restores the draft after a restart', async () => {
    await renderChat(createChatBackend());
    await typeMessage('Should I bring');
    await screen.unmountAsync();

    await renderChat(createChatBackend());

    expect(await screen.findByDisplayValue('Should I bring')).toBeOnTheScreen();
  });

  it('sends a message that was queued offline when the connection returns', async () => {
    const backend = createChatBackend();
    backend.server.isReachable = false;
    const { setOffline } = await renderChat(backend, { isOffline: true });
    await sendMessage('On the bus');
    await screen.findByText('Sending');

    backend.server.isReachable = true;
    setOffline(false);

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });

  it('resends a failed message when Retry is pressed', async () => {
    await saveFailedMessage('Is there parking?');
    await renderChat(createChatBackend());

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });

  it('deletes a failed message from its menu', async () => {
    await saveFailedMessage('Is there parking?');
    await renderChat(createChatBackend());

    fireEvent(await screen.findByText('Is there parking?'), 'longPress');
    fireEvent.press(await screen.findByRole('button', { name: 'Delete this message' }));

    expect(screen.queryByText('Is there parking?')).toBeNull();
  });
});

describe('quick replies', () => {
  it("sends the key with the text in the sender's language", async () => {
    const backend = createChatBackend();
    await renderChat(backend, { locale: 'es' });

    fireEvent.press(await screen.findByRole('button', { name: 'Voy en camino' }));

    await screen.findByText(/· Enviado$/);
    expect(backend.server.messages).toMatchObject([
      { body: 'Voy en camino', quickReplyKey: 'on_my_way' },
    ]);
  });

  it("shows a received one in the reader's language", async () => {
    const backend = createChatBackend();
    backend.server.storeMessage({
      ...EMPLOYER_MESSAGE,
      body: 'See you there',
      quickReplyKey: 'see_you_there',
    });

    await renderChat(backend, { locale: 'es' });

    expect(await screen.findByText('Nos vemos allá')).toBeOnTheScreen();
  });

  it("offers the employer's set to the conversation's employer, whatever activeRole is", async () => {
    const conversation = buildConversation({ employerId: 'worker-1', workerId: 'worker-2' });

    await renderChat(createChatBackend(conversation));

    expect(await screen.findByRole('button', { name: 'Where are you?' })).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  afterEach(() => act(() => focusManager.setFocused(undefined)));

  it('sends a read receipt for a message that arrives while the chat is open', async () => {
    const backend = createChatBackend();
    await renderChat(backend);
    await backend.waitUntilConnected();

    backend.server.publishMessage(EMPLOYER_MESSAGE);

    await waitFor(() =>
      expect(backend.server.receivedFrames).toEqual([
        { type: 'message:read', conversationId: 'conversation-1', sequenceNumber: 1 },
      ]),
    );
  });

  it('sends no read receipt while the app is in the background', async () => {
    const backend = createChatBackend();
    backend.server.storeMessage(EMPLOYER_MESSAGE);
    focusManager.setFocused(false);
    await renderChat(backend);
    await screen.findByText('Can you start at 7?');

    // Frames arrive in order, so a receipt would precede this message.
    await sendMessage('Yes');
    await screen.findByText(/· Sent$/);

    expect(backend.server.receivedFrames).toMatchObject([{ type: 'message:send' }]);
  });

  it('requests the previous page at the top of the list', async () => {
    const backend = createChatBackend();
    for (let index = 0; index < 40; index += 1) backend.server.storeMessage(EMPLOYER_MESSAGE);
    await renderChat(backend);

    fireEvent(await screen.findByTestId('message-list'), 'endReached');

    await waitFor(() =>
      expect(
        backend.api.getRequests('GET /conversations/{id}/messages').map(({ query }) => query),
      ).toContainEqual({ beforeSequenceNumber: '11' }),
    );
  });

  it('loads the history when Retry is pressed after an error', async () => {
    const { api } = createChatBackend();
    api.fail('GET /conversations/{id}/messages', { status: 503, code: 'service_unavailable' });
    await renderScreen(ChatScreen, { api, params: { conversationId: 'conversation-1' } });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.on('GET /conversations/{id}/messages', { items: [], nextCursor: null });
    fireEvent.press(retryButton);

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('shows the composer when Retry is pressed after the conversation failed to load', async () => {
    const { api } = createChatBackend();
    api.fail('GET /conversations/{id}', { status: 503, code: 'service_unavailable' });
    await renderScreen(ChatScreen, { api, params: { conversationId: 'conversation-1' } });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.on('GET /conversations/{id}', buildConversation());
    fireEvent.press(retryButton);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('job strip', () => {
  it.each([
    { workerId: 'worker-1', expectedLabel: 'Te contrataron' },
    { workerId: 'other-user', expectedLabel: 'En tu equipo' },
  ])('labels the hire of $workerId "$expectedLabel"', async ({ workerId, expectedLabel }) => {
    const otherUser = buildUserSummary({ id: 'other-user' });
    const conversation = buildConversation({ workerId, otherUser, displayStatus: 'hired' });

    await renderChat(createChatBackend(conversation), { locale: 'es' });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('safety', () => {
  it('opens Report for a received message', async () => {
    const backend = createChatBackend();
    backend.server.storeMessage(EMPLOYER_MESSAGE);
    const { getCurrentRoute } = await renderChat(backend);

    fireEvent(await screen.findByText('Can you start at 7?'), 'longPress');
    fireEvent.press(await screen.findByRole('button', { name: 'Report this message' }));

    expect(getCurrentRoute()).toEqual({
      name: 'Report',
      params: { targetType: 'message', targetId: 'message-1' },
    });
  });

  it('replaces the composer in a read-only conversation', async () => {
    await renderChat(createChatBackend(buildConversation({ isReadOnly: true })));

    await screen.findByText("You can't send messages in this chat anymore.");

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('becomes read-only when a send is refused with conversation_read_only', async () => {
    const backend = createChatBackend();
    await renderChat(backend);
    await sendMessage('Hello');
    await screen.findByText(/· Sent$/);
    backend.server.getSendError = () => {
      backend.api.on('GET /conversations/{id}', buildConversation({ isReadOnly: true }));
      return { code: 'conversation_read_only' };
    };

    await sendMessage('Are you there?');

    expect(
      await screen.findByText("You can't send messages in this chat anymore."),
    ).toBeOnTheScreen();
  });

  it('replaces Retry with Options for a failed message in a read-only conversation', async () => {
    await saveFailedMessage('Hello');

    await renderChat(createChatBackend(buildConversation({ isReadOnly: true })));

    expect(await screen.findByRole('button', { name: 'Options' })).toBeOnTheScreen();
  });

  it('names a deleted account "Former user" and does not link to its profile', async () => {
    const otherUser = buildUserSummary({ id: 'employer-1', isDeleted: true });

    await renderChat(createChatBackend(buildConversation({ otherUser, isReadOnly: true })));

    expect(await screen.findByRole('button', { name: 'Former user' })).toBeDisabled();
  });
});
