import type { Fetch } from '../api/transport';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerService } from './dateTimePicker';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { PhotoPicker } from './photoPicker';
import type { SocialSignInService } from './socialSignIn';
import type { SocketService } from './socket';
import type { TokenStorage } from './tokenStorage';

/** What the app needs from the device. An entry point creates these and hands them to `App`. */
export interface Services {
  /** Without a trailing slash. */
  apiUrl: string;
  fetch: Fetch;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePickerService;
  location: LocationService;
  map: MapService;
  notifications: NotificationService;
  photoPicker: PhotoPicker;
  socialSignIn: SocialSignInService;
  socket: SocketService;
  tokenStorage: TokenStorage;
}
