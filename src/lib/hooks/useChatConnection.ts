import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ChatClient } from '../chat/ChatClient';

function subscribeToNetworkSwitch(listener: () => void): () => void {
  let previousType: NetInfoStateType | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    if (isConnected && previousType !== undefined && type !== previousType) listener();
    previousType = type;
  });
}

/**
 * Runs `client` while mounted. A socket can die unnoticed in the background or on a switch between
 * Wi-Fi and cellular, so both replace it without waiting for the heartbeat timeout.
 */
export function useChatConnection(client: ChatClient): void {
  useEffect(() => {
    const { socket } = client;
    client.start();
    const unsubscribeFunctions = [
      focusManager.subscribe((isFocused) => isFocused && socket.connect()),
      // Going offline leaves the socket alone: a link too slow for requests can still carry frames.
      onlineManager.subscribe((isOnline) => isOnline && !socket.isConnected && socket.connect()),
      subscribeToNetworkSwitch(() => socket.connect()),
    ];

    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      client.stop();
    };
  }, [client]);
}
