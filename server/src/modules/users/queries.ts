import { sql, type Insertable, type RawBuilder, type UpdateObject } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB, Users } from '../../db/schema.ts';
import type { RadiusKm, Role } from '../../http/schemas.ts';
import { buildBlockExists } from '../moderation/blockQueries.ts';
import type { Me, UserProfile } from './schemas.ts';
import { selectUserSummary } from './summaryQueries.ts';

const PROFILE_SELECTIONS = [
  selectUserSummary('users.id').as('summary'),
  'users.bio',
  'users.skills',
  'users.yearsExperience',
  'users.languages',
  'users.roles',
  'users.createdAt',
  'places.label as homeLabel',
] as const;

export interface ProfileRow extends Omit<UserProfile, 'allowedActions'> {
  hasBlock: boolean;
  isBlockedByViewer: boolean;
}

/** Returns null before onboarding. */
export async function findMe(db: Database, accountId: string): Promise<Me | null> {
  const row = await db
    .selectFrom('accounts')
    .innerJoin('users', 'users.authId', 'accounts.id')
    .innerJoin('places', 'places.id', 'users.homePlaceId')
    .select(PROFILE_SELECTIONS)
    .select([
      'accounts.id as authId',
      'accounts.email',
      'places.id as homePlaceId',
      'places.timeZone as homeTimeZone',
      'places.currency as homeCurrency',
      'users.homeLat',
      'users.homeLng',
      'users.phone',
      'users.activeRole',
      'users.locale',
      'users.isListedInDirectory',
      'users.isPushEnabled',
      'users.isEmailEnabled',
      'users.mutedTopics',
      'users.alertRadiusKm',
      'users.alertCategories',
    ])
    .where('accounts.id', '=', accountId)
    .$narrowType<{ homeLat: number; homeLng: number; alertRadiusKm: RadiusKm | null }>()
    .executeTakeFirst();
  if (!row) return null;

  const { summary, alertRadiusKm, alertCategories, ...fields } = row;
  const jobAlert = alertRadiusKm && { radiusKm: alertRadiusKm, categories: alertCategories };
  return { ...summary, ...fields, jobAlert };
}

/** Counts published ratings only; otherwise the breakdown would reveal a review that is withheld. */
function selectStarCounts(now: Date): RawBuilder<number[]> {
  const counts = [1, 2, 3, 4, 5].map((stars) => sql`count(*) FILTER (WHERE stars = ${stars})`);
  return sql`(
    SELECT json_build_array(${sql.join(counts)})
    FROM ratings
    WHERE ratee_id = users.id AND published_at <= ${now}
  )`;
}

/** Returns null for a deleted or suspended user. */
export async function findProfile(
  db: Database,
  viewerId: string,
  userId: string,
  now: Date,
): Promise<ProfileRow | null> {
  const row = await db
    .selectFrom('users')
    .innerJoin('places', 'places.id', 'users.homePlaceId')
    .leftJoin('blocks as viewerBlock', (join) =>
      join
        .on('viewerBlock.blockerId', '=', viewerId)
        .onRef('viewerBlock.blockedId', '=', 'users.id'),
    )
    .select(PROFILE_SELECTIONS)
    .select([
      selectStarCounts(now).as('starCounts'),
      buildBlockExists(viewerId, userId).as('hasBlock'),
      sql<boolean>`viewer_block.blocker_id IS NOT NULL`.as('isBlockedByViewer'),
    ])
    .where('users.id', '=', userId)
    .where('users.deletedAt', 'is', null)
    .where('users.suspendedAt', 'is', null)
    .executeTakeFirst();
  if (!row) return null;

  const { summary, ...fields } = row;
  return { ...summary, ...fields };
}

/** `initialValues` apply only to a new user. */
export async function upsertUser(
  db: Database,
  profile: Omit<Insertable<Users>, 'createdAt'>,
  initialValues: Pick<Insertable<Users>, 'createdAt' | 'languages'>,
): Promise<void> {
  await db
    .insertInto('users')
    .values({ ...profile, ...initialValues })
    .onConflict((conflict) =>
      conflict.column('authId').where('authId', 'is not', null).doUpdateSet(profile),
    )
    .execute();
}

export type UserChanges = UpdateObject<DB, 'users'>;

/** Does nothing to a deleted user, so a request that races a deletion cannot restore any data. */
export async function updateUser(
  db: Database,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
}

export function buildRolesIncluding(role: Role): RawBuilder<Role[]> {
  return sql`CASE WHEN ${role} = ANY (roles) THEN roles ELSE array_append(roles, ${role}) END`;
}

export async function isKnownUser(db: Database, userId: string): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user !== undefined;
}
