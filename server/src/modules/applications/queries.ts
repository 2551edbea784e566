import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { buildIdFilter } from '../../db/idFilter.ts';
import type { ApplicationStatus } from '../../db/schema.ts';
import { selectJobRecords, type JobRecord } from '../jobs/queries/recordQueries.ts';
import { buildCanInteract } from '../moderation/interactionQueries.ts';
import type { DisplayStatus } from './schemas.ts';
import {
  buildCounterpartId,
  buildDisplayStatus,
  buildIsHireInProgress,
  buildIsRatingPending,
  buildIsRatingWindowOpen,
} from './statusQueries.ts';

export interface ApplicationParties {
  jobId: string;
  workerId: string;
  employerId: string;
}

/** An application as one of its parties sees it. Respond with buildApplication. */
export interface ApplicationView extends ApplicationParties {
  id: string;
  conversationId: string;
  note: string | null;
  status: ApplicationStatus;
  displayStatus: DisplayStatus;
  /** An ISO 8601 string, because the view is read as JSON. */
  createdAt: string;
  isConfirmed: boolean;
  isInProgress: boolean;
  isRatingWindowOpen: boolean;
  isRatingPending: boolean;
  canInteract: boolean;
  counterpartPhone: string | null;
}

const PARTIES_CAN_INTERACT = buildCanInteract(
  sql.ref('applications.workerId'),
  sql.ref('applications.employerId'),
);

/** One JSON value, from the `applications` and `jobs` tables of the enclosing statement. */
export function buildApplicationView(viewerId: string, now: Date): RawBuilder<ApplicationView> {
  return sql`json_build_object(
    'id', applications.id,
    'jobId', applications.job_id,
    'workerId', applications.worker_id,
    'employerId', applications.employer_id,
    'conversationId', (
      SELECT id FROM conversations
      WHERE job_id = applications.job_id AND worker_id = applications.worker_id
    ),
    'note', applications.note,
    'status', applications.status,
    'displayStatus', ${buildDisplayStatus(now)},
    'createdAt', applications.created_at,
    'isConfirmed', applications.confirmed_at IS NOT NULL,
    'isInProgress', ${buildIsHireInProgress(now)},
    'isRatingWindowOpen', ${buildIsRatingWindowOpen(now)},
    'isRatingPending', ${buildIsRatingPending(viewerId, now)},
    'canInteract', ${PARTIES_CAN_INTERACT},
    'counterpartPhone', (SELECT phone FROM users WHERE id = ${buildCounterpartId(viewerId)})
  )`;
}

export function findJobWithApplication(
  db: Database,
  viewerId: string,
  applicationId: string,
  now: Date,
): Promise<(JobRecord & { application: ApplicationView }) | undefined> {
  return selectJobRecords(db, now)
    .innerJoin('applications', 'applications.jobId', 'jobs.id')
    .select(buildApplicationView(viewerId, now).as('application'))
    .where('applications.id', '=', applicationId)
    .executeTakeFirst();
}

export function findParties(
  db: Database,
  jobIds: string[],
  statuses: ApplicationStatus[],
): Promise<ApplicationParties[]> {
  return db
    .selectFrom('applications')
    .select(['jobId', 'workerId', 'employerId'])
    .where(buildIdFilter('jobId', jobIds))
    .where('status', 'in', statuses)
    .execute();
}

/** A string is an id; pass a column as `sql.ref('users.id')`. */
export function buildHasApplied(
  jobId: string | Expression<string>,
  workerId: string | Expression<string>,
): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM applications
    WHERE applications.job_id = ${jobId}
      AND applications.worker_id = ${workerId}
      AND applications.status <> 'withdrawn'
  )`;
}

export async function hasApplied(db: Database, jobId: string, workerId: string): Promise<boolean> {
  const row = await db
    .selectNoFrom(buildHasApplied(jobId, workerId).as('hasApplied'))
    .executeTakeFirstOrThrow();
  return row.hasApplied;
}
