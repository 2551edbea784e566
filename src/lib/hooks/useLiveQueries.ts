import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { conversationKeys, UNREAD_COUNTS_KEY } from '../api/conversationCache';
import { restartQueries } from '../api/restartQueries';
import { getStaleQueryKeys, STALE_KEYS_AFTER_CONNECT } from '../api/staleQueries';
import type { SocketClient, SocketEvent } from '../chat/SocketClient';

function getKeysToRefetch(event: SocketEvent): QueryKey[] {
  switch (event.type) {
    case 'connected':
      // The server does not replay the frames that were sent while disconnected.
      return STALE_KEYS_AFTER_CONNECT;
    case 'handshakeFailed':
      // WebSocket hides the status of a refused handshake. A REST request reveals a 401.
      return [UNREAD_COUNTS_KEY];
    case 'notification:new':
      return getStaleQueryKeys(event.notification);
    case 'notification:read':
      return [['notifications']];
    case 'message:new':
    case 'message:read':
      return [conversationKeys.all, UNREAD_COUNTS_KEY];
    case 'message:error':
      // A refused message can mean that its conversation has become read-only.
      return [conversationKeys.all];
    default:
      return [];
  }
}

/** Refetches what a socket event has made stale, so that open screens and badges stay current. */
export function useLiveQueries(socket: SocketClient): void {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      socket.subscribe((event) => {
        for (const queryKey of getKeysToRefetch(event)) {
          void restartQueries(queryClient, queryKey);
        }
      }),
    [socket, queryClient],
  );
}
