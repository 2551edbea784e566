import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  buildJobInput,
  createJob,
  getJob,
  LOS_ANGELES_PLACE_ID,
  TORONTO_PLACE_ID,
} from '../support/jobs.ts';
import { fetchAllItems } from '../support/pagination.ts';
import { clock, context } from '../support/testServer.ts';
import { createEmployer, createWorker } from '../support/users.ts';

const BRISBANE_PLACE_ID = '2174003';

afterEach(() => vi.unstubAllEnvs());

describe('POST /jobs', () => {
  it('publishes an open job with the submitted fields', async () => {
    const employer = await createEmployer();

    const response = await employer.post('/jobs', buildJobInput({ workersNeeded: 2 })).expect(201);

    expect(response.body).toMatchObject({
      employerId: employer.id,
      employer: { displayName: 'Dana S.' },
      category: 'moving',
      title: 'Help with a move',
      date: '2027-01-15',
      startTime: '08:00',
      durationHours: 4,
      payCents: 2500,
      payType: 'hourly',
      workersNeeded: 2,
      hiredCount: 0,
      applicantCount: 0,
      status: 'open',
      cancelReason: null,
    });
  });

  it('takes the label, time zone and currency from the place', async () => {
    const { job } = await createJob({ placeId: TORONTO_PLACE_ID });

    expect(job).toMatchObject({
      placeLabel: 'Toronto, Ontario, Canada',
      timeZone: 'America/Toronto',
      currency: 'CAD',
    });
  });

  it('rounds the exact point to 2 decimals for the approximate location', async () => {
    const { job } = await createJob({ lat: 41.92561, lng: -87.71049 });

    expect(job).toMatchObject({ hasExactLocation: true, approxLat: 41.93, approxLng: -87.71 });
  });

  it("uses the place's point when no exact point is set", async () => {
    const { job } = await createJob({ placeId: LOS_ANGELES_PLACE_ID });

    expect(job).toMatchObject({ hasExactLocation: false, approxLat: 34.05, approxLng: -118.24 });
  });

  it('stores which text is unchanged from the template', async () => {
    const { job } = await createJob({ isTemplateTitle: true });

    expect(job).toMatchObject({ isTemplateTitle: true, isTemplateDescription: false });
  });

  it('accepts a user whose activeRole is worker', async () => {
    const worker = await createWorker();

    await worker.post('/jobs', buildJobInput()).expect(201);
  });

  it.each([
    { date: '2027-01-14' },
    { date: '2027-04-14' },
    { payCents: 1 },
    { payCents: 10_000_000 },
    { durationHours: 1 },
    { durationHours: 1.5 },
    { durationHours: 12 },
    { workersNeeded: 10 },
    { title: 'Paint' },
    { lat: 42.37, lng: -87.7 },
    { title: '🧹'.repeat(80) },
  ])('accepts %o', async (overrides) => {
    const employer = await createEmployer();

    await employer.post('/jobs', buildJobInput(overrides)).expect(201);
  });

  it.each([
    [{ title: '     ' }, 'title', 'too_short'],
    [{ title: 'Move' }, 'title', 'too_short'],
    [{ title: 'x'.repeat(81) }, 'title', 'too_long'],
    [{ title: 'Fucking boxes' }, 'title', 'profanity'],
    [{ description: 'Fucking boxes' }, 'description', 'profanity'],
    [{ description: 'Boxes\0' }, 'description', 'invalid'],
    [{ description: 'a'.repeat(1001) }, 'description', 'too_long'],
    [{ category: 'plumbing' }, 'category', 'invalid'],
    [{ date: '2027-02-30' }, 'date', 'invalid'],
    [{ date: '2027-01-13' }, 'date', 'date_in_past'],
    [{ date: '2027-04-15' }, 'date', 'date_too_far'],
    [{ startTime: '24:00' }, 'startTime', 'invalid'],
    [{ durationHours: 0.5 }, 'durationHours', 'too_small'],
    [{ durationHours: 13 }, 'durationHours', 'too_large'],
    [{ payCents: 0 }, 'payCents', 'too_small'],
    [{ payCents: 10_000_001 }, 'payCents', 'too_large'],
    [{ payCents: 25.5 }, 'payCents', 'invalid'],
    [{ workersNeeded: 0 }, 'workersNeeded', 'too_small'],
    [{ workersNeeded: 11 }, 'workersNeeded', 'too_large'],
    [{ placeId: '0' }, 'placeId', 'place_unknown'],
    [{ address: undefined }, 'address', 'required'],
    [{ address: 'a'.repeat(201) }, 'address', 'too_long'],
    [{ arrivalNotes: 'a'.repeat(301) }, 'arrivalNotes', 'too_long'],
    [{ lat: 41.92 }, 'lng', 'required'],
    [{ lng: -87.7 }, 'lat', 'required'],
    [{ lat: 42.38, lng: -87.7 }, 'lat', 'point_too_far'],
  ])('returns 400 for %o', async (overrides, field, code) => {
    const employer = await createEmployer();

    const response = await employer.post('/jobs', buildJobInput(overrides)).expect(400);

    expect(response.body.errors).toMatchObject({ [field]: { code } });
  });

  it('returns 429 for the 51st job of a day', async () => {
    const { employer } = await createJob();
    await context.rateLimiter.consumePoints('jobs', employer.id, 49);

    await employer.post('/jobs', buildJobInput()).expect(429);
  });
});

