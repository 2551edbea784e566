import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateResources, type Resource } from '../api/queryClient';
import type { SocketClient } from '../chat/SocketClient';
import { UNREAD_COUNTS_KEY } from './useUnreadCounts';

/** The resources that another user's action can change. */
const LIVE_RESOURCES: Resource[] = [
  'notifications',
  'conversations',
  'jobs',
  'applications',
  'invitations',
  'ratings',
  'workRecord',
  'me',
];

/** Refetches what a socket event has made stale, so that open screens and badges stay current. */
export function useLiveQueries(socket: SocketClient): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    function refetchUnreadCounts(): void {
      void queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_KEY });
    }

    return socket.subscribe(({ type }) => {
      // The server does not replay the frames that were sent while disconnected.
      if (type === 'connected' || type === 'notification:new') {
        void invalidateResources(queryClient, LIVE_RESOURCES);
      }
      if (type === 'message:new' || type === 'message:read') {
        void invalidateResources(queryClient, ['conversations']);
        refetchUnreadCounts();
      }
      // A refused message can mean that its conversation has become read-only.
      if (type === 'message:error') void invalidateResources(queryClient, ['conversations']);
      // WebSocket hides the status of a refused handshake. A REST request reveals a 401.
      if (type === 'handshakeFailed') refetchUnreadCounts();
    });
  }, [socket, queryClient]);
}
