import type {
  NotificationPermission,
  NotificationService,
} from '../../src/lib/services/notifications';

/** Granted unless the localStorage key `sunup.blockNotifications` is set. */
function getPermission(): Promise<NotificationPermission> {
  return Promise.resolve(localStorage.getItem('sunup.blockNotifications') ? 'blocked' : 'granted');
}

/** Prints each banner to the console. */
export function createBrowserNotificationService(): NotificationService {
  const deviceToken = `preview-${crypto.randomUUID()}`;

  return {
    configureDisplay: () => Promise.resolve(),
    getPermission,
    requestPermission: getPermission,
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
