import { useQueryClient } from '@tanstack/react-query';
import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import { unwrapData } from '../lib/api/client';
import { ChatClient } from '../lib/chat/ChatClient';
import { SocketClient } from '../lib/chat/SocketClient';
import { useChatConnection } from '../lib/hooks/useChatConnection';
import { useLiveQueries } from '../lib/hooks/useLiveQueries';
import { useApi } from './ApiContext';
import { useServices } from './ServicesContext';
import { useSignedInSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const ChatContext = createContext<ChatClient | null>(null);

/** Owns the session's one socket. A new session remounts this provider. */
export function ChatProvider({ children }: PropsWithChildren): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const { apiUrl, socket: socketService, crashReporter } = useServices();
  const { token, userId } = useSignedInSession();

  const [client] = useState(() => {
    const url = `${apiUrl.replace(/^http/, 'ws')}/socket`;
    return new ChatClient({
      userId,
      queryClient,
      socket: new SocketClient({ socketService, url, token }),
      fetchMessages: async (id, query) => {
        const params = { path: { id }, query };
        const page = await unwrapData(api.GET('/conversations/{id}/messages', { params }));
        return page.items;
      },
      onStorageError: crashReporter.recordError,
    });
  });
  useLiveQueries(client.socket);
  useChatConnection(client);

  return <ChatContext value={client}>{children}</ChatContext>;
}

export function useChatClient(): ChatClient {
  return useRequiredContext(ChatContext, 'ChatContext');
}
