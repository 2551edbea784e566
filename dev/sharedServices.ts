import { createPhotoPicker } from '../src/lib/services/photoPicker';
import type { Services } from '../src/lib/services/services';
import { createResettableLocationService } from './standIns/location';
import { createTestLoginService } from './testLogins/testLoginService';

/** Returns the address of the development server that runs on `hostname`. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:4000`;
}

/** The services that are the same in Expo Go and in the browser preview. */
export const sharedServices = {
  fetch,
  crashReporter: { recordError: (error) => console.error(error) },
  location: createResettableLocationService(),
  photoPicker: createPhotoPicker(),
  socialSignIn: createTestLoginService(),
} satisfies Partial<Services>;
