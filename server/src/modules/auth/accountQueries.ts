import type { Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Accounts } from '../../db/schema.ts';
import type { IdentityProvider } from './identityVerifier.ts';

export type Account = Selectable<Accounts>;

interface IdentityKey {
  provider: IdentityProvider;
  subject: string;
}

/** Serializes sign-in, onboarding and deletion. It is taken before any lock on the account's user. */
export function lockAccount(
  transaction: Database,
  accountId: string,
): Promise<Account | undefined> {
  return transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function findAccountByEmail(db: Database, email: string): Promise<Account | undefined> {
  return db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

export function lockAccountByIdentity(
  transaction: Database,
  identity: IdentityKey,
): Promise<Account | undefined> {
  return transaction
    .selectFrom('identities')
    .innerJoin('accounts', 'accounts.id', 'identities.accountId')
    .selectAll('accounts')
    .where('identities.provider', '=', identity.provider)
    .where('identities.subject', '=', identity.subject)
    .forNoKeyUpdate('accounts')
    .executeTakeFirst();
}

/** Locks and returns the account that has `email`, or a new one. A null email is always new. */
export function upsertAccount(
  transaction: Database,
  email: string | null,
  now: Date,
): Promise<Account> {
  return transaction
    .insertInto('accounts')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function insertIdentity(
  db: Database,
  identity: IdentityKey,
  accountId: string,
): Promise<void> {
  await db
    .insertInto('identities')
    .values({ ...identity, accountId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function updateSuggestedDisplayName(
  db: Database,
  accountId: string,
  suggestedDisplayName: string,
): Promise<Account> {
  return db
    .updateTable('accounts')
    .set({ suggestedDisplayName })
    .where('id', '=', accountId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** True if the account's user is suspended, or a suspended user with `emailHash` was deleted. */
export async function hasSuspension(
  db: Database,
  accountId: string,
  emailHash: string | null,
): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb('authId', '=', accountId).or('suspendedEmailHash', '=', emailHash))
    .where('suspendedAt', 'is not', null)
    .executeTakeFirst();
  return user !== undefined;
}

/** Deletes the account's identities too. */
export async function deleteAccountRow(db: Database, accountId: string): Promise<void> {
  await db.deleteFrom('accounts').where('id', '=', accountId).execute();
}

export async function updateEncryptedGrant(
  db: Database,
  identity: IdentityKey,
  encryptedGrant: string,
): Promise<void> {
  await db
    .updateTable('identities')
    .set({ encryptedGrant })
    .where((eb) => eb.and(identity))
    .execute();
}

export function findEncryptedGrants(
  db: Database,
  accountId: string,
): Promise<{ encryptedGrant: string }[]> {
  return db
    .selectFrom('identities')
    .select('encryptedGrant')
    .where('accountId', '=', accountId)
    .where('encryptedGrant', 'is not', null)
    .$narrowType<{ encryptedGrant: string }>()
    .execute();
}
