import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToConnectivity(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

/** True when the phone has no connection, or has one that does not reach the server. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => !onlineManager.isOnline());
}
