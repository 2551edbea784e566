import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakes/api';
import { createFakeNotificationService } from '../../../test/fakes/notifications';
import { renderComponent } from '../../../test/renderScreen';
import { NotificationBell } from './NotificationBell';

it('shows the unread count when the notification permission is blocked', async () => {
  const api = createFakeApi();
  api.on('GET /me/unread-counts', { messageCount: 5, notificationCount: 3 });
  const notifications = createFakeNotificationService({ permission: 'blocked' });

  await renderComponent(<NotificationBell />, { api, services: { notifications } });

  expect(await screen.findByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});

it('opens Notifications', async () => {
  const { getCurrentRoute } = await renderComponent(<NotificationBell />);

  fireEvent.press(screen.getByRole('button', { name: 'Notifications' }));

  expect(getCurrentRoute().name).toBe('Notifications');
});
