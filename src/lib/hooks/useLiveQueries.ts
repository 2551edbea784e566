import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getStaleQueryKeys, STALE_KEYS_AFTER_CONNECT } from '../api/staleQueries';
import type { SocketClient, SocketEvent } from '../chat/SocketClient';
import { UNREAD_COUNTS_KEY } from './useUnreadCounts';

function getKeysToRefetch(event: SocketEvent): QueryKey[] {
  // The server does not replay the frames that were sent while disconnected.
  if (event.type === 'connected') return STALE_KEYS_AFTER_CONNECT;
  if (event.type === 'notification:new') return getStaleQueryKeys(event.notification);
  if (event.type === 'message:new' || event.type === 'message:read') {
    return [['conversations'], UNREAD_COUNTS_KEY];
  }
  // A refused message can mean that its conversation has become read-only.
  if (event.type === 'message:error') return [['conversations']];
  // WebSocket hides the status of a refused handshake. A REST request reveals a 401.
  if (event.type === 'handshakeFailed') return [UNREAD_COUNTS_KEY];
  return [];
}

/** Refetches what a socket event has made stale, so that open screens and badges stay current. */
export function useLiveQueries(socket: SocketClient): void {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      socket.subscribe((event) => {
        for (const queryKey of getKeysToRefetch(event)) {
          void queryClient.invalidateQueries({ queryKey });
        }
      }),
    [socket, queryClient],
  );
}
