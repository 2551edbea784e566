import { fireEvent, screen } from '@testing-library/react-native';

import { ChatScreen } from '../src/screens/messages/ChatScreen';
import type { ChatBackend } from './chatBackend';
import { renderScreen, type RenderOptions } from './renderScreen';

export function renderChat({ api, services }: ChatBackend, options?: RenderOptions) {
  const params = { conversationId: 'conversation-1' };
  return renderScreen(ChatScreen, { api, services, params, ...options });
}

export async function typeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

export async function sendMessage(text: string): Promise<void> {
  await typeMessage(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}
