import { z } from 'zod/v3';

import type { PendingSignIn } from './pendingSignIn';

const authenticatedSessionSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('onboarding'),
    token: z.string(),
    suggestedDisplayName: z.string().nullable(),
  }),
  z.object({ status: z.literal('signedIn'), token: z.string(), userId: z.string() }),
]);

/** Stored across app updates: a change to this shape must still read the previous one. */
export type AuthenticatedSession = z.infer<typeof authenticatedSessionSchema>;

export type Session =
  | AuthenticatedSession
  | {
      status: 'signedOut';
      /** The code request that was open when the app was last closed. */
      pendingSignIn?: PendingSignIn;
      /** The server, not the user, ended the previous session. */
      hasExpired?: boolean;
    };

export function parseStoredSession(json: string): AuthenticatedSession {
  return authenticatedSessionSchema.parse(JSON.parse(json));
}
