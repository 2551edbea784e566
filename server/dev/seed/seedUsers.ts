import { subDays } from 'date-fns/subDays';
import type { AppContext } from '../../src/context.ts';
import { upsertAccount } from '../../src/modules/auth/accountQueries.ts';
import { completeOnboarding, updateMe } from '../../src/modules/users/service.ts';
import { PLACE_IDS } from './places.ts';
import { SAMPLE_USERS, type SampleUser, type UserKey } from './sampleUsers.ts';

async function ensureUser(
  context: AppContext,
  email: string,
  phone: string,
  sample: SampleUser,
): Promise<string> {
  const signUpTime = subDays(context.clock.now(), 200);
  const account = await upsertAccount(context.db, email, signUpTime);
  const existingUser = await context.db
    .selectFrom('users')
    .select('id')
    .where('authId', '=', account.id)
    .executeTakeFirst();
  if (existingUser) return existingUser.id;

  const { displayName, role, home, ...profile } = sample;
  const user = await completeOnboarding(
    { ...context, clock: { now: () => signUpTime } },
    account.id,
    {
      displayName,
      phone,
      roles: [role],
      homePlaceId: PLACE_IDS[home],
      hasAcceptedTerms: true,
      locale: profile.languages[0] === 'es' ? 'es' : 'en',
      isListedInDirectory: true,
    },
  );
  await updateMe(context.db, { id: '', accountId: account.id, userId: user.id }, profile);
  return user.id;
}

/** Creates the sample users that are missing, and returns the ids of all. */
export async function seedUsers(context: AppContext): Promise<Record<UserKey, string>> {
  const userIds: Record<string, string> = {};
  for (const [index, [key, sample]] of Object.entries(SAMPLE_USERS).entries()) {
    userIds[key] = await ensureUser(
      context,
      `${key}@example.com`,
      `+13125550${110 + index}`,
      sample,
    );
  }
  return userIds;
}
