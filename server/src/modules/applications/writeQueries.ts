import { sql, type Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import { buildIdFilter } from '../../db/idFilter.ts';
import type { Applications, ApplicationStatus } from '../../db/schema.ts';
import { getRatingDeadline } from '../jobs/rules/schedule.ts';
import type { ApplicationParties } from './queries.ts';
import { buildIsHireInProgress } from './statusQueries.ts';

const PARTY_COLUMNS = [
  'applications.jobId',
  'applications.workerId',
  'applications.employerId',
] as const;

const FINISHED_HIRE_COLUMNS = [
  ...PARTY_COLUMNS,
  sql<boolean>`EXISTS (
    SELECT FROM ratings WHERE job_id = applications.job_id AND rater_id = applications.worker_id
  )`.as('hasWorkerRated'),
  sql<boolean>`EXISTS (
    SELECT FROM ratings WHERE job_id = applications.job_id AND ratee_id = applications.worker_id
  )`.as('hasEmployerRated'),
] as const;

/** Either side may have rated already, if the worker was hired again after an undone hire. */
export interface FinishedHire extends ApplicationParties {
  hasWorkerRated: boolean;
  hasEmployerRated: boolean;
}

export interface WithdrawnApplication extends ApplicationParties {
  wasHired: boolean;
}

/** Inserts the application, or returns the worker's withdrawn one to applied. Returns its id. */
export async function upsertApplication(
  db: Database,
  parties: ApplicationParties,
  now: Date,
): Promise<string> {
  const { id } = await db
    .insertInto('applications')
    .values({ ...parties, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['jobId', 'workerId'])
        .doUpdateSet({ status: 'applied', isSeenByEmployer: false }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateApplication(
  db: Database,
  applicationId: string,
  changes: Updateable<Applications>,
): Promise<void> {
  await db.updateTable('applications').set(changes).where('id', '=', applicationId).execute();
}

/** Withdraws the applied and hired applications of these workers to these jobs. */
export function withdrawApplications(
  db: Database,
  jobIds: string[],
  workerIds: string[],
): Promise<WithdrawnApplication[]> {
  return (
    db
      .updateTable('applications')
      // RETURNING gives only new values, so a self-join supplies the previous status.
      .from('applications as previous')
      .set({ status: 'withdrawn', hiredAt: null, confirmedAt: null })
      .whereRef('previous.id', '=', 'applications.id')
      .where(buildIdFilter('applications.jobId', jobIds))
      .where('applications.workerId', 'in', workerIds)
      .where('applications.status', 'in', ['applied', 'hired'])
      .returning([...PARTY_COLUMNS, sql<boolean>`previous.status = 'hired'`.as('wasHired')])
      .execute()
  );
}

/** Ends the user's hires on these jobs: as a worker by withdrawing, as the employer by undoing. */
export function endHires(
  db: Database,
  jobIds: string[],
  userId: string,
): Promise<ApplicationParties[]> {
  const status = sql<ApplicationStatus>`
    CASE WHEN worker_id = ${userId} THEN 'withdrawn'::application_status ELSE 'applied' END
  `;
  return db
    .updateTable('applications')
    .set({ status, hiredAt: null, confirmedAt: null })
    .where(buildIdFilter('jobId', jobIds))
    .where('status', '=', 'hired')
    .where((eb) => eb.or({ workerId: userId, employerId: userId }))
    .returning(PARTY_COLUMNS)
    .execute();
}

export function openRatingWindow(
  db: Database,
  applicationId: string,
  now: Date,
): Promise<FinishedHire> {
  return db
    .updateTable('applications')
    .set({ ratingDeadline: getRatingDeadline(now) })
    .where('id', '=', applicationId)
    .returning(FINISHED_HIRE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function openRatingWindows(
  db: Database,
  jobIds: string[],
  scope: 'all_hires' | 'hires_in_progress',
  now: Date,
): Promise<FinishedHire[]> {
  return db
    .updateTable('applications')
    .from('jobs')
    .set({ ratingDeadline: getRatingDeadline(now) })
    .whereRef('jobs.id', '=', 'applications.jobId')
    .where(buildIdFilter('jobs.id', jobIds))
    .where('applications.status', '=', 'hired')
    .$if(scope === 'hires_in_progress', (query) => query.where(buildIsHireInProgress(now)))
    .returning(FINISHED_HIRE_COLUMNS)
    .execute();
}

export async function clearConfirmations(db: Database, jobId: string): Promise<void> {
  await db
    .updateTable('applications')
    .set({ confirmedAt: null })
    .where('jobId', '=', jobId)
    .where('confirmedAt', 'is not', null)
    .execute();
}

export async function markApplicationsSeen(db: Database, jobId: string): Promise<void> {
  await db
    .updateTable('applications')
    .set({ isSeenByEmployer: true })
    .where('jobId', '=', jobId)
    .where('isSeenByEmployer', '=', false)
    .execute();
}

export async function eraseApplicationNotes(db: Database, workerId: string): Promise<void> {
  await db
    .updateTable('applications')
    .set({ note: null })
    .where('workerId', '=', workerId)
    .execute();
}
