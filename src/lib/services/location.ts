import * as Location from 'expo-location';

import type { Coordinates } from '../utils/coordinates';

/** 'blocked' is a denial after which the system shows no prompt: only Settings can change it. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type PositionAccuracy = 'approximate' | 'precise';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Asks for the foreground permission. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to false when location is switched off for the whole device. */
  isEnabled(): Promise<boolean>;
  /** Reads the system's cached position, without waiting for a fix. */
  getLastKnownPosition(): Promise<Coordinates | null>;
  /** Resolves to null when there is no fix within POSITION_TIMEOUT_MS. */
  getCurrentPosition(accuracy: PositionAccuracy): Promise<Coordinates | null>;
}

const POSITION_TIMEOUT_MS = 10_000;
const LAST_POSITION_TIMEOUT_MS = 1_000;
const LAST_POSITION_MAX_AGE_MS = 24 * 60 * 60 * 1000;

function parsePermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** expo-location has no timeout option, and rejects when the device has no location provider. */
async function waitForPosition(
  request: Promise<Location.LocationObject | null>,
  timeoutMs: number,
): Promise<Coordinates | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  const position = await Promise.race([request.catch(() => null), timeout]);
  clearTimeout(timer);
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}

export function createLocationService(): LocationService {
  return {
    getPermission: async () => parsePermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      parsePermission(await Location.requestForegroundPermissionsAsync()),
    isEnabled: () => Location.hasServicesEnabledAsync(),
    getLastKnownPosition: () =>
      waitForPosition(
        Location.getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS }),
        LAST_POSITION_TIMEOUT_MS,
      ),
    getCurrentPosition: (accuracy) =>
      waitForPosition(
        Location.getCurrentPositionAsync({
          accuracy: accuracy === 'precise' ? Location.Accuracy.High : Location.Accuracy.Balanced,
          // An approximate fix is requested on every return to the foreground, without a user action.
          mayShowUserSettingsDialog: accuracy === 'precise',
        }),
        POSITION_TIMEOUT_MS,
      ),
  };
}
