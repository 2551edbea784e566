import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { markJobDone } from '../../src/modules/jobs/service.ts';
import { completeOverdueJobs, expireJobs } from '../../src/modules/jobs/tasks.ts';
import { publishUnansweredRatings } from '../../src/modules/ratings/service.ts';
import { buildJobInput, createApplication, createDoneJob, createHire } from '../support/jobs.ts';
import { WAIT_OPTIONS } from '../support/socket.ts';
import { clock, context, db, server } from '../support/testServer.ts';
import { createWorker, type TestUser } from '../support/users.ts';

const USER_COUNT = 4;
const REQUEST_COUNT = 120;
const CLIENT_COUNT = 10;

type Target = Awaited<ReturnType<typeof createApplication>>;

const OPERATIONS = {
  post: ({ employer }: Target) => employer.post('/jobs', buildJobInput()),
  apply: ({ job }: Target, user: TestUser) => user.post(`/jobs/${job.id}/applications`),
  hire: ({ employer, application }: Target) =>
    employer.post(`/applications/${application.id}/hire`),
  undoHire: ({ employer, application }: Target) =>
    employer.post(`/applications/${application.id}/undo-hire`),
  withdraw: ({ worker, application }: Target) =>
    worker.post(`/applications/${application.id}/withdraw`),
  addSlot: ({ employer, job }: Target) =>
    employer.patch(`/jobs/${job.id}`, { workersNeeded: 2, payCents: 3000 }),
  removeSlot: ({ employer, job }: Target) =>
    employer.patch(`/jobs/${job.id}`, { workersNeeded: 1 }),
  rateWorker: ({ employer, job, worker }: Target) =>
    employer.post(`/jobs/${job.id}/ratings`, { rateeId: worker.id, stars: 5 }),
  rateEmployer: ({ employer, job, worker }: Target) =>
    worker.post(`/jobs/${job.id}/ratings`, {
      rateeId: employer.id,
      stars: 3,
      wasPaidAsAgreed: true,
    }),
  markDone: ({ employer, job }: Target) => employer.post(`/jobs/${job.id}/done`),
  cancel: ({ employer, job }: Target) => employer.post(`/jobs/${job.id}/cancel`),
  block: ({ worker }: Target, user: TestUser) => user.put(`/me/blocks/${worker.id}`),
  deleteAccount: ({ worker }: Target) => worker.delete('/me'),
};

type OperationName = keyof typeof OPERATIONS;

// Irreversible operations are rare, or little would be left for the later requests to change.
const DEFAULT_WEIGHT = 10;
const WEIGHTS: Partial<Record<OperationName, number>> = { cancel: 3, block: 3, deleteAccount: 2 };

/** Each query selects the rows that violate its invariant. */
const VIOLATION_QUERIES = {
  'hiredCount equals the hires': `
    SELECT FROM jobs
    WHERE hired_count <> (SELECT count(*) FROM applications WHERE job_id = jobs.id AND status = 'hired')`,
  'jobsCompleted equals the done jobs': `
    SELECT FROM users WHERE jobs_completed <> (
      SELECT count(DISTINCT job_id) FROM applications JOIN jobs ON jobs.id = job_id
      WHERE jobs.status = 'done' AND applications.status = 'hired'
        AND users.id IN (worker_id, jobs.employer_id)
    )`,
  'the rating counters equal the ratings': `
    SELECT FROM users WHERE (rating_count, rating_sum) <> (
      SELECT count(*), coalesce(sum(stars), 0) FROM ratings WHERE ratee_id = users.id
    )`,
  'the pay tally equals the published answers': `
    SELECT FROM users WHERE (pay_answer_count, paid_as_agreed_count) <> (
      SELECT count(was_paid_as_agreed), count(*) FILTER (WHERE was_paid_as_agreed)
      FROM ratings WHERE ratee_id = users.id AND published_at IS NOT NULL
    )`,
  'a rating that was answered is published': `
    SELECT FROM ratings JOIN ratings AS reply USING (job_id)
    WHERE (reply.rater_id, reply.ratee_id) = (ratings.ratee_id, ratings.rater_id)
      AND ratings.published_at IS NULL`,
  'a deleted user has no active job and no address': `
    SELECT FROM jobs JOIN users ON users.id = employer_id
    WHERE deleted_at IS NOT NULL AND (status IN ('open', 'filled') OR address IS NOT NULL)`,
  'a deleted or blocked worker has no active application': `
    SELECT FROM applications JOIN jobs ON jobs.id = job_id JOIN users ON users.id = worker_id
    WHERE applications.status IN ('applied', 'hired') AND jobs.status IN ('open', 'filled')
      AND (deleted_at IS NOT NULL OR EXISTS (
        SELECT FROM blocks WHERE ARRAY[blocker_id, blocked_id] @> ARRAY[worker_id, jobs.employer_id]
      ))`,
};

