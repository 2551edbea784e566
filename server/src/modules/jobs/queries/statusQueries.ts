import { sql, type Expression, type RawBuilder } from 'kysely';
import type { CancelReason, JobStatus } from '../../../db/schema.ts';

// These expressions read the `jobs` table of the enclosing statement.

interface Staffing {
  hiredCount?: Expression<number>;
  workersNeeded?: Expression<number>;
}

/**
 * The status of a job that nobody has cancelled or marked done. An UPDATE passes the values that
 * it is about to store, because its expressions read the old row.
 */
export function buildStaffingStatus(
  now: Date,
  {
    hiredCount = sql.ref('jobs.hiredCount'),
    workersNeeded = sql.ref('jobs.workersNeeded'),
  }: Staffing = {},
): RawBuilder<JobStatus> {
  return sql`(CASE
    WHEN ${hiredCount} < ${workersNeeded} AND jobs.expires_at > ${now} THEN 'open'::job_status
    WHEN ${hiredCount} > 0 THEN 'filled'
    ELSE 'cancelled'
  END)`;
}

/** The status at `now`, whether or not the expiry task has stored it yet. */
export function buildCurrentStatus(now: Date): RawBuilder<JobStatus> {
  return sql`(CASE jobs.status WHEN 'open' THEN ${buildStaffingStatus(now)} ELSE jobs.status END)`;
}

export function buildCancelReason(status: Expression<JobStatus>): RawBuilder<CancelReason | null> {
  return sql`(CASE WHEN ${status} = 'cancelled' THEN coalesce(jobs.cancel_reason, 'expired') END)`;
}

/** True while the applications that remain are hidden from the employer. */
export function buildIsPositionFilled(now: Date): RawBuilder<boolean> {
  return sql`${buildCurrentStatus(now)} IN ('filled', 'done')`;
}

/** Hired workers, and the job's `waitingCount` applicants while the employer can see them. */
export function buildApplicantCount(
  waitingCount: Expression<number>,
  now: Date,
): RawBuilder<number> {
  return sql`(
    jobs.hired_count + CASE WHEN ${buildIsPositionFilled(now)} THEN 0 ELSE ${waitingCount} END
  )`;
}

export function buildEndTime(jobTable: string): RawBuilder<Date> {
  const job = sql.table(jobTable);
  return sql`(${job}.starts_at + ${job}.duration_hours * interval '1 hour')`;
}
