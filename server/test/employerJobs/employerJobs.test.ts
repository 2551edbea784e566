import { describe, expect, it } from 'vitest';
import {
  copyJob,
  createApplication,
  createDoneJob,
  createHire,
  createJob,
  JOB_EXPIRY_TIME,
  type TestJob,
} from '../support/jobs.ts';
import { fetchAllItems } from '../support/pagination.ts';
import { clock } from '../support/testServer.ts';
import { createEmployer, LOGAN_SQUARE_PLACE_ID, type TestUser } from '../support/users.ts';

function listJobs(employer: TestUser, status?: string) {
  return fetchAllItems<TestJob>(employer, '/me/jobs', { status });
}

async function getOverview(employer: TestUser) {
  const response = await employer.get('/me/jobs/overview').expect(200);
  return response.body;
}

async function createJobInEachStatus() {
  const { employer } = await createApplication();
  await createHire({ employer });
  await createDoneJob({ employer });
  const { job } = await createApplication({ employer });
  await employer.post(`/jobs/${job.id}/cancel`).expect(200);
  return employer;
}

describe('GET /me/jobs', () => {
  it.each(['open', 'filled', 'done', 'cancelled'])(
    'returns only %s jobs for that status',
    async (status) => {
      const employer = await createJobInEachStatus();

      expect(await listJobs(employer, status)).toMatchObject([{ status }]);
    },
  );

  it("omits another employer's jobs", async () => {
    await createJob();

    expect(await listJobs(await createEmployer())).toEqual([]);
  });

  it('sorts open jobs soonest first', async () => {
    const { employer } = await createJob({ date: '2027-01-20' });
    await createJob({ employer, date: '2027-01-16' });

    expect(await listJobs(employer, 'open')).toMatchObject([
      { date: '2027-01-16' },
      { date: '2027-01-20' },
    ]);
  });

  it('sorts done jobs latest first', async () => {
    const { employer } = await createDoneJob({ startTime: '06:00' });
    await createDoneJob({ employer, startTime: '07:00' });

    expect(await listJobs(employer, 'done')).toMatchObject([
      { startTime: '07:00' },
      { startTime: '06:00' },
    ]);
  });

  it.each(['open', undefined])('pages through status %s', async (status) => {
    const { employer, job } = await createJob();
    await copyJob(job, Array(24).fill({}));

    const jobs = await listJobs(employer, status);

    expect([jobs.length, new Set(jobs.map(({ id }) => id)).size]).toEqual([25, 25]);
  });

  it.each([
    ['open', 0],
    ['cancelled', 1],
  ])('for status %s returns %i past jobs before any expiry run', async (status, expectedCount) => {
    const { employer } = await createJob();
    clock.setTime(JOB_EXPIRY_TIME);

    expect(await listJobs(employer, status)).toHaveLength(expectedCount);
  });
});

describe('GET /me/jobs/overview', () => {
  it('is empty before the first job', async () => {
    await createHire();
    clock.setTime(JOB_EXPIRY_TIME);

    expect(await getOverview(await createEmployer())).toEqual({
      hasJobs: false,
      applicantCounts: { open: 0, filled: 0, done: 0, cancelled: 0 },
      jobsAwaitingDone: [],
      lastPostedJob: null,
    });
  });

  it('sums the applicant counts of each status', async () => {
    const employer = await createJobInEachStatus();
    const { job } = await createApplication({ employer });
    await createApplication({ employer, job });

    const { applicantCounts } = await getOverview(employer);

    expect(applicantCounts).toEqual({ open: 3, filled: 1, done: 1, cancelled: 1 });
  });

  it('does not count a declined applicant', async () => {
    const { employer, application } = await createApplication();

    await employer.post(`/applications/${application.id}/decline`).expect(200);

    expect(await getOverview(employer)).toMatchObject({ applicantCounts: { open: 0 } });
  });

  it('returns the address and place of the job that was posted last', async () => {
    const { employer } = await createJob({ date: '2027-01-20' });
    clock.advanceTime({ minutes: 1 });
    await createJob({ employer, address: '3100 W Logan Blvd' });

    expect(await getOverview(employer)).toMatchObject({
      hasJobs: true,
      lastPostedJob: {
        address: '3100 W Logan Blvd',
        place: { id: LOGAN_SQUARE_PLACE_ID, timeZone: 'America/Chicago' },
      },
    });
  });

  it.each([
    ['2027-01-15T11:59:00-06:00', 0],
    ['2027-01-15T12:00:00-06:00', 1],
  ])('at %s has %i jobs with a hire that await done', async (time, expectedCount) => {
    const { employer } = await createHire({ startTime: '08:00', durationHours: 4 });
    await createJob({ employer });
    await createDoneJob({ employer });
    clock.setTime(time);

    const { jobsAwaitingDone } = await getOverview(employer);

    expect(jobsAwaitingDone).toHaveLength(expectedCount);
  });
});
