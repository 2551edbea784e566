import { randomBytes } from 'node:crypto';
import type { IdentityVerifier } from '../src/modules/auth/identityVerifier.ts';

function getTestLoginEmail(idToken: string): string | null {
  switch (idToken) {
    case 'test-login:worker':
      return 'marco@example.com';
    case 'test-login:employer':
      return 'dana@example.com';
    case 'test-login:new':
      return `new-${randomBytes(4).toString('hex')}@example.com`;
    default:
      return null;
  }
}

/** Accepts the ID tokens of the app's test login picker in place of Google's and Apple's. */
export const testLoginVerifier: IdentityVerifier = {
  verifyCredential({ idToken }) {
    const email = getTestLoginEmail(idToken);
    return Promise.resolve(email === null ? null : { subject: email, verifiedEmail: email });
  },
};
