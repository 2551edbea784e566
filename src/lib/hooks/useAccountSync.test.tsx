import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildJobSummary, buildNotification, buildUserSummary } from '../../../test/builders';
import { createChatBackend, EMPLOYER_MESSAGE } from '../../../test/chatBackend';
import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { createFakeNotificationService } from '../../../test/fakes/notifications';
import { renderScreen } from '../../../test/renderScreen';
import type { ServerFrame } from '../api/models';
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
  afterEach(() => act(() => focusManager.setFocused(undefined)));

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

  it("shows the open chat's message while the app is in the background", async () => {
    const { server, notifications, waitForTitles } = await renderHome();
    act(() => notifications.tapNotification(CHAT_TARGET));
    act(() => focusManager.setFocused(false));

    server.broadcastFrame(MESSAGE_PUSH);

    await waitForTitles(['Dana K.']);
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

describe('offline data', () => {
  it.each(['GET /conversations', 'GET /me/applications'] as const)(
    'requests %s before its screen is opened',
    async (route) => {
      jest.useFakeTimers();
      const api = createFakeApi();
      api.on(route, stallRequest);

      await renderScreen(HomeRoute, { api });

      await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
    },
  );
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