async function listViolatedInvariants() {
  const invariants: string[] = [];
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rowCount } = await server.pool.query(query);
    if (rowCount) invariants.push(invariant);
  }
  return invariants;
}

/** The jobs start later today, so they can be edited, withdrawn from and marked done. */
async function createTargets(employer: TestUser, users: TestUser[]) {
  const [worker, otherWorker, thirdWorker] = users.filter((user) => user !== employer);
  const terms = { employer, date: '2027-01-14', startTime: '20:00' };
  const hire = await createHire({ ...terms, worker, workersNeeded: 2 });
  const applicant = await createApplication({ ...terms, worker: otherWorker });
  return [
    hire,
    await createApplication({ ...hire, worker: otherWorker }),
    applicant,
    await createApplication({ ...applicant, worker: thirdWorker }),
    await createDoneJob({ ...terms, worker: thirdWorker }),
  ];
}

/** Every user is both an employer and the others' worker, so locks are requested in both orders. */
async function sendRandomRequests(seed: number) {
  const users = await Promise.all(Array.from({ length: USER_COUNT }, () => createWorker()));
  const targets = await Promise.all(users.map((employer) => createTargets(employer, users)));
  const names = (Object.keys(OPERATIONS) as OperationName[]).map((name) => ({
    arbitrary: fc.constant(name),
    weight: WEIGHTS[name] ?? DEFAULT_WEIGHT,
  }));
  const requestArbitrary = fc.tuple(
    fc.oneof(...names),
    fc.constantFrom(...targets.flat()),
    fc.constantFrom(...users),
  );
  // The clients share one iterator, so each request is sent once.
  const requests = fc
    .sample(requestArbitrary, { seed, numRuns: REQUEST_COUNT, unbiased: true })
    .values();

  const results: { name: OperationName; status: number }[] = [];
  async function runClient() {
    for (const [name, target, user] of requests) {
      const { status } = await OPERATIONS[name](target, user);
      results.push({ name, status });
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  return results;
}

it.each([1, 2, 3, 4, 5])(
  'keeps every invariant, with no 5xx, under random concurrent requests of seed %i',
  async (seed) => {
    const results = await sendRandomRequests(seed);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await listViolatedInvariants()).toEqual([]);
  },
);

it('keeps every invariant when the scheduled tasks then run twice at once', async () => {
  await sendRandomRequests(6);
  clock.advanceTime({ days: 15 });
  const tasks = [expireJobs, completeOverdueJobs, publishUnansweredRatings];

  await Promise.all([...tasks, ...tasks].map((runTask) => runTask(context)));

  expect(await listViolatedInvariants()).toEqual([]);
});

async function isWaitingForRowLock() {
  const { rowCount } = await server.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
  );
  return rowCount === 1;
}

function listUnlockedUsers() {
  return db.selectFrom('users').select('id').forNoKeyUpdate().skipLocked().execute();
}

it('holds every other user of a done job while it waits for the one with the highest id', async () => {
  const { employer, job } = await createHire({ date: '2027-01-14', workersNeeded: 5 });
  await Promise.all(Array.from({ length: 4 }, () => createHire({ employer, job })));

  const { completion, unlockedUsers } = await db.transaction().execute(async (transaction) => {
    await sql`SELECT FROM users ORDER BY id DESC LIMIT 1 FOR NO KEY UPDATE`.execute(transaction);
    const completion = markJobDone(context, employer.id, job.id);
    await vi.waitUntil(isWaitingForRowLock, WAIT_OPTIONS);
    return { completion, unlockedUsers: await listUnlockedUsers() };
  });
  await completion;

  expect(unlockedUsers).toEqual([]);
});
