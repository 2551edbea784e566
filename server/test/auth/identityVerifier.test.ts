import { SignJWT, UnsecuredJWT, createLocalJWKSet, errors, exportJWK, generateKeyPair } from 'jose';
import type { CryptoKey, JWTPayload } from 'jose';
import { describe, expect, it } from 'vitest';
import { createIdentityVerifier, type Identity } from '../../src/modules/auth/identityVerifier.ts';

const NOW = new Date('2027-01-15T12:00:00Z');
const NOW_SECONDS = NOW.getTime() / 1000;
const CLIENT_IDS = { googleClientIds: ['google-client'], appleClientIds: ['app.sunup'] };
const NONCE = 'abc';
const NONCE_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const GOOGLE_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'google-client',
  sub: 'google-subject',
  exp: NOW_SECONDS + 60,
  email: 'Maria@gmail.com',
  email_verified: true,
};
const APPLE_CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'app.sunup',
  sub: 'apple-subject',
  exp: NOW_SECONDS + 60,
  email: 'maria@example.com',
  email_verified: true,
  nonce: NONCE_SHA256,
};

const providerKeys = await generateKeyPair('RS256');
const keySet = createLocalJWKSet({ keys: [await exportJWK(providerKeys.publicKey)] });
const keySets = { google: keySet, apple: keySet };
const verifier = createIdentityVerifier(CLIENT_IDS, keySets);

function signToken(claims: JWTPayload, key: CryptoKey = providerKeys.privateKey): Promise<string> {
  return new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(key);
}

function verifyGoogleToken(idToken: string): Promise<Identity | null> {
  return verifier.verifyCredential({ provider: 'google', idToken }, NOW);
}

function verifyAppleToken(idToken: string, nonce: string | undefined): Promise<Identity | null> {
  return verifier.verifyCredential({ provider: 'apple', idToken, nonce }, NOW);
}

describe('Google ID tokens', () => {
  it.each(['https://accounts.google.com', 'accounts.google.com'])(
    'accepts the issuer %s',
    async (iss) => {
      const identity = await verifyGoogleToken(await signToken({ ...GOOGLE_CLAIMS, iss }));

      expect(identity).toEqual({ subject: 'google-subject', verifiedEmail: 'maria@gmail.com' });
    },
  );

  it.each<[string, Record<string, unknown>]>([
    ['another issuer', { iss: 'https://appleid.apple.com' }],
    ['another audience', { aud: 'other-client' }],
    ['a past expiry', { exp: NOW_SECONDS - 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('rejects a token with %s', async (_description, claims) => {
    expect(await verifyGoogleToken(await signToken({ ...GOOGLE_CLAIMS, ...claims }))).toBeNull();
  });

  it('rejects a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    expect(await verifyGoogleToken(await signToken(GOOGLE_CLAIMS, privateKey))).toBeNull();
  });

  it.each([
    ['an unsigned token', new UnsecuredJWT(GOOGLE_CLAIMS).encode()],
    ['a malformed token', 'not-a-jwt'],
  ])('rejects %s', async (_description, idToken) => {
    expect(await verifyGoogleToken(idToken)).toBeNull();
  });

  it.each([
    [{ email_verified: false }, null],
    [{ email: 'maria@example.com' }, null],
    [{ email: 'maria@example.com', hd: 'example.com' }, 'maria@example.com'],
  ])('maps the claims %j to verifiedEmail %s', async (claims, expectedEmail) => {
    const identity = await verifyGoogleToken(await signToken({ ...GOOGLE_CLAIMS, ...claims }));

    expect(identity?.verifiedEmail).toBe(expectedEmail);
  });

  it('rejects a valid token when no client id is configured', async () => {
    const appleOnlyVerifier = createIdentityVerifier(
      { ...CLIENT_IDS, googleClientIds: [] },
      keySets,
    );
    const idToken = await signToken(GOOGLE_CLAIMS);

    const identity = await appleOnlyVerifier.verifyCredential({ provider: 'google', idToken }, NOW);

    expect(identity).toBeNull();
  });

  it('throws when the key set is unavailable', async () => {
    const offlineVerifier = createIdentityVerifier(CLIENT_IDS, {
      ...keySets,
      google: () => Promise.reject(new errors.JWKSTimeout()),
    });
    const idToken = await signToken(GOOGLE_CLAIMS);

    const verification = offlineVerifier.verifyCredential({ provider: 'google', idToken }, NOW);

    await expect(verification).rejects.toThrow('request timed out');
  });
});

describe('Apple ID tokens', () => {
  it.each([
    [true, 'maria@example.com'],
    ['true', 'maria@example.com'],
    [false, null],
    ['false', null],
  ])('maps email_verified %j to verifiedEmail %s', async (isVerified, expectedEmail) => {
    const idToken = await signToken({ ...APPLE_CLAIMS, email_verified: isVerified });

    expect(await verifyAppleToken(idToken, NONCE)).toEqual({
      subject: 'apple-subject',
      verifiedEmail: expectedEmail,
    });
  });

  it.each([
    ['a different nonce', NONCE_SHA256, 'xyz'],
    ['the hash in place of the nonce', NONCE_SHA256, NONCE_SHA256],
    ['no nonce in the request', NONCE_SHA256, undefined],
    ['no nonce in the token or the request', undefined, undefined],
  ])('rejects %s', async (_description, nonceClaim, nonce) => {
    const idToken = await signToken({ ...APPLE_CLAIMS, nonce: nonceClaim });

    expect(await verifyAppleToken(idToken, nonce)).toBeNull();
  });
});
