import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { ModerationActions } from '../../db/schema.ts';

const REPLACEMENT_DISPLAY_NAME = 'Sunup user';

export async function insertAction(
  db: Database,
  action: Insertable<ModerationActions>,
): Promise<void> {
  await db.insertInto('moderationActions').values(action).execute();
}

export function findLatestActions(
  db: Database,
  rowCount: number,
): Promise<Selectable<ModerationActions>[]> {
  return db
    .selectFrom('moderationActions')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(rowCount)
    .execute();
}

export async function markReportResolved(db: Database, reportId: string, now: Date): Promise<void> {
  await db
    .updateTable('reports')
    .set({ resolvedAt: now })
    .where('id', '=', reportId)
    .where('resolvedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`no open report has id ${reportId}`));
}

export async function markMessageRemoved(db: Database, messageId: string): Promise<void> {
  await db
    .updateTable('messages')
    .set({ isRemoved: true })
    .where('id', '=', messageId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`no message has id ${messageId}`));
}

export async function clearRatingComment(db: Database, ratingId: string): Promise<void> {
  await db
    .updateTable('ratings')
    .set({ comment: null })
    .where('id', '=', ratingId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`no rating has id ${ratingId}`));
}

export async function clearProfileText(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ displayName: REPLACEMENT_DISPLAY_NAME, bio: null })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`no profile has id ${userId}`));
}

/** Returns the user's account id. */
export async function markUserSuspended(db: Database, userId: string, now: Date): Promise<string> {
  const { authId } = await db
    .updateTable('users')
    .set({ suspendedAt: now })
    .where('id', '=', userId)
    .where('suspendedAt', 'is', null)
    .where('authId', 'is not', null)
    .returning('authId')
    .$narrowType<{ authId: string }>()
    .executeTakeFirstOrThrow(() => new Error(`no active user has id ${userId}`));
  return authId;
}

export async function clearSuspension(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ suspendedAt: null, suspendedEmailHash: null })
    .where('id', '=', userId)
    .where('suspendedAt', 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`no suspended user has id ${userId}`));
}
