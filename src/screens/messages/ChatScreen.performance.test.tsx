import { fireEvent, screen } from '@testing-library/react-native';

import { createChatBackend, EMPLOYER_MESSAGE, type ChatBackend } from '../../../test/chatBackend';
import { renderScreen } from '../../../test/renderScreen';
import * as messageTextModule from '../../lib/hooks/useMessageText';
import { ChatScreen } from './ChatScreen';

// On this screen only MessageBubble calls the hook, so its call count is the bubble render count.
const bubbleRenderSpy = jest.spyOn(messageTextModule, 'useMessageText');

async function renderThread(messageCount: number): Promise<ChatBackend> {
  const backend = createChatBackend();
  const { api, server, services } = backend;
  for (let number = 1; number <= messageCount; number += 1) {
    server.storeMessage({ ...EMPLOYER_MESSAGE, body: `Message ${number}` });
  }
  api.on('GET /conversations/{id}/messages', () => ({ items: server.messages, nextCursor: null }));
  await renderScreen(ChatScreen, { api, services, params: { conversationId: 'conversation-1' } });
  await screen.findByText(`Message ${messageCount}`);
  await backend.waitUntilConnected();
  bubbleRenderSpy.mockClear();
  return backend;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('renders no bubble for a keystroke', async () => {
  await renderThread(10);

  fireEvent.changeText(await screen.findByLabelText('Message'), 'Y');

  expect(bubbleRenderSpy).toHaveBeenCalledTimes(0);
});

it('renders only the new bubble and the previous one, whose isLastInGroup changes', async () => {
  const { server } = await renderThread(10);

  server.publishMessage(EMPLOYER_MESSAGE);
  await screen.findByText('Can you start at 7?');

  expect(bubbleRenderSpy).toHaveBeenCalledTimes(2);
});

it('mounts at most 50 bubbles of a 1,000-message thread', async () => {
  await renderThread(1000);

  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThanOrEqual(50);
});
