import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLocationService, type LocationService } from '../../src/lib/services/location';

const PERMISSION_RESET_KEY = 'dev.isLocationPermissionReset';

/** Reports the permission as not yet asked, so that a seeded login starts on its home area. */
export async function resetLocationPermission(): Promise<void> {
  await AsyncStorage.setItem(PERMISSION_RESET_KEY, 'true');
}

/** The phone's location service, which honours `resetLocationPermission` until the next request. */
export function createResettableLocationService(): LocationService {
  const service = createLocationService();
  return {
    ...service,
    async getPermission() {
      const isReset = (await AsyncStorage.getItem(PERMISSION_RESET_KEY)) !== null;
      return isReset ? 'undetermined' : service.getPermission();
    },
    async requestPermission() {
      await AsyncStorage.removeItem(PERMISSION_RESET_KEY);
      return service.requestPermission();
    },
  };
}
