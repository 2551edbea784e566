import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

export type IdentityProvider = 'google' | 'apple';

interface IdentityCredential {
  provider: IdentityProvider;
  idToken: string;
  /** Apple only: the random value whose SHA-256, in hex, the app put in its request to Apple. */
  nonce?: string | undefined;
}

export interface Identity {
  subject: string;
  /** Null unless the provider vouches that the subject owns the address. */
  verifiedEmail: string | null;
}

export interface IdentityVerifier {
  /** Resolves to null for an invalid credential; rejects if the provider's keys are unavailable. */
  verifyCredential(credential: IdentityCredential, now: Date): Promise<Identity | null>;
}

interface ClientIds {
  googleClientIds: string[];
  appleClientIds: string[];
}

type KeySets = Record<IdentityProvider, JWTVerifyGetKey>;

const ISSUERS: Record<IdentityProvider, string[]> = {
  google: ['https://accounts.google.com', 'accounts.google.com'],
  apple: ['https://appleid.apple.com'],
};

const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().trim().toLowerCase().optional(),
  // Apple sends either a boolean or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  hd: z.string().optional(),
  nonce: z.string().optional(),
});

type Claims = z.infer<typeof claimsSchema>;

function createProviderKeySets(): KeySets {
  return {
    google: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    apple: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
  };
}

function hasMatchingNonce(claims: Claims, nonce: string | undefined): boolean {
  return nonce !== undefined && claims.nonce === createHash('sha256').update(nonce).digest('hex');
}

function getVerifiedEmail(provider: IdentityProvider, claims: Claims): string | null {
  if (!claims.email || !claims.email_verified) return null;
  if (provider === 'apple') return claims.email;
  // Google vouches only for Gmail and Workspace (hd) addresses. Any other address may have changed
  // owner since Google verified it.
  return claims.email.endsWith('@gmail.com') || claims.hd ? claims.email : null;
}

export function createIdentityVerifier(
  { googleClientIds, appleClientIds }: ClientIds,
  keySets: KeySets = createProviderKeySets(),
): IdentityVerifier {
  const audiences = { google: googleClientIds, apple: appleClientIds };

  async function verifyClaims(
    { provider, idToken }: IdentityCredential,
    now: Date,
  ): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify(idToken, keySets[provider], {
        algorithms: ['RS256'],
        issuer: ISSUERS[provider],
        audience: audiences[provider],
        requiredClaims: ['exp'],
        currentDate: now,
      });
      return claimsSchema.safeParse(payload).data ?? null;
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
      throw error;
    }
  }

  return {
    async verifyCredential(credential, now) {
      const { provider, nonce } = credential;
      if (audiences[provider].length === 0) return null;

      const claims = await verifyClaims(credential, now);
      if (!claims) return null;
      if (provider === 'apple' && !hasMatchingNonce(claims, nonce)) return null;
      return { subject: claims.sub, verifiedEmail: getVerifiedEmail(provider, claims) };
    },
  };
}
