import { createHash } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButtonStyle } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createSocialSignInService } from './socialSignIn';

const mockGoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};
const mockSignInWithApple = jest.fn();

jest.mock('@react-native-google-signin/google-signin', () => ({
  get GoogleSignin() {
    return mockGoogleSignin;
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: (options: unknown): unknown => mockSignInWithApple(options),
}));

const CONFIG = {
  googleWebClientId: 'web-client',
  googleIosClientId: 'ios-client',
  isAppleEnabled: true,
};
const { AppleButton, requestCredential } = createSocialSignInService(CONFIG);

describe('providers', () => {
  it.each([
    [CONFIG, { ios: ['apple', 'google'], android: ['google'] }],
    [
      { ...CONFIG, isAppleEnabled: false },
      { ios: ['google'], android: ['google'] },
    ],
    [
      { ...CONFIG, googleIosClientId: undefined },
      { ios: ['apple'], android: ['google'] },
    ],
    [
      { ...CONFIG, googleWebClientId: undefined },
      { ios: ['apple'], android: [] },
    ],
  ])('for %j, are %j', (config, expected) => {
    expect(createSocialSignInService(config).providers).toEqual(Platform.select(expected));
  });
});

describe('Google', () => {
  beforeEach(() => {
    mockGoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
  });

  it('returns the ID token', async () => {
    expect(await requestCredential('google')).toEqual({ provider: 'google', idToken: 'id-token' });
  });

  it('configures the SDK with both client ids', async () => {
    await requestCredential('google');

    expect(mockGoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'web-client',
      iosClientId: 'ios-client',
    });
  });

  it('does not keep the account signed in to the SDK', async () => {
    await requestCredential('google');

    expect(mockGoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  it('returns null when the user cancels', async () => {
    mockGoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestCredential('google')).toBeNull();
  });
});

describe('Apple', () => {
  it.each([
    [false, 'BLACK'],
    [true, 'WHITE'],
  ] as const)('with isDark %p, draws the native button in the %s style', (isDark, styleName) => {
    render(<AppleButton isDark={isDark} onPress={jest.fn()} />);

    expect(screen.root).toHaveProp('buttonStyle', AppleAuthenticationButtonStyle[styleName]);
  });

  it('returns the authorization code', async () => {
    mockSignInWithApple.mockResolvedValue({ identityToken: 'id-token', authorizationCode: 'code' });

    expect(await requestCredential('apple')).toMatchObject({ authorizationCode: 'code' });
  });

  it('gives Apple the SHA-256 digest of the nonce that it returns for the server', async () => {
    mockSignInWithApple.mockResolvedValue({ identityToken: 'id-token', fullName: null });

    const credential = await requestCredential('apple');

    const digest = createHash('sha256').update(credential!.nonce!).digest('hex');
    expect(mockSignInWithApple).toHaveBeenCalledWith(expect.objectContaining({ nonce: digest }));
  });

  it.each([
    [{ givenName: 'Ana', familyName: 'Cruz' }, 'Ana Cruz'],
    [{ givenName: null, familyName: null }, null],
  ])('maps fullName %j to displayName %p', async (fullName, displayName) => {
    mockSignInWithApple.mockResolvedValue({ identityToken: 'id-token', fullName });

    expect(await requestCredential('apple')).toMatchObject({ idToken: 'id-token', displayName });
  });

  it('returns null when the user cancels', async () => {
    mockSignInWithApple.mockRejectedValue(
      Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' }),
    );

    expect(await requestCredential('apple')).toBeNull();
  });

  it('rejects on any other failure', async () => {
    mockSignInWithApple.mockRejectedValue(new Error('authorization failed'));

    await expect(requestCredential('apple')).rejects.toThrow('authorization failed');
  });
});
