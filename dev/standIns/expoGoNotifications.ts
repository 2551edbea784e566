import { randomUUID } from 'expo-crypto';

import {
  createNotificationService,
  type NotificationService,
} from '../../src/lib/services/notifications';

/** Expo Go shows local notifications but has no device token of its own. */
export function createExpoGoNotificationService(): NotificationService {
  const deviceToken = `expo-go-${randomUUID()}`;
  return { ...createNotificationService(), getDeviceToken: () => Promise.resolve(deviceToken) };
}
