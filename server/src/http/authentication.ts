import { createHash, randomBytes } from 'node:crypto';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subHours } from 'date-fns/subHours';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/database.ts';
import { ApiError } from './errors.ts';

export const SESSION_IDLE_TIMEOUT_HOURS = 90 * 24;
// lastUsedAt is written at most this often, so that reads do not each cause a write.
const SESSION_TOUCH_INTERVAL_HOURS = 1;

export interface Session {
  id: string;
  accountId: string;
  /** Null until onboarding. */
  userId: string | null;
}

export interface UserSession extends Session {
  userId: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the new session's bearer token, of which only the hash is stored. */
export async function createSession(db: Database, accountId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), accountId, lastUsedAt: now })
    .execute();
  return token;
}

export async function authenticateSession(
  { preparedDb, clock }: AppContext,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthenticated', 'Authorization header has no bearer token');

  const now = clock.now();
  const session = await preparedDb
    .selectFrom('sessions')
    .leftJoin('users', 'users.authId', 'sessions.accountId')
    .select(['sessions.id', 'sessions.accountId', 'sessions.lastUsedAt', 'users.id as userId'])
    .where('sessions.tokenHash', '=', hashToken(token))
    .where('sessions.lastUsedAt', '>', subHours(now, SESSION_IDLE_TIMEOUT_HOURS))
    .where('users.suspendedAt', 'is', null)
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthenticated', 'bearer token is unknown or expired');

  if (differenceInHours(now, session.lastUsedAt) >= SESSION_TOUCH_INTERVAL_HOURS) {
    await preparedDb
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', session.id)
      .execute();
  }
  return { id: session.id, accountId: session.accountId, userId: session.userId };
}

export async function authenticateUser(
  context: AppContext,
  authorizationHeader: string | undefined,
): Promise<UserSession> {
  const session = await authenticateSession(context, authorizationHeader);
  if (session.userId === null) {
    throw new ApiError('onboarding_required', 'account has no profile; call PUT /me first');
  }
  return { ...session, userId: session.userId };
}
