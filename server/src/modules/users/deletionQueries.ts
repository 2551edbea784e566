import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

export async function findUserId(db: Database, accountId: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('authId', '=', accountId)
    .executeTakeFirst();
  return user?.id;
}

/** Keeps the row, which ratings and messages reference, and `emailHash` only if it is suspended. */
export async function eraseUser(
  db: Database,
  userId: string,
  emailHash: string | null,
  now: Date,
): Promise<void> {
  await db
    .updateTable('users')
    .set({
      authId: null,
      displayName: null,
      phone: null,
      bio: null,
      skills: [],
      yearsExperience: null,
      languages: [],
      homePlaceId: null,
      homeLat: null,
      homeLng: null,
      isListedInDirectory: false,
      alertRadiusKm: null,
      alertCategories: [],
      suspendedEmailHash: sql`CASE WHEN suspended_at IS NOT NULL THEN ${emailHash} END`,
      deletedAt: now,
    })
    .where('id', '=', userId)
    .execute();
}

export async function deleteNotificationsOfUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('notifications').where('userId', '=', userId).execute();
}
