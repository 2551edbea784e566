import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { sendJobAlerts } from '../../src/modules/notifications/alertTasks.ts';
import { createJob } from '../support/jobs.ts';
import {
  createNotification,
  createSubscriber,
  getNotifications,
} from '../support/notifications.ts';
import { clock, context, db, runDueTasks } from '../support/testServer.ts';
import { createEmployer, createWorker, type TestUser } from '../support/users.ts';

async function deliverAlerts(user: TestUser) {
  await runDueTasks();
  return (await getNotifications(user)).filter(({ kind }) => kind === 'job_alert');
}

async function createJobs(count: number) {
  const employer = await createEmployer();
  const postings = await Promise.all(Array.from({ length: count }, () => createJob({ employer })));
  return postings.map(({ job }) => job);
}

describe('matching', () => {
  it.each([
    [1, { radiusKm: 10 }],
    [0, { radiusKm: 5 }],
    [1, { categories: ['painting', 'moving'] }],
    [0, { categories: ['painting'] }],
  ])('creates %i alerts of a moving job 9 km away for %j', async (expectedCount, jobAlert) => {
    const subscriber = await createSubscriber(jobAlert);

    await createJob({ category: 'moving' });

    expect(await deliverAlerts(subscriber)).toHaveLength(expectedCount);
  });

  it('measures to the approximate point', async () => {
    const subscriber = await createSubscriber({ radiusKm: 10 });

    // The exact point is 9.6 km away, and the rounded one just over 10.
    await createJob({ lat: 41.936, lng: -87.66 });

    expect(await deliverAlerts(subscriber)).toEqual([]);
  });

  it('does not run within the request that publishes the job', async () => {
    const subscriber = await createSubscriber();

    await createJob();

    expect(await getNotifications(subscriber)).toEqual([]);
  });

  it('skips a worker who has not subscribed', async () => {
    const worker = await createWorker();

    await createJob();

    expect(await deliverAlerts(worker)).toEqual([]);
  });

  it("skips the subscriber's own job", async () => {
    const subscriber = await createSubscriber();

    await createJob({ employer: subscriber });

    expect(await deliverAlerts(subscriber)).toEqual([]);
  });

  it.each([
    ['subscriber', 'employer'],
    ['employer', 'subscriber'],
  ] as const)('skips a job when the %s has blocked the %s', async (blocker, blocked) => {
    const users = { subscriber: await createSubscriber(), employer: await createEmployer() };
    await users[blocker].put(`/me/blocks/${users[blocked].id}`).expect(204);

    await createJob({ employer: users.employer });

    expect(await deliverAlerts(users.subscriber)).toEqual([]);
  });

  it('skips a job that has been cancelled', async () => {
    const subscriber = await createSubscriber();
    const { employer, job } = await createJob();

    await employer.post(`/jobs/${job.id}/cancel`).expect(200);

    expect(await deliverAlerts(subscriber)).toEqual([]);
  });

  it('skips a subscriber who was invited to the job', async () => {
    const subscriber = await createSubscriber();

    await createJob({ invitedWorkerIds: [subscriber.id] });

    expect(await deliverAlerts(subscriber)).toEqual([]);
  });

  it('creates one alert when the task runs twice', async () => {
    const subscriber = await createSubscriber();
    const { job } = await createJob();

    await sendJobAlerts(context, { jobId: job.id });

    expect(await deliverAlerts(subscriber)).toHaveLength(1);
  });

  it('alerts more subscribers than one batch holds', async () => {
    const subscriber = await createSubscriber();
    const copiedColumns = sql`display_name, home_place_id, home_lat, home_lng, roles, active_role,
      alert_radius_km, terms_accepted_at, created_at`;
    await sql`
      WITH account AS (
        INSERT INTO accounts (created_at) SELECT ${clock.now()} FROM generate_series(1, 1000)
        RETURNING id
      )
      INSERT INTO users (auth_id, ${copiedColumns})
      SELECT account.id, ${copiedColumns} FROM account, users WHERE users.id = ${subscriber.id}
    `.execute(db);
    const { job } = await createJob();

    await sendJobAlerts(context, { jobId: job.id });

    expect(await db.selectFrom('notifications').select('id').execute()).toHaveLength(1001);
  });
});

describe('daily limit', () => {
  it('does not count other kinds of notification', async () => {
    const subscriber = await createSubscriber();
    for (const job of await createJobs(5)) {
      await createNotification(subscriber, 'invitation_received', job);
    }

    await createJob();

    expect(await deliverAlerts(subscriber)).toHaveLength(1);
  });

  it('creates 5 alerts for 8 jobs that are matched at once', async () => {
    const subscriber = await createSubscriber();
    const jobs = await createJobs(8);

    await Promise.all(jobs.map((job) => sendJobAlerts(context, { jobId: job.id })));

    expect(await deliverAlerts(subscriber)).toHaveLength(5);
  });

  it.each([
    [5, 23],
    [6, 24],
  ])('has %i alerts when a sixth job follows after %i hours', async (expectedCount, hours) => {
    const subscriber = await createSubscriber();
    await createJobs(5);
    await runDueTasks();
    clock.advanceTime({ hours });

    await createJob();

    expect(await deliverAlerts(subscriber)).toHaveLength(expectedCount);
  });
});
