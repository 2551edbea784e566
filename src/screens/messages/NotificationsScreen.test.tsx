import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildNotification, buildPage } from '../../../test/builders';
import { createFakeApi, type FakeApi } from '../../../test/fakes/api';
import { createFakeNotificationService } from '../../../test/fakes/notifications';
import { renderScreen } from '../../../test/renderScreen';
import type { Notification } from '../../lib/api/models';
import { NotificationsScreen } from './NotificationsScreen';

function createNotificationApi(notifications: Notification[]): FakeApi {
  const api = createFakeApi();
  api.on('GET /notifications', buildPage(notifications));
  api.on('GET /me/unread-counts', { messageCount: 0, notificationCount: notifications.length });
  api.on('POST /notifications/read');
  return api;
}

function getReadFilters(api: FakeApi): unknown[] {
  return api.getRequests('POST /notifications/read').map((request) => request.body);
}

it.each([
  { kind: 'application_hired', title: 'Dana K. hired you', expectedRoute: 'JobDetail' },
  { kind: 'application_received', title: 'Dana K. applied', expectedRoute: 'Applicants' },
  { kind: 'hire_withdrawn', title: "Dana K. can't come anymore", expectedRoute: 'Applicants' },
  { kind: 'rating_requested', title: 'Rate how it went', expectedRoute: 'Rate' },
] as const)('opens $expectedRoute from $kind', async ({ kind, title, expectedRoute }) => {
  const api = createNotificationApi([buildNotification({ kind })]);
  const { getCurrentRoute } = await renderScreen(NotificationsScreen, { api });

  fireEvent.press(await screen.findByText(title));

  expect(getCurrentRoute()).toEqual({ name: expectedRoute, params: { jobId: 'job-1' } });
});

it('shows a general title for a kind that a newer server has added', async () => {
  const kind = 'job_reopened' as Notification['kind'];

  await renderScreen(NotificationsScreen, {
    api: createNotificationApi([buildNotification({ kind })]),
  });

  expect(await screen.findByText("There's news about this job")).toBeOnTheScreen();
});

it('dismisses the system notification of a pressed row', async () => {
  const notifications = createFakeNotificationService();
  await notifications.showNotification({ id: 'notification-1', title: '', body: '', data: {} });
  const api = createNotificationApi([buildNotification()]);
  await renderScreen(NotificationsScreen, { api, services: { notifications } });

  await fireEventAsync.press(await screen.findByText('Dana K. hired you'));

  expect(notifications.visibleNotifications).toEqual([]);
});

it('marks a pressed notification as read', async () => {
  const api = createNotificationApi([buildNotification()]);
  await renderScreen(NotificationsScreen, { api });

  fireEvent.press(await screen.findByRole('button', { name: /^Unread, Dana K. hired you/ }));

  await waitFor(() => expect(getReadFilters(api)).toEqual([{ notificationId: 'notification-1' }]));
});

it('marks every notification as read', async () => {
  const api = createNotificationApi([buildNotification()]);
  await renderScreen(NotificationsScreen, { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(getReadFilters(api)).toEqual([{}]));
});

it('shows the empty state', async () => {
  await renderScreen(NotificationsScreen, { api: createNotificationApi([]) });

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});

it('removes the permission banner once the permission is granted', async () => {
  const notifications = createFakeNotificationService({ promptResult: 'granted' });
  await renderScreen(NotificationsScreen, {
    api: createNotificationApi([]),
    services: { notifications },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off on this phone.')).not.toBeOnTheScreen(),
  );
});

it('offers the system settings when the permission is blocked', async () => {
  const notifications = createFakeNotificationService({ permission: 'blocked' });

  await renderScreen(NotificationsScreen, {
    api: createNotificationApi([]),
    services: { notifications },
  });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
