import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import type { SocialSignInInput } from '../api/models';

export type SocialProvider = SocialSignInInput['provider'];

export interface AppleButtonProps {
  /** True on a dark background. */
  isDark: boolean;
  onPress: () => void;
}

export interface SocialSignInService {
  /** The providers that are configured for this build and platform, in display order. */
  providers: SocialProvider[];
  AppleButton: ComponentType<AppleButtonProps>;
  /** Resolves with null when the user cancels. */
  requestCredential: (provider: SocialProvider) => Promise<SocialSignInInput | null>;
}

export interface SocialSignInConfig {
  googleWebClientId?: string;
  googleIosClientId?: string;
  isAppleEnabled: boolean;
}

export function createSocialSignInService(config: SocialSignInConfig): SocialSignInService {
  return {
    providers: getConfiguredProviders(config),
    AppleButton,
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(config),
  };
}

function getConfiguredProviders(config: SocialSignInConfig): SocialProvider[] {
  const isIos = Platform.OS === 'ios';
  const providers: SocialProvider[] = [];
  if (isIos && config.isAppleEnabled) providers.push('apple');
  if (config.googleWebClientId && (!isIos || config.googleIosClientId)) providers.push('google');
  return providers;
}

function AppleButton({ isDark, onPress }: AppleButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;

  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={radii.control}
      onPress={onPress}
      style={{ height: sizes.control }}
    />
  );
}

async function requestGoogleCredential(
  config: SocialSignInConfig,
): Promise<SocialSignInInput | null> {
  // Google issues an ID token only when webClientId is set.
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  // Otherwise the next person to use this phone would get this account without the account picker.
  await GoogleSignin.signOut();
  const { idToken } = response.data;
  if (idToken === null) throw new Error('Google returned no idToken; check GOOGLE_WEB_CLIENT_ID');
  return { provider: 'google', idToken };
}

async function requestAppleCredential(): Promise<SocialSignInInput | null> {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  // The token carries only the digest, so a stolen token is useless without the raw nonce.
  const nonce = Crypto.randomUUID();
  const nonceDigest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, nonce);

  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce: nonceDigest,
    });
    if (identityToken === null) throw new Error('Apple returned no identityToken');

    // Apple gives the name on the first authorization only, and never inside the token.
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      provider: 'apple',
      idToken: identityToken,
      nonce,
      displayName: displayName || null,
      // Lets the server revoke the authorization when the account is deleted.
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}
