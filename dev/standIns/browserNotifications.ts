import type { NotificationService } from '../../src/lib/services/notifications';

/** Grants the permission and prints each banner to the console. */
export function createBrowserNotificationService(): NotificationService {
  const deviceToken = `preview-${crypto.randomUUID()}`;

  return {
    configure: () => Promise.resolve(),
    getPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    getDeviceToken: () => Promise.resolve(deviceToken),
    showNotification: ({ title, body }) => {
      console.info(`[notification] ${title}: ${body}`);
      return Promise.resolve();
    },
    dismissNotification: () => Promise.resolve(),
    dismissAllNotifications: () => Promise.resolve(),
    subscribeToTaps: () => () => undefined,
  };
}
