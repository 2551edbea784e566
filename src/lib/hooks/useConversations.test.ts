import { waitFor } from '@testing-library/react-native';

import { buildConversation, buildPage } from '../../../test/builders';
import { createChatBackend } from '../../../test/chatBackend';
import { renderAppHook } from '../../../test/renderScreen';
import { conversationKeys } from '../api/conversationCache';
import { useConversation, useConversations } from './useConversations';

function useChatStatus() {
  useConversations('all');
  return useConversation('conversation-1').data?.displayStatus;
}

it("returns the inbox's newer copy of a conversation whose own refetch fails", async () => {
  jest.useFakeTimers();
  const { api } = createChatBackend();
  const { result, queryClient } = await renderAppHook(useChatStatus, { api });
  await waitFor(() => expect(result.current).toBe('applied'));
  api.on('GET /conversations', buildPage([buildConversation({ displayStatus: 'hired' })]));
  api.fail('GET /conversations/{id}', { status: 503, code: 'service_unavailable' });

  await queryClient.refetchQueries({ queryKey: conversationKeys.all });

  await waitFor(() => expect(result.current).toBe('hired'));
});
