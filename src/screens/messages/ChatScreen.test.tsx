import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildApplicant,
  buildApplication,
  buildConversation,
  buildPage,
  buildUserSummary,
} from '../../../test/builders';
import { createChatBackend, EMPLOYER_MESSAGE, saveFailedMessage } from '../../../test/chatBackend';
import { renderChat, sendMessage } from '../../../test/chatScreen';
import { getDialog } from '../../../test/dialogs';
import { createFakeNotificationService } from '../../../test/fakes/notifications';
import { renderScreen } from '../../../test/renderScreen';
import * as screenReader from '../../lib/screenReader';
import { ChatScreen } from './ChatScreen';

// FlatList and the socket server update the screen from timers.
beforeEach(() => {
  jest.useFakeTimers();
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

  it("dismisses the conversation's system notification", async () => {
    const backend = createChatBackend();
    backend.server.storeMessage(EMPLOYER_MESSAGE);
    const notifications = createFakeNotificationService();
    await notifications.showNotification({ id: 'conversation-1', title: '', body: '', data: {} });

    await renderChat(backend, { services: { notifications } });

    await waitFor(() => expect(notifications.visibleNotifications).toEqual([]));
  });

  it('announces a received message to the screen reader', async () => {
    const announceSpy = jest.spyOn(screenReader, 'announceMessage');
    const backend = createChatBackend();
    await renderChat(backend);
    await backend.waitUntilConnected();

    backend.server.publishMessage(EMPLOYER_MESSAGE);

    await screen.findByText('Can you start at 7?');
    expect(announceSpy).toHaveBeenCalledWith('Can you start at 7?');
  });

  it('shows the button to the latest message after scrolling up', async () => {
    const backend = createChatBackend();
    backend.server.storeMessage(EMPLOYER_MESSAGE);
    await renderChat(backend);

    fireEvent.scroll(await screen.findByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { y: 500 },
        contentSize: { height: 2000 },
        layoutMeasurement: { height: 600 },
      },
    });

    expect(screen.getByRole('button', { name: 'Go to the latest message' })).toBeOnTheScreen();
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

  it('offers a way back instead of Retry when the conversation does not exist', async () => {
    const { api } = createChatBackend();
    api.fail('GET /conversations/{id}', { status: 404, code: 'not_found' });

    await renderScreen(ChatScreen, { api, params: { conversationId: 'conversation-1' } });

    expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});

describe('job strip', () => {
  it.each([
    { workerId: 'worker-1', expectedLabel: 'Te contrató' },
    { workerId: 'other-user', expectedLabel: 'En tu equipo' },
  ])('labels the hire of $workerId "$expectedLabel"', async ({ workerId, expectedLabel }) => {
    const conversation = buildConversation({ workerId, displayStatus: 'hired' });

    await renderChat(createChatBackend(conversation), { locale: 'es' });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('hires the applicant after a confirmation', async () => {
    const conversation = buildConversation({ workerId: 'other-user' });
    const backend = createChatBackend(conversation);
    const { api } = backend;
    api.on(
      'GET /jobs/{id}/applications',
      buildPage([
        buildApplicant({ id: 'application-2', conversationId: 'conversation-2' }),
        buildApplicant(),
      ]),
    );
    api.on('POST /applications/{id}/hire', buildApplication({ status: 'hired' }));
    await renderChat(backend);
    const hireButton = await screen.findByRole('button', { name: 'Hire' });
    // Delivers the applicants, which change nothing on the screen.
    await act(() => jest.advanceTimersByTimeAsync(50));

    fireEvent.press(hireButton);
    fireEvent.press(getDialog('Hire Marco R.?').getByRole('button', { name: 'Hire' }));

    await waitFor(() =>
      expect(api.getRequests('POST /applications/{id}/hire')).toMatchObject([
        { params: { id: 'application-1' } },
      ]),
    );
  });

  it('opens Applicants from Hire when the application has not loaded', async () => {
    const conversation = buildConversation({ workerId: 'other-user' });
    const { getCurrentRoute } = await renderChat(createChatBackend(conversation));

    fireEvent.press(await screen.findByRole('button', { name: 'Hire' }));

    expect(getCurrentRoute()).toEqual({ name: 'Applicants', params: { jobId: 'job-1' } });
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
