import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { ApplicationStatus } from '../../db/schema.ts';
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
export interface ApplicationRow extends ApplicationParties {
  id: string;
  conversationId: string;
  note: string | null;
  status: ApplicationStatus;
  displayStatus: DisplayStatus;
  /** An ISO 8601 string, because the row is read as JSON. */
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
export function buildApplicationRow(viewerId: string, now: Date): RawBuilder<ApplicationRow> {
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

/** The application must exist. */
export async function loadApplication(
  db: Database,
  viewerId: string,
  applicationId: string,
  now: Date,
): Promise<ApplicationRow> {
  const { application } = await db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .select(buildApplicationRow(viewerId, now).as('application'))
    .where('applications.id', '=', applicationId)
    .executeTakeFirstOrThrow();
  return application;
}

export function findParties(
  db: Database,
  jobIds: string[],
  statuses: ApplicationStatus[],
): Promise<ApplicationParties[]> {
  return db
    .selectFrom('applications')
    .select(['jobId', 'workerId', 'employerId'])
    .where('jobId', '=', db.fn.any(sql.val(jobIds)))
    .where('status', 'in', statuses)
    .execute();
}

export function buildHasApplied(
  jobId: string | RawBuilder<string>,
  workerIdRef: string,
): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM applications
    WHERE applications.job_id = ${jobId}
      AND applications.worker_id = ${sql.ref(workerIdRef)}
      AND applications.status <> 'withdrawn'
  )`;
}

export async function hasApplied(db: Database, jobId: string, workerId: string): Promise<boolean> {
  const worker = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', workerId)
    .where(buildHasApplied(jobId, 'users.id'))
    .executeTakeFirst();
  return worker !== undefined;
}
