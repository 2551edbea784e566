import { useEffect, useState, useSyncExternalStore } from 'react';

import { useChatClient } from '../../context/ChatContext';
import { useIsOffline } from './useIsOffline';

const RECONNECT_GRACE_PERIOD_MS = 3_000;

/** True offline, and when the socket has been closed for longer than a normal reconnect takes. */
export function useIsChatOffline(): boolean {
  const { socket } = useChatClient();
  const isOffline = useIsOffline();
  const isConnected = useSyncExternalStore(socket.subscribe, () => socket.isConnected);
  const [hasGracePeriodEnded, setHasGracePeriodEnded] = useState(false);

  useEffect(() => {
    if (isConnected) return undefined;
    const timer = setTimeout(() => setHasGracePeriodEnded(true), RECONNECT_GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timer);
      setHasGracePeriodEnded(false);
    };
  }, [isConnected]);

  return isOffline || hasGracePeriodEnded;
}
