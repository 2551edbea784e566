import { subMinutes } from 'date-fns/subMinutes';
import { sql, type RawBuilder } from 'kysely';
import { buildCurrentStatus, buildIsPositionFilled } from '../jobs/queries/statusQueries.ts';
import { SUSPENDED_USER_IDS } from '../moderation/interactionQueries.ts';
import type { ApplicationGroup, DisplayStatus } from './schemas.ts';

// The build functions read the `applications` and `jobs` tables of the enclosing statement.

const GRACE_PERIOD_MINUTES = 15;

export function buildDisplayStatus(now: Date): RawBuilder<DisplayStatus> {
  return sql`(CASE
    WHEN applications.status = 'hired' AND jobs.status = 'done' THEN 'done'
    WHEN applications.status = 'hired' AND jobs.status <> 'cancelled' THEN 'hired'
    WHEN applications.rating_deadline IS NOT NULL THEN 'ended_early'
    WHEN applications.status IN ('declined', 'withdrawn') THEN applications.status::text
    WHEN jobs.cancel_reason <> 'expired' THEN 'cancelled'
    WHEN ${buildIsPositionFilled(now)} THEN 'position_filled'
    WHEN jobs.expires_at <= ${now} THEN 'expired'
    ELSE 'applied'
  END)`;
}

/** A subselect of the display status of the application with these job and worker columns. */
export function selectDisplayStatus(
  jobIdRef: string,
  workerIdRef: string,
  now: Date,
): RawBuilder<DisplayStatus> {
  return sql`(
    SELECT ${buildDisplayStatus(now)}
    FROM applications JOIN jobs ON jobs.id = applications.job_id
    WHERE applications.job_id = ${sql.ref(jobIdRef)}
      AND applications.worker_id = ${sql.ref(workerIdRef)}
  )`;
}

export function buildApplicationGroup(now: Date): RawBuilder<ApplicationGroup> {
  const canReopen = sql`jobs.status = 'filled' AND jobs.expires_at > ${now}`;
  return sql`(CASE ${buildDisplayStatus(now)}
    WHEN 'hired' THEN 'hired'
    WHEN 'applied' THEN 'waiting'
    WHEN 'position_filled' THEN CASE WHEN ${canReopen} THEN 'waiting' ELSE 'closed' END
    WHEN 'done' THEN 'done'
    ELSE 'closed'
  END)`;
}

/** A suspended worker's application is hidden from the employer until the worker is restored. */
export const AWAITS_DECISION = sql<boolean>`(
  applications.status = 'applied' AND applications.worker_id NOT IN ${SUSPENDED_USER_IDS}
)`;

export function buildIsNewApplication(now: Date): RawBuilder<boolean> {
  return sql`(
    ${AWAITS_DECISION}
    AND NOT applications.is_seen_by_employer
    AND ${buildCurrentStatus(now)} = 'open'
  )`;
}

export function buildIsHireInProgress(now: Date): RawBuilder<boolean> {
  return sql`(
    applications.status = 'hired'
    AND greatest(jobs.starts_at, applications.hired_at) <= ${subMinutes(now, GRACE_PERIOD_MINUTES)}
  )`;
}

/** The id of the application's other party. */
export function buildCounterpartId(viewerId: string): RawBuilder<string> {
  return sql`(CASE
    WHEN applications.worker_id = ${viewerId} THEN applications.employer_id
    ELSE applications.worker_id
  END)`;
}

export function buildIsRatingWindowOpen(now: Date): RawBuilder<boolean> {
  return sql`(applications.rating_deadline IS NOT NULL AND applications.rating_deadline > ${now})`;
}

/** True if the viewer is a party to the application and can still rate the other party. */
export function buildIsRatingPending(viewerId: string, now: Date): RawBuilder<boolean> {
  return sql`(
    (applications.worker_id = ${viewerId} OR applications.employer_id = ${viewerId})
    AND ${buildIsRatingWindowOpen(now)}
    AND NOT EXISTS (
      SELECT FROM ratings
      WHERE ratings.job_id = applications.job_id
        AND ratings.rater_id = ${viewerId}
        AND ratings.ratee_id IN (applications.worker_id, applications.employer_id)
    )
  )`;
}
