import { Platform } from 'react-native';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications =
  jest.requireMock<Record<keyof typeof import('expo-notifications'), jest.Mock>>(
    'expo-notifications',
  );

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotificationService().getPermission()).toBe(expectedPermission);
});

it('creates a high-importance channel only on Android', async () => {
  await createNotificationService().configureDisplay('Jobs and messages');

  expect(expoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [['updates', { name: 'Jobs and messages', importance: 6 }]],
      ios: [],
    }),
  );
});

it("shows a notification immediately, on Android in the app's channel", async () => {
  const content = { title: 'Dana S.', body: 'Hello', data: { conversationId: '1' } };

  await createNotificationService().showNotification({ id: 'chat-1', ...content });

  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'chat-1',
    content: { ...content, sound: true },
    trigger: Platform.select({ android: { channelId: 'updates' }, ios: null }),
  });
});

it('reports the tap that launched the app to the first subscriber only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = expoNotifications;
  getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { jobId: '1' } } } },
  });
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset());
  const listener = jest.fn();

  createNotificationService().subscribeToTaps(listener);
  createNotificationService().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ jobId: '1' }]]);
});
