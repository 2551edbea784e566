import type { Services } from '../../src/lib/services/services';
import type { FakeApi } from './api';
import { createFakeDateTimePickerService } from './dateTimePicker';
import { createFakeLocationService } from './location';
import { createFakeMapService } from './map';
import { createFakeNotificationService } from './notifications';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeSocialSignInService } from './socialSignIn';
import { createFakeSocketService } from './socket';
import { createFakeTokenStorage } from './tokenStorage';

export function createFakeServices(api: FakeApi, overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'https://api.sunup.test',
    fetch: api.fetch,
    crashReporter: { recordError: jest.fn() },
    dateTimePicker: createFakeDateTimePickerService(),
    location: createFakeLocationService(),
    map: createFakeMapService(),
    notifications: createFakeNotificationService(),
    photoPicker: createFakePhotoPicker(),
    socialSignIn: createFakeSocialSignInService(),
    socket: createFakeSocketService(),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
}
