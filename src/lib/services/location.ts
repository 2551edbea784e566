import * as Location from 'expo-location';

import type { Coordinates } from '../utils/coordinates';

/** 'blocked' is a denial after which the system shows no prompt: only Settings can change it. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

type PositionAccuracy = 'approximate' | 'precise';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Asks for the foreground permission. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to false when location is switched off for the whole device. */
  isEnabled(): Promise<boolean>;
  /** Reads the system's cached position, without waiting for a fix. */
  getLastKnownPosition(): Promise<Coordinates | null>;
  /** Resolves to null when there is no fix of that `accuracy` within POSITION_TIMEOUT_MS. */
  getCurrentPosition(accuracy: PositionAccuracy): Promise<Coordinates | null>;
}

const POSITION_TIMEOUT_MS = 10_000;
const LAST_POSITION_TIMEOUT_MS = 1_000;
const LAST_POSITION_MAX_AGE_MS = 24 * 60 * 60 * 1000;
const MAX_PRECISE_ERROR_METRES = 200;

function parsePermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** expo-location has no timeout option, and rejects when the device has no location provider. */
async function waitForFix(
  request: Promise<Location.LocationObject | null>,
  timeoutMs: number,
): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  const fix = await Promise.race([request.catch(() => null), timeout]);
  clearTimeout(timer);
  return fix;
}

function getCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

async function getLastKnownPosition(): Promise<Coordinates | null> {
  const request = Location.getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS });
  const fix = await waitForFix(request, LAST_POSITION_TIMEOUT_MS);
  return fix && getCoordinates(fix);
}

async function getCurrentPosition(accuracy: PositionAccuracy): Promise<Coordinates | null> {
  const isPrecise = accuracy === 'precise';
  const request = Location.getCurrentPositionAsync({
    accuracy: isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    // An approximate fix is requested on every return to the foreground, without a user action.
    mayShowUserSettingsDialog: isPrecise,
  });
  const fix = await waitForFix(request, POSITION_TIMEOUT_MS);
  if (!fix) return null;

  // With only the approximate permission, a fix can be kilometres from the device.
  if (isPrecise && (fix.coords.accuracy ?? 0) > MAX_PRECISE_ERROR_METRES) return null;
  return getCoordinates(fix);
}

export function createLocationService(): LocationService {
  return {
    getPermission: async () => parsePermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      parsePermission(await Location.requestForegroundPermissionsAsync()),
    isEnabled: () => Location.hasServicesEnabledAsync(),
    getLastKnownPosition,
    getCurrentPosition,
  };
}
