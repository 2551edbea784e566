import { fireEvent, screen } from '@testing-library/react-native';

import { createChatBackend, EMPLOYER_MESSAGE, type ChatBackend } from '../../../test/chatBackend';
import { renderChat } from '../../../test/chatScreen';
import * as messageTextModule from '../../lib/hooks/useMessageText';

// A bubble calls this function each time that it renders.
const getMessageText = jest.fn((message: { body: string }) => message.body);
jest.spyOn(messageTextModule, 'useMessageText').mockReturnValue(getMessageText);

function getRenderedBodies(): Set<string> {
  return new Set(getMessageText.mock.calls.map(([message]) => message.body));
}

async function renderThread(messageCount: number): Promise<ChatBackend> {
  const backend = createChatBackend();
  const { api, server } = backend;
  for (let number = 1; number <= messageCount; number += 1) {
    server.storeMessage({ ...EMPLOYER_MESSAGE, body: `Message ${number}` });
  }
  api.on('GET /conversations/{id}/messages', () => ({ items: server.messages, nextCursor: null }));
  await renderChat(backend);
  await screen.findByText(`Message ${messageCount}`);
  await backend.waitUntilConnected();
  getMessageText.mockClear();
  return backend;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('renders no bubble for a keystroke', async () => {
  await renderThread(10);

  fireEvent.changeText(await screen.findByLabelText('Message'), 'Y');

  expect(getRenderedBodies()).toEqual(new Set());
});

it('renders only the new bubble and the previous one, whose isLastInGroup changes', async () => {
  const { server } = await renderThread(10);

  server.publishMessage(EMPLOYER_MESSAGE);
  await screen.findByText('Can you start at 7?');

  expect(getRenderedBodies()).toEqual(new Set(['Message 10', 'Can you start at 7?']));
});

it('mounts at most 50 bubbles of a 1,000-message thread', async () => {
  await renderThread(1000);

  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThanOrEqual(50);
});
