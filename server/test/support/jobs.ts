import { randomUUID } from 'node:crypto';
import type { Updateable } from 'kysely';
import type { z } from 'zod';
import type { Jobs, NotificationKind } from '../../src/db/schema.ts';
import type { applicantSchema, applicationSchema } from '../../src/modules/applications/schemas.ts';
import { addCalendarDays, getLocalDate } from '../../src/modules/jobs/rules/schedule.ts';
import type { jobInputSchema, jobSchema } from '../../src/modules/jobs/schemas.ts';
import { fetchAllItems } from './pagination.ts';
import { clock, db } from './testServer.ts';
import { createEmployer, createWorker, LOGAN_SQUARE_PLACE_ID, type TestUser } from './users.ts';

// Instants of the default job, which starts at 08:00 on Friday 2027-01-15 in Chicago.
export const JOB_START_TIME = '2027-01-15T14:00:00.000Z';
export const HIRE_IN_PROGRESS_TIME = '2027-01-15T14:15:00.000Z';
export const JOB_EXPIRY_TIME = '2027-01-16T06:00:00.000Z';

export const CHICAGO_CENTRE = { lat: 41.88, lng: -87.63 };
export const LOS_ANGELES_PLACE_ID = '5368361';
export const TORONTO_PLACE_ID = '6167865';

export type TestJob = z.output<typeof jobSchema>;
export type TestApplication = z.output<typeof applicationSchema>;

type JobOverrides = Partial<z.input<typeof jobInputSchema>>;

/** Fields of the job to create, and any user or job to use instead of a new one. */
interface Options extends JobOverrides {
  employer?: TestUser;
  worker?: TestUser;
  job?: TestJob;
}

function getToday() {
  return getLocalDate(clock.now(), 'America/Chicago');
}

export function buildJobInput(overrides: object = {}) {
  return {
    clientId: randomUUID(),
    category: 'moving',
    title: 'Help with a move',
    description: 'Carry boxes and furniture.',
    date: addCalendarDays(getToday(), 1),
    startTime: '08:00',
    durationHours: 4,
    payCents: 2500,
    payType: 'hourly',
    workersNeeded: 1,
    placeId: LOGAN_SQUARE_PLACE_ID,
    address: '2418 N Spaulding Ave',
    ...overrides,
  };
}

export async function createJob({ employer, job, ...overrides }: Omit<Options, 'worker'> = {}) {
  employer ??= await createEmployer();
  job ??= (await employer.post('/jobs', buildJobInput(overrides)).expect(201)).body as TestJob;
  return { employer, job };
}

export async function createApplication({ worker, ...options }: Options = {}) {
  const { employer, job } = await createJob(options);
  worker ??= await createWorker();
  const response = await worker.post(`/jobs/${job.id}/applications`).expect(201);
  return { employer, job, worker, application: response.body as TestApplication };
}

export async function createHire(options: Options = {}) {
  const { employer, job, worker, application } = await createApplication(options);
  const response = await employer.post(`/applications/${application.id}/hire`).expect(200);
  return { employer, job, worker, application: response.body as TestApplication };
}

/** The job is dated today, so the clock does not move. */
export async function createDoneJob(options: Options = {}) {
  const hire = await createHire({ date: getToday(), ...options });
  const response = await hire.employer.post(`/jobs/${hire.job.id}/done`).expect(200);
  return { ...hire, job: response.body as TestJob };
}

export async function getJob(viewer: TestUser, job: TestJob) {
  const response = await viewer.get(`/jobs/${job.id}`).expect(200);
  return response.body as TestJob;
}

export function searchJobs(viewer: TestUser, query: object = {}) {
  return fetchAllItems<TestJob>(viewer, '/jobs', { ...CHICAGO_CENTRE, ...query });
}

export function listApplicants(employer: TestUser, job: TestJob) {
  return fetchAllItems<z.output<typeof applicantSchema>>(employer, `/jobs/${job.id}/applications`);
}

export async function countNotifications(user: TestUser, kind: NotificationKind) {
  const notifications = await fetchAllItems<{ kind: string }>(user, '/notifications');
  return notifications.filter((notification) => notification.kind === kind).length;
}

/** Inserts one copy of the job's row for each item of `overrides`, past the rate limit. */
export async function copyJob(job: TestJob, overrides: Updateable<Jobs>[]) {
  const row = await db
    .selectFrom('jobs')
    .selectAll()
    .where('id', '=', job.id)
    .executeTakeFirstOrThrow();
  const copies = overrides.map((columns) => ({
    ...row,
    id: randomUUID(),
    clientId: randomUUID(),
    ...columns,
  }));
  return db.insertInto('jobs').values(copies).returningAll().execute();
}
