import { Pressable } from 'react-native';

import type { SocialSignInService } from '../../src/lib/services/socialSignIn';

export function createFakeSocialSignInService(
  overrides: Partial<SocialSignInService> = {},
): SocialSignInService {
  return {
    providers: [],
    requestCredential: () => Promise.resolve(null),
    AppleButton: ({ onPress }) => (
      <Pressable role="button" aria-label="Continue with Apple" onPress={() => onPress()} />
    ),
    ...overrides,
  };
}
