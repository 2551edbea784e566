import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildNotification } from '../../test/builders';
import { createChatBackend } from '../../test/chatBackend';
import { stallRequest } from '../../test/fakes/api';
import { renderAppHook } from '../../test/renderScreen';
import { useUnreadCounts } from '../lib/hooks/useUnreadCounts';

async function renderConnectedBadges() {
  const { api, server, services, waitUntilConnected } = createChatBackend();
  api.on('GET /me/unread-counts', { messageCount: 2, notificationCount: 4 });
  const controls = await renderAppHook(useUnreadCounts, { api, services });
  await waitUntilConnected();
  await waitFor(() => expect(controls.result.current.unreadMessageCount).toBe(2));
  await waitFor(() => expect(controls.queryClient.isFetching()).toBe(0));
  return { ...controls, api, server };
}

function reportNetworkType(type: NetInfoStateType): void {
  for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
    listener({ type, isConnected: true } as NetInfoState);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => focusManager.setFocused(undefined));

it('clears the message badge when another device reads the conversation', async () => {
  const { api, server, result } = await renderConnectedBadges();

  api.on('GET /me/unread-counts', { messageCount: 0, notificationCount: 0 });
  server.publishReadReceipt('worker-1', 'conversation-1', 2);

  await waitFor(() => expect(result.current.unreadMessageCount).toBe(0));
});

it('updates the notification badge after a notification:new frame', async () => {
  const { api, server, result } = await renderConnectedBadges();

  api.on('GET /me/unread-counts', { messageCount: 2, notificationCount: 5 });
  server.broadcastFrame({ type: 'notification:new', notification: buildNotification() });

  await waitFor(() => expect(result.current.unreadNotificationCount).toBe(5));
});

it('clears the notification badge when another device reads the notifications', async () => {
  const { api, server, result } = await renderConnectedBadges();

  api.on('GET /me/unread-counts', { messageCount: 2, notificationCount: 0 });
  server.broadcastFrame({ type: 'notification:read' });

  await waitFor(() => expect(result.current.unreadNotificationCount).toBe(0));
});

it('replaces a first request that is still in flight when the socket connects', async () => {
  const { api, services } = createChatBackend();
  api.on('GET /me/unread-counts', () => {
    api.on('GET /me/unread-counts', { messageCount: 1, notificationCount: 0 });
    return stallRequest();
  });

  const { result } = await renderAppHook(useUnreadCounts, { api, services });

  await waitFor(() => expect(result.current.unreadMessageCount).toBe(1));
});

it('refetches the badges after reconnecting', async () => {
  const { api, server, result } = await renderConnectedBadges();

  api.on('GET /me/unread-counts', { messageCount: 3, notificationCount: 0 });
  server.closeConnections();

  await waitFor(() => expect(result.current.unreadMessageCount).toBe(3));
});

it('reconnects on return to the foreground', async () => {
  const { server } = await renderConnectedBadges();

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  expect(server.handshakeCount).toBe(2);
});

it('reconnects when the network changes from Wi-Fi to cellular', async () => {
  const { server } = await renderConnectedBadges();

  reportNetworkType(NetInfoStateType.wifi);
  reportNetworkType(NetInfoStateType.cellular);

  expect(server.handshakeCount).toBe(2);
});

it('reconnects without waiting for the backoff when the app is online again', async () => {
  const { server, setOffline } = await renderConnectedBadges();
  setOffline(true);
  server.closeConnections();

  setOffline(false);

  expect(server.handshakeCount).toBe(2);
});

it('signs out when a handshake is refused and REST returns 401', async () => {
  const { api, server, signOut } = await renderConnectedBadges();

  api.fail('GET /me/unread-counts', { status: 401, code: 'unauthenticated' });
  server.isReachable = false;
  server.closeConnections();

  await waitFor(() => expect(signOut).toHaveBeenCalled());
});

it('closes the socket when the provider unmounts', async () => {
  const { server } = await renderConnectedBadges();

  await screen.unmountAsync();

  expect(server.connectionCount).toBe(0);
});
