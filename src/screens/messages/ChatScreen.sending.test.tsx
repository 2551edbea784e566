import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildConversation } from '../../../test/builders';
import { createChatBackend, EMPLOYER_MESSAGE, saveFailedMessage } from '../../../test/chatBackend';
import { renderChat, sendMessage, typeMessage } from '../../../test/chatScreen';
import { stallRequest } from '../../../test/fakes/api';
import { createFakeSocketService } from '../../../test/fakes/socket';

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

  it('shows the offline banner after 3 s without a socket, although requests succeed', async () => {
    await renderChat(createChatBackend(), { services: { socket: createFakeSocketService() } });

    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.getByRole('alert')).toHaveTextContent(/^You're offline/);
  });

  it('sends while the conversation is still loading', async () => {
    const backend = createChatBackend();
    backend.api.on('GET /conversations/{id}', stallRequest);
    await renderChat(backend);

    await sendMessage('On the bus');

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

    fireEvent.press(await screen.findByRole('button', { name: 'Gracias' }));

    await screen.findByText(/· Enviado$/);
    expect(backend.server.messages).toMatchObject([
      { body: 'Gracias', quickReplyKey: 'thank_you' },
    ]);
  });

  it('queues a reply once when it is pressed twice without a connection', async () => {
    const backend = createChatBackend();
    backend.server.isReachable = false;
    await renderChat(backend);
    const chip = await screen.findByRole('button', { name: 'Thank you' });

    fireEvent.press(chip);
    fireEvent.press(chip);

    expect(await screen.findAllByLabelText('You: Thank you')).toHaveLength(1);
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

  it.each([
    { workerId: 'worker-1', displayStatus: 'applied', expectedReply: "I'm available" },
    { workerId: 'worker-1', displayStatus: 'hired', expectedReply: 'On my way' },
    { workerId: 'worker-1', displayStatus: 'done', expectedReply: 'Thank you' },
    { workerId: 'worker-2', displayStatus: 'applied', expectedReply: 'Do you have tools?' },
    { workerId: 'worker-2', displayStatus: 'hired', expectedReply: 'Where are you?' },
  ] as const)(
    'offers worker-1 "$expectedReply" when $workerId is $displayStatus',
    async ({ expectedReply, ...conversation }) => {
      await renderChat(createChatBackend(buildConversation(conversation)));

      expect(await screen.findByRole('button', { name: expectedReply })).toBeOnTheScreen();
    },
  );
});
