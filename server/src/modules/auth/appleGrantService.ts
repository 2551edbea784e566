import { hkdfSync } from 'node:crypto';
import { EncryptJWT, decodeJwt, jwtDecrypt } from 'jose';
import { z } from 'zod';
import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import type { SocialSignInInput } from './schemas.ts';

// The App Store requires that deleting an account also revokes its Sign in with Apple grant.

const KEY_LENGTH_BYTES = 32;

const grantSchema = z.object({ clientId: z.string(), refreshToken: z.string() });

function deriveEncryptionKey(config: Config): Uint8Array {
  return new Uint8Array(
    hkdfSync('sha256', config.AUTH_SECRET, '', 'apple-grant', KEY_LENGTH_BYTES),
  );
}

/**
 * Exchanges the authorization code once `idToken` has been verified. That token alone
 * proves the identity, so a failure is logged and returns null rather than refusing the sign-in.
 */
export async function fetchEncryptedAppleGrant(
  { appleClient, config, logger }: AppContext,
  { provider, idToken, authorizationCode }: SocialSignInInput,
): Promise<string | null> {
  if (provider !== 'apple' || !authorizationCode || !appleClient) return null;
  try {
    const clientId = z.string().parse(decodeJwt(idToken).aud);
    const refreshToken = await appleClient.exchangeCode(clientId, authorizationCode);
    return await new EncryptJWT({ clientId, refreshToken })
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(deriveEncryptionKey(config));
  } catch (error) {
    logger.warn({ err: error }, 'Apple authorization code was not exchanged');
    return null;
  }
}

export async function revokeAppleGrant(
  { appleClient, config }: AppContext,
  { encryptedGrant }: { encryptedGrant: string },
): Promise<void> {
  if (!appleClient) throw new Error('APPLE_PRIVATE_KEY must be set to revoke an Apple grant');
  const { payload } = await jwtDecrypt(encryptedGrant, deriveEncryptionKey(config));
  const { clientId, refreshToken } = grantSchema.parse(payload);
  await appleClient.revokeToken(clientId, refreshToken);
}
