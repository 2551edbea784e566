import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNEL_ID = 'updates';

/** `blocked` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** Passed to the `subscribeToTaps` listener. */
  data: Record<string, unknown>;
}

export interface NotificationService {
  /** Call first: Android shows no permission prompt until the app has a channel. */
  configureDisplay: (channelName: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  getDeviceToken: () => Promise<string>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
}

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  // `status` is not used, because Android 13 and later report `denied` before the first prompt.
  return response.canAskAgain ? 'requestable' : 'blocked';
}

async function configureDisplay(channelName: string): Promise<void> {
  // By default nothing is shown in the foreground, which is when `push:new` frames arrive.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function showNotification({ id, title, body, data }: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
  });
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this response again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  return {
    configureDisplay,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    getDeviceToken: async () => String((await Notifications.getDevicePushTokenAsync()).data),
    showNotification,
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}
