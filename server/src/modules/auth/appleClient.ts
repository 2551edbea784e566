import { addMinutes } from 'date-fns/addMinutes';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../clock.ts';
import type { Config } from '../../config.ts';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5_000;
const CLIENT_SECRET_LIFETIME_MINUTES = 5;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** The Sign in with Apple REST API. Each method rejects unless Apple answers 200. */
export interface AppleClient {
  /** Resolves to the refresh token. A code is valid once, for five minutes. */
  exchangeCode(clientId: string, authorizationCode: string): Promise<string>;
  /** Also succeeds for a token that is already invalid, so it is safe to repeat. */
  revokeToken(clientId: string, refreshToken: string): Promise<void>;
}

/** Returns null if no Apple private key is configured. */
export function createAppleClient(
  config: Config,
  clock: Clock,
  baseUrl = APPLE_ORIGIN,
): AppleClient | null {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = config;
  if (!teamId || !keyId || !privateKey) return null;

  const signClientSecret = (clientId: string): Promise<string> =>
    new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(clock.now())
      .setExpirationTime(addMinutes(clock.now(), CLIENT_SECRET_LIFETIME_MINUTES))
      .sign(privateKey);

  async function postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<string> {
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await signClientSecret(clientId),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Apple ${path} returned ${response.status}: ${body}`);
    return body;
  }

  return {
    async exchangeCode(clientId, code) {
      const body = await postForm('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
      });
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },
    async revokeToken(clientId, token) {
      await postForm('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    },
  };
}
