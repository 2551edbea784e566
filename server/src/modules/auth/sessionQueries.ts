import type { Database } from '../../db/database.ts';
import { closeSessionSockets } from '../../realtime/events.ts';

/** Ends one session, or all of an account's, with their push tokens and open sockets. */
export async function deleteSessions(
  transaction: Database,
  filter: { id: string } | { accountId: string },
): Promise<void> {
  const sessions = await transaction
    .deleteFrom('sessions')
    .where((eb) => eb.and(filter))
    .returning('id')
    .execute();
  await closeSessionSockets(
    transaction,
    sessions.map((session) => session.id),
  );
}

export async function deleteSessionsUnusedSince(db: Database, cutoffTime: Date): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', cutoffTime).execute();
}
