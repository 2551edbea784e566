import { sql, type ExpressionOrFactory, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../db/database.ts';
import { buildIdFilter } from '../../../db/idFilter.ts';
import { acquireTransactionLock } from '../../../db/locks.ts';
import type { DB } from '../../../db/schema.ts';
import { selectJobRecords, type JobRecord } from './recordQueries.ts';

// Every transaction takes its locks in this order, so none can deadlock with another:
//
// 1. Advisory locks on users. Posting, applying and inviting take them, and so do a block and an
//    account deletion, which therefore cannot miss a row that is being inserted.
// 2. Job rows, by id. A job's lock also guards its applications, invitations and ratings.
// 3. User rows, by id. They come last because a job's hires are known only once it is locked.
//
// A statement that waited for a lock sees the current version of the locked rows only, so other
// tables are read by a later statement.

// Requests wait while the process builds a batch's notifications, so a batch stays small.
const BATCH_SIZE = 100;

type JobFilter = ExpressionOrFactory<DB, 'jobs', SqlBool>;
type JobIdQuery = SelectQueryBuilder<DB, 'jobs', { id: string }>;

export async function acquireUserLocks(transaction: Database, userIds: string[]): Promise<void> {
  for (const userId of userIds.toSorted()) {
    await acquireTransactionLock(transaction, `user:${userId}`);
  }
}

function lockJobs(transaction: Database, filter: JobFilter, now: Date): Promise<JobRecord[]> {
  // FOR UPDATE would also wait for the foreign key checks of unrelated inserts.
  return selectJobRecords(transaction, now)
    .where(filter)
    .orderBy('jobs.id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockJob(
  transaction: Database,
  jobId: string,
  now: Date,
): Promise<JobRecord | undefined> {
  const [job] = await lockJobs(transaction, (eb) => eb('jobs.id', '=', jobId), now);
  return job;
}

export async function lockJobOfApplication(
  transaction: Database,
  applicationId: string,
): Promise<void> {
  await sql`
    SELECT FROM jobs
    WHERE id = (SELECT job_id FROM applications WHERE id = ${applicationId})
    FOR NO KEY UPDATE
  `.execute(transaction);
}

/** Locks the jobs that one of the users posted and another applied to. */
export function lockJobsBetweenUsers(
  transaction: Database,
  userIds: string[],
  now: Date,
): Promise<JobRecord[]> {
  const jobIds = transaction
    .selectFrom('applications')
    .select('jobId')
    .where('workerId', 'in', userIds)
    .where('employerId', 'in', userIds);
  return lockJobs(transaction, (eb) => eb('jobs.id', 'in', jobIds), now);
}

/** Locks the jobs that the user posted or applied to. */
export function lockJobsOfUser(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<JobRecord[]> {
  const jobIds = transaction
    .selectFrom('applications')
    .select('jobId')
    .where('workerId', '=', userId)
    .unionAll(
      transaction.selectFrom('jobs').select('id as jobId').where('employerId', '=', userId),
    );
  return lockJobs(transaction, (eb) => eb('jobs.id', 'in', jobIds), now);
}

/** Comes before an UPDATE of several users, which would lock them in an unspecified order. */
export async function lockUserRows(transaction: Database, userIds: string[]): Promise<void> {
  await sql`
    SELECT FROM users WHERE ${buildIdFilter('id', userIds)} ORDER BY id FOR NO KEY UPDATE
  `.execute(transaction);
}

/**
 * Calls `processBatch` in one short transaction after another until no job is due, so it must make
 * its jobs stop being due. A job that is locked elsewhere waits for the next run. A filter on an
 * indexed range must also sort by that index, or the LIMIT makes PostgreSQL scan the whole table.
 */
export async function processJobsInBatches(
  db: Database,
  filterDueJobs: (query: JobIdQuery) => JobIdQuery,
  processBatch: (transaction: Database, jobIds: string[]) => Promise<void>,
): Promise<void> {
  let jobCount: number;
  do {
    jobCount = await db.transaction().execute(async (transaction) => {
      const jobs = await transaction
        .selectFrom('jobs')
        .select('jobs.id')
        .$call(filterDueJobs)
        .limit(BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      const jobIds = jobs.map((job) => job.id);
      if (jobIds.length > 0) await processBatch(transaction, jobIds);
      return jobIds.length;
    });
  } while (jobCount === BATCH_SIZE);
}
