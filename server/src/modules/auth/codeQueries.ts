import type { Database } from '../../db/database.ts';

interface StoredCode {
  emailHash: string;
  codeHash: string;
  expiresAt: Date;
}

/** Replaces the email's earlier code, if any. */
export async function upsertCode(db: Database, code: StoredCode): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) =>
      conflict.column('emailHash').doUpdateSet({ ...code, attemptCount: 0 }),
    )
    .execute();
}

/** Returns the count including this attempt, or undefined if the email has no unexpired code. */
export async function incrementAttemptCount(
  db: Database,
  emailHash: string,
  now: Date,
): Promise<number | undefined> {
  const code = await db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', now)
    .returning('attemptCount')
    .executeTakeFirst();
  return code?.attemptCount;
}

/** Returns true to exactly one of any concurrent callers that have the matching `codeHash`. */
export async function deleteMatchingCode(
  db: Database,
  emailHash: string,
  codeHash: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteExpiredCodes(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
