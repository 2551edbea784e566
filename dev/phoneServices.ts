import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDateTimePickerService } from '../src/lib/services/dateTimePicker';
import { createMapService } from '../src/lib/services/map';
import type { Services } from '../src/lib/services/services';
import { createSocketService } from '../src/lib/services/socket';
import { createTokenStorage } from '../src/lib/services/tokenStorage';
import { getDevApiUrl, sharedServices } from './sharedServices';
import { createExpoGoNotificationService } from './standIns/expoGoNotifications';

// On a phone, localhost is the phone itself. The API runs on the computer that runs Metro.
const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;

export const services: Services = {
  ...sharedServices,
  apiUrl: getDevApiUrl(metroHostname),
  dateTimePicker: createDateTimePickerService(),
  // Expo Go needs no Maps key, and has only Apple Maps on iOS.
  map: createMapService({
    provider: Platform.OS === 'ios' ? 'default' : 'google',
    isConfigured: true,
  }),
  notifications: createExpoGoNotificationService(),
  socket: createSocketService(),
  tokenStorage: createTokenStorage(),
};