describe('a repeated clientId', () => {
  it('creates one job from concurrent requests', async () => {
    const employer = await createEmployer();
    const input = buildJobInput();

    await Promise.all([1, 2, 3].map(() => employer.post('/jobs', input).expect(201)));

    expect(await fetchAllItems(employer, '/me/jobs')).toHaveLength(1);
  });

  it('returns the first job even after its date has passed', async () => {
    const { employer, job } = await createJob({ clientId: 'draft-1', date: '2027-01-14' });
    clock.advanceTime({ days: 1 });

    const retry = await createJob({ employer, clientId: 'draft-1', date: '2027-01-14' });

    expect(retry.job.id).toBe(job.id);
  });

  it('creates a separate job for another employer', async () => {
    const first = await createJob({ clientId: 'draft-1' });

    const second = await createJob({ clientId: 'draft-1' });

    expect(second.job.id).not.toBe(first.job.id);
  });
});

describe('the calendar date', () => {
  it.each([
    ['America/Los_Angeles', LOS_ANGELES_PLACE_ID, '2027-01-15T20:30:00-08:00'],
    ['Australia/Brisbane', LOS_ANGELES_PLACE_ID, '2027-01-15T20:30:00-08:00'],
    ['America/Los_Angeles', BRISBANE_PLACE_ID, '2027-01-15T00:30:00+10:00'],
    ['Australia/Brisbane', BRISBANE_PLACE_ID, '2027-01-15T00:30:00+10:00'],
  ])(
    'stays as typed on a server in %s, for place %s at %s',
    async (serverTimeZone, placeId, time) => {
      vi.stubEnv('TZ', serverTimeZone);
      clock.setTime(time);

      const { employer, job } = await createJob({ placeId, date: '2027-01-15' });

      expect(await getJob(employer, job)).toMatchObject({ date: '2027-01-15', startTime: '08:00' });
    },
  );

  it.each([
    ['2027-01-14', 400],
    ['2027-04-15', 201],
  ])("judges %s by today in the job's time zone", async (date, expectedStatus) => {
    clock.setTime('2027-01-15T00:30:00+10:00');
    const employer = await createEmployer();

    await employer
      .post('/jobs', buildJobInput({ placeId: BRISBANE_PLACE_ID, date }))
      .expect(expectedStatus);
  });
});

describe('GET /jobs/{id}', () => {
  it('returns 404 for an unknown id', async () => {
    const worker = await createWorker();

    await worker.get(`/jobs/${worker.id}`).expect(404);
  });

  it('returns 400 that names a malformed id', async () => {
    const worker = await createWorker();

    const response = await worker.get('/jobs/42').expect(400);

    expect(response.body.errors).toHaveProperty('id');
  });
});
