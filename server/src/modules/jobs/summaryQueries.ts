import { sql, type RawBuilder } from 'kysely';
import { jobSummarySchema, type JobSummary } from './schemas.ts';

const SUMMARY_COLUMNS = sql.join(jobSummarySchema.keyof().options.map((name) => sql.ref(name)));

/** A subselect of the public summary of the job in the column `jobIdRef`, as one JSON value. */
export function selectJobSummary(jobIdRef: string): RawBuilder<JobSummary> {
  return sql`(
    SELECT to_json(summary)
    FROM (
      SELECT ${SUMMARY_COLUMNS} FROM jobs AS summary_job WHERE summary_job.id = ${sql.ref(jobIdRef)}
    ) AS summary
  )`;
}
