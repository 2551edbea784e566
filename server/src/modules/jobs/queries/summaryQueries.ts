import { sql, type RawBuilder } from 'kysely';
import type { JobSummary } from '../schemas.ts';

/** A subselect of the public summary of the job in the column `jobIdRef`, as one JSON value. */
export function selectJobSummary(jobIdRef: string): RawBuilder<JobSummary> {
  return sql`(
    SELECT json_build_object(
      'id', summary_job.id,
      'category', summary_job.category,
      'title', summary_job.title,
      'isTemplateTitle', summary_job.is_template_title,
      'date', summary_job.date,
      'startTime', summary_job.start_time,
      'timeZone', summary_job.time_zone,
      'durationHours', summary_job.duration_hours,
      'payCents', summary_job.pay_cents,
      'payType', summary_job.pay_type,
      'currency', summary_job.currency
    )
    FROM jobs AS summary_job
    WHERE summary_job.id = ${sql.ref(jobIdRef)}
  )`;
}
