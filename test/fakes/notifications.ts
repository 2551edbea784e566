import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../../src/lib/services/notifications';

interface FakeNotificationOptions {
  permission?: NotificationPermission;
  /** The permission after the system prompt. */
  promptResult?: NotificationPermission;
  /** The `data` of the notification whose tap launched the app. */
  launchData?: unknown;
}

export interface FakeNotificationService extends NotificationService {
  promptCount: number;
  visibleNotifications: LocalNotification[];
  tapNotification: (data: unknown) => void;
}

export function createFakeNotificationService(
  options: FakeNotificationOptions = {},
): FakeNotificationService {
  const tapListeners = new Set<(data: unknown) => void>();
  let { permission = 'requestable', launchData } = options;

  const service: FakeNotificationService = {
    promptCount: 0,
    visibleNotifications: [],
    tapNotification: (data) => tapListeners.forEach((listener) => listener(data)),
    configureDisplay: () => Promise.resolve(),
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => {
      service.promptCount += 1;
      permission = options.promptResult ?? 'blocked';
      return Promise.resolve(permission);
    },
    getDeviceToken: () => Promise.resolve('device-token'),
    showNotification: async (notification) => {
      await service.dismissNotification(notification.id);
      service.visibleNotifications.push(notification);
    },
    dismissNotification: (id) => {
      service.visibleNotifications = service.visibleNotifications.filter(
        (notification) => notification.id !== id,
      );
      return Promise.resolve();
    },
    dismissAllNotifications: () => {
      service.visibleNotifications = [];
      return Promise.resolve();
    },
    subscribeToTaps: (listener) => {
      if (launchData) listener(launchData);
      launchData = undefined;
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return service;
}
