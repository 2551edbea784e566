import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Point } from '../../db/geo.ts';
import type { UserSession } from '../../http/authentication.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { lockAccount } from '../auth/accountQueries.ts';
import { getPlace } from '../places/service.ts';
import { findDirectoryWorkers } from './directoryQueries.ts';
import { parsePhone } from './phone.ts';
import {
  buildRolesIncluding,
  findMe,
  findProfile,
  updateUser,
  upsertUser,
  type ProfileRow,
  type UserChanges,
} from './queries.ts';
import type {
  DirectoryWorker,
  Me,
  MeUpdate,
  OnboardingInput,
  UserProfile,
  WorkerSearch,
} from './schemas.ts';

export async function getMe(db: Database, accountId: string): Promise<Me> {
  const me = await findMe(db, accountId);
  if (!me) throw new ApiError('unauthenticated', `account ${accountId} was deleted`);
  return me;
}

export async function completeOnboarding(
  { db, clock }: AppContext,
  accountId: string,
  input: OnboardingInput,
): Promise<Me> {
  const homePlace = await getPlace(db, input.homePlaceId, 'homePlaceId');
  const now = clock.now();
  const profile = {
    authId: accountId,
    displayName: input.displayName,
    phone: input.phone ? parsePhone(input.phone, homePlace.countryCode) : null,
    homePlaceId: homePlace.id,
    homeLat: homePlace.lat,
    homeLng: homePlace.lng,
    roles: input.roles,
    activeRole: input.roles[0] ?? 'worker',
    locale: input.locale,
    isListedInDirectory: input.isListedInDirectory,
    termsAcceptedAt: now,
  };
  const initialValues = { createdAt: now, languages: [input.locale] };
  await db.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    if (account) await upsertUser(transaction, profile, initialValues);
  });
  return getMe(db, accountId);
}

function buildJobAlertChanges(jobAlert: MeUpdate['jobAlert']): UserChanges {
  if (jobAlert === undefined) return {};
  return { alertRadiusKm: jobAlert?.radiusKm ?? null, alertCategories: jobAlert?.categories ?? [] };
}

export async function updateMe(db: Database, session: UserSession, update: MeUpdate): Promise<Me> {
  const { jobAlert, ...fields } = update;
  const changes: UserChanges = { ...fields, ...buildJobAlertChanges(jobAlert) };
  if (update.activeRole) changes.roles = buildRolesIncluding(update.activeRole);
  if (update.homePlaceId) {
    const { lat, lng } = await getPlace(db, update.homePlaceId, 'homePlaceId');
    changes.homeLat = lat;
    changes.homeLng = lng;
  }
  if (update.phone) {
    const homePlaceId = update.homePlaceId ?? (await getMe(db, session.accountId)).homePlaceId;
    const { countryCode } = await getPlace(db, homePlaceId, 'homePlaceId');
    changes.phone = parsePhone(update.phone, countryCode);
  }

  await updateUser(db, session.userId, changes);
  return getMe(db, session.accountId);
}

function getProfileActions(viewerId: string, profile: ProfileRow): UserProfile['allowedActions'] {
  if (profile.id === viewerId) return ['edit'];
  if (profile.isBlockedByViewer) return ['report', 'unblock'];
  if (profile.hasBlock || !profile.roles.includes('worker')) return ['report', 'block'];
  return ['invite', 'report', 'block'];
}

export async function getUserProfile(
  { preparedDb, clock }: AppContext,
  viewerId: string,
  userId: string,
): Promise<UserProfile> {
  const profile = await findProfile(preparedDb, viewerId, userId, clock.now());
  if (!profile) throw new ApiError('not_found', `user ${userId} has no profile`);
  return { ...profile, allowedActions: getProfileActions(viewerId, profile) };
}

async function getSearchCentre(
  db: Database,
  accountId: string,
  { lat, lng }: WorkerSearch,
): Promise<Point> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== undefined) throw createFieldError('lng', 'required', 'is required with lat');
  if (lng !== undefined) throw createFieldError('lat', 'required', 'is required with lng');
  const { homeLat, homeLng } = await getMe(db, accountId);
  return { lat: homeLat, lng: homeLng };
}

export async function searchWorkers(
  { db, preparedDb }: AppContext,
  session: UserSession,
  search: WorkerSearch,
): Promise<Page<DirectoryWorker>> {
  const rows = await findDirectoryWorkers(db, {
    viewerId: session.userId,
    centre: await getSearchCentre(preparedDb, session.accountId, search),
    radiusKm: search.radiusKm,
    skills: search.category,
    cursor: search.cursor,
  });
  return buildPage(
    rows,
    (row) => [row.exactDistanceKm, row.worker.id],
    (row) => row.worker,
  );
}
