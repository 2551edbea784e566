import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildConversation,
  buildJobSummary,
  buildMessage,
  buildNotification,
  buildPage,
  buildUserSummary,
} from '../../../test/builders';
import { createChatBackend, EMPLOYER_MESSAGE } from '../../../test/chatBackend';
import { createFakeNotificationService } from '../../../test/fakes/notifications';
import { renderScreen } from '../../../test/renderScreen';
import type { ServerFrame } from '../api/models';
import { messageKeys } from '../chat/ThreadCache';
import { useAccountSync } from './useAccountSync';

const PAYLOAD = { job: buildJobSummary(), actor: buildUserSummary({ displayName: 'Dana K.' }) };
const HIRE_PUSH: ServerFrame = {
  type: 'push:new',
  kind: 'application_hired',
  payload: { ...PAYLOAD, notificationId: 'notification-1' },
};
const MESSAGE_PUSH: ServerFrame = {
  type: 'push:new',
  kind: 'message_received',
  payload: {
    ...PAYLOAD,
    message: { conversationId: 'conversation-1', preview: 'Hello', quickReplyKey: null },
  },
};
const CHAT_TARGET = { screen: 'Chat', resourceId: 'conversation-1' };

function HomeRoute(): null {
  useAccountSync();
  return null;
}

async function renderHome(
  notifications = createFakeNotificationService({ permission: 'granted' }),
) {
  const { api, server, services, waitUntilConnected } = createChatBackend();
  api.on('PUT /me/push-token');
  const controls = await renderScreen(HomeRoute, { api, services: { ...services, notifications } });
  await waitUntilConnected();
  await waitFor(() => expect(controls.queryClient.isFetching()).toBe(0));

  function waitForTitles(expectedTitles: string[]): Promise<void> {
    return waitFor(() =>
      expect(notifications.visibleNotifications.map(({ title }) => title)).toEqual(expectedTitles),
    );
  }

  return { ...controls, api, server, notifications, waitForTitles };
}

describe('system notifications', () => {
  it.each([
    {
      frame: HIRE_PUSH,
      title: 'Dana K. hired you',
      body: 'Help move a 2-bedroom\nFri, Jan\u00a015 · 8:00\u00a0AM · $25/hr',
    },
    { frame: MESSAGE_PUSH, title: 'Dana K.', body: 'Hello' },
  ])('shows "$title" for a push:new frame', async ({ frame, title, body }) => {
    const { server, notifications } = await renderHome();

    server.broadcastFrame(frame);

    await waitFor(() =>
      expect(notifications.visibleNotifications).toMatchObject([{ title, body }]),
    );
  });

  it('shows nothing for message:new and notification:new frames', async () => {
    const { server, waitForTitles } = await renderHome();

    server.publishMessage(EMPLOYER_MESSAGE);
    server.broadcastFrame({
      type: 'notification:new',
      notification: buildNotification({ id: '2' }),
    });
    server.broadcastFrame(HIRE_PUSH);

    await waitForTitles(['Dana K. hired you']);
  });

  it.each([
    { resourceId: 'conversation-1', expectedTitles: ['Dana K. hired you'] },
    { resourceId: 'conversation-2', expectedTitles: ['Dana K.', 'Dana K. hired you'] },
  ])('shows $expectedTitles while $resourceId is open', async ({ resourceId, expectedTitles }) => {
    const { server, notifications, waitForTitles } = await renderHome();
    act(() => notifications.tapNotification({ screen: 'Chat', resourceId }));

    server.broadcastFrame(MESSAGE_PUSH);
    server.broadcastFrame(HIRE_PUSH);

    await waitForTitles(expectedTitles);
  });

  it('dismisses every notification when the session ends', async () => {
    const { server, notifications, waitForTitles } = await renderHome();
    server.broadcastFrame(MESSAGE_PUSH);
    await waitForTitles(['Dana K.']);

    await screen.unmountAsync();

    expect(notifications.visibleNotifications).toEqual([]);
  });
});

describe('notification taps', () => {
  it('opens the job of a tapped notification', async () => {
    const { server, notifications, waitForTitles, getCurrentRoute } = await renderHome();
    server.broadcastFrame(HIRE_PUSH);
    await waitForTitles(['Dana K. hired you']);

    act(() => notifications.tapNotification(notifications.visibleNotifications[0]?.data));

    expect(getCurrentRoute()).toEqual({ name: 'JobDetail', params: { jobId: 'job-1' } });
  });

  it('opens the chat of the notification that launched the app', async () => {
    const { getCurrentRoute } = await renderHome(
      createFakeNotificationService({ launchData: CHAT_TARGET }),
    );

    expect(getCurrentRoute()).toEqual({
      name: 'Chat',
      params: { conversationId: 'conversation-1' },
    });
  });

  it('ignores data that is not a notification target', async () => {
    const { getCurrentRoute } = await renderHome(
      createFakeNotificationService({ launchData: { screen: 'Unknown' } }),
    );

    expect(getCurrentRoute().name).toBe('Subject');
  });
});

describe('inbox', () => {
  const THREAD_KEY = messageKeys.thread('conversation-1');

  function createInboxApi() {
    const { api, server } = createChatBackend();
    server.storeMessage(EMPLOYER_MESSAGE);
    api.on(
      'GET /conversations',
      buildPage([
        buildConversation({ id: 'conversation-2' }),
        buildConversation({ unreadCount: 1 }),
      ]),
    );
    return api;
  }

  it('prefetches only the threads that have unread messages', async () => {
    const api = createInboxApi();

    await renderScreen(HomeRoute, { api });

    await waitFor(() =>
      expect(api.getRequests('GET /conversations/{id}/messages')).toMatchObject([
        { params: { id: 'conversation-1' } },
      ]),
    );
  });

  it('repeats a failed prefetch when the connection returns', async () => {
    const api = createInboxApi();
    api.fail('GET /conversations/{id}/messages', { status: 503, code: 'service_unavailable' });
    const { queryClient, setOffline } = await renderScreen(HomeRoute, { api });
    await waitFor(() => expect(queryClient.getQueryState(THREAD_KEY)?.status).toBe('error'));
    setOffline(true);

    api.on('GET /conversations/{id}/messages', { items: [buildMessage()], nextCursor: null });
    setOffline(false);

    await waitFor(() => expect(queryClient.getQueryData(THREAD_KEY)).toHaveLength(1));
  });
});

describe('device token', () => {
  it.each([
    { permission: 'granted', expectedBodies: [{ token: 'device-token' }] },
    { permission: 'blocked', expectedBodies: [] },
  ] as const)(
    'registers $expectedBodies when the permission is $permission',
    async ({ permission, expectedBodies }) => {
      const { api } = await renderHome(createFakeNotificationService({ permission }));

      await waitFor(() =>
        expect(api.getRequests('PUT /me/push-token').map(({ body }) => body)).toEqual(
          expectedBodies,
        ),
      );
    },
  );

  it('does not prompt for the permission at app start', async () => {
    const { notifications } = await renderHome(createFakeNotificationService());

    expect(notifications.promptCount).toBe(0);
  });
});
