import { createRef } from 'react';
import { Platform } from 'react-native';

import type { SocialSignInService } from '../../src/lib/services/socialSignIn';
import { AppleButton } from '../standIns/AppleButton';
import { resetLocationPermission } from '../standIns/location';

export type TestLogin = 'worker' | 'employer' | 'new';

interface TestLoginPickerHandle {
  /** Resolves with null when the picker is dismissed. */
  pickLogin(): Promise<TestLogin | null>;
}

export const testLoginPickerRef = createRef<TestLoginPickerHandle>();

/** Opens the picker in place of a provider's sheet. Only the development server accepts its tokens. */
export function createTestLoginService(): SocialSignInService {
  return {
    providers: Platform.OS === 'android' ? ['google'] : ['apple', 'google'],
    AppleButton,
    async requestCredential() {
      const login = await testLoginPickerRef.current?.pickLogin();
      if (!login) return null;

      // The seeded jobs are in Chicago, wherever the phone is.
      await resetLocationPermission();
      return { provider: 'google', idToken: `test-login:${login}` };
    },
  };
}
