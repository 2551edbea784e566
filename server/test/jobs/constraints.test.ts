import { expect, it } from 'vitest';
import { createDoneJob } from '../support/jobs.ts';
import { server } from '../support/testServer.ts';

function buildRowCopy(table: string) {
  return `INSERT INTO ${table}
    SELECT (json_populate_record(${table}, json_build_object('id', gen_random_uuid()))).* FROM ${table}`;
}

it.each([
  ['hired_count_in_range', 'UPDATE jobs SET hired_count = 2'],
  ['open_job_has_free_slot', "UPDATE jobs SET status = 'open'"],
  ['filled_or_done_job_has_hire', 'UPDATE jobs SET hired_count = 0'],
  ['cancelled_job_has_reason', "UPDATE jobs SET status = 'cancelled'"],
  ['exact_point_is_complete', 'UPDATE jobs SET lat = 41.9'],
  ['approximate_point_is_rounded', 'UPDATE jobs SET approx_lat = 41.925'],
  ['jobs_pay_cents_check', 'UPDATE jobs SET pay_cents = 0'],
  ['jobs_title_check', "UPDATE jobs SET title = 'Move'"],
  ['jobs_employer_id_client_id_key', buildRowCopy('jobs')],
  ['worker_is_not_employer', 'UPDATE applications SET worker_id = employer_id'],
  [
    'applications_job_id_employer_id_fkey',
    'UPDATE applications SET employer_id = gen_random_uuid()',
  ],
  ['hire_has_time', 'UPDATE applications SET hired_at = NULL'],
  [
    'only_hire_is_confirmed',
    "UPDATE applications SET status = 'applied', hired_at = NULL, confirmed_at = created_at",
  ],
  ['applications_job_id_worker_id_key', buildRowCopy('applications')],
  ['ratings_stars_check', 'UPDATE ratings SET stars = 6'],
  ['ratings_check', 'UPDATE ratings SET ratee_id = rater_id'],
  ['ratings_job_id_rater_id_ratee_id_key', buildRowCopy('ratings')],
])('enforces %s', async (constraint, statement) => {
  const { employer, job, worker } = await createDoneJob();
  await worker.post(`/jobs/${job.id}/ratings`, { rateeId: employer.id, stars: 5 }).expect(201);

  await expect(server.pool.query(statement)).rejects.toMatchObject({ constraint });
});
