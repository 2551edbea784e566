import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { BuildSettings } from './app.config';
import { App } from './src/App';
import { createCrashReporter } from './src/lib/services/crashReporter';
import { createDateTimePickerService } from './src/lib/services/dateTimePicker';
import { createLocationService } from './src/lib/services/location';
import { createMapService } from './src/lib/services/map';
import { createNotificationService } from './src/lib/services/notifications';
import { createPhotoPicker } from './src/lib/services/photoPicker';
import type { Services } from './src/lib/services/services';
import { createSocialSignInService } from './src/lib/services/socialSignIn';
import { createSocketService } from './src/lib/services/socket';
import { createTokenStorage } from './src/lib/services/tokenStorage';

const settings = Constants.expoConfig?.extra as BuildSettings;
const platformSettings = Platform.OS === 'ios' ? settings.ios : settings.android;

const services: Services = {
  apiUrl: settings.apiUrl,
  fetch,
  crashReporter: createCrashReporter({ isConfigured: platformSettings.hasFirebase }),
  dateTimePicker: createDateTimePickerService(),
  location: createLocationService(),
  map: createMapService({ provider: 'google', isConfigured: platformSettings.hasMapsKey }),
  notifications: createNotificationService(),
  photoPicker: createPhotoPicker(),
  socialSignIn: createSocialSignInService(settings.socialSignIn),
  socket: createSocketService(),
  tokenStorage: createTokenStorage(),
};

registerRootComponent(() => createElement(App, { services }));
