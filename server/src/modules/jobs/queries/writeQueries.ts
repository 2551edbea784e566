import { sql, type Insertable } from 'kysely';
import type { Database } from '../../../db/database.ts';
import { buildIdFilter } from '../../../db/idFilter.ts';
import type { CancelReason, Jobs, JobStatus } from '../../../db/schema.ts';
import type { JobColumns } from '../rules/posting.ts';
import { buildCancelReason, buildStaffingStatus } from './statusQueries.ts';

interface UpdatedJob {
  id: string;
  employerId: string;
  status: JobStatus;
}

type FinalStatus = { status: 'done' } | { status: 'cancelled'; cancelReason: CancelReason };

/** Returns the id of the existing job if the employer has already used this clientId. */
export async function insertJob(db: Database, job: Insertable<Jobs>): Promise<string> {
  const { id } = await db
    .insertInto('jobs')
    .values(job)
    // DO NOTHING would return no row.
    .onConflict((conflict) =>
      conflict
        .columns(['employerId', 'clientId'])
        .doUpdateSet({ updatedAt: sql.ref('jobs.updatedAt') }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateJobColumns(
  db: Database,
  jobId: string,
  columns: JobColumns,
  now: Date,
): Promise<void> {
  const status = buildStaffingStatus(now, { workersNeeded: sql.val(columns.workersNeeded) });
  await db
    .updateTable('jobs')
    .set({ ...columns, status, updatedAt: now })
    .where('id', '=', jobId)
    .execute();
}

/** Stores hiredCount and the status that follows from it. The jobs must be open or filled. */
export function updateStaffing(
  db: Database,
  jobIds: string[],
  now: Date,
): Promise<(UpdatedJob & { isEmployerDeleted: boolean })[]> {
  const hiredCount = sql<number>`(
    SELECT count(*) FROM applications WHERE job_id = jobs.id AND applications.status = 'hired'
  )`;
  const status = buildStaffingStatus(now, { hiredCount });
  const isEmployerDeleted = sql<boolean>`(
    SELECT deleted_at IS NOT NULL FROM users WHERE users.id = jobs.employer_id
  )`;
  return db
    .updateTable('jobs')
    .set({ hiredCount, status, cancelReason: buildCancelReason(status), updatedAt: now })
    .where(buildIdFilter('id', jobIds))
    .returning(['id', 'employerId', 'status', isEmployerDeleted.as('isEmployerDeleted')])
    .execute();
}

export function closeJobs(
  db: Database,
  jobIds: string[],
  finalStatus: FinalStatus,
  now: Date,
): Promise<UpdatedJob[]> {
  return db
    .updateTable('jobs')
    .set({ ...finalStatus, reminderAt: null, updatedAt: now })
    .where(buildIdFilter('id', jobIds))
    .returning(['id', 'employerId', 'status'])
    .execute();
}

/** Adds one to a user's jobsCompleted for each time that `userIds` names the user. */
export async function incrementJobsCompleted(db: Database, userIds: string[]): Promise<void> {
  await sql`
    UPDATE users SET jobs_completed = jobs_completed + totals.job_count
    FROM (SELECT id, count(*) AS job_count FROM unnest(${userIds}::uuid[]) AS id GROUP BY id) AS totals
    WHERE users.id = totals.id
  `.execute(db);
}

export function clearReminders(
  db: Database,
  jobIds: string[],
): Promise<{ id: string; startsAt: Date }[]> {
  return db
    .updateTable('jobs')
    .set({ reminderAt: null })
    .where(buildIdFilter('id', jobIds))
    .returning(['id', 'startsAt'])
    .execute();
}

export async function eraseJobLocations(db: Database, employerId: string): Promise<void> {
  await db
    .updateTable('jobs')
    .set({ address: null, lat: null, lng: null, arrivalNotes: null })
    .where('employerId', '=', employerId)
    .execute();
}

/** With isTemplateTitle, the app shows the category's standard title in the reader's language. */
export async function eraseJobText(db: Database, jobId: string, now: Date): Promise<void> {
  await db
    .updateTable('jobs')
    .set({
      title: 'Removed job',
      isTemplateTitle: true,
      description: '',
      isTemplateDescription: false,
      arrivalNotes: null,
      updatedAt: now,
    })
    .where('id', '=', jobId)
    .execute();
}
