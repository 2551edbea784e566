import { describe, expect, it } from 'vitest';
import { computeDistanceKm } from '../../src/db/geo.ts';
import {
  CHICAGO_CENTRE,
  copyJob,
  createApplication,
  createDoneJob,
  createHire,
  createJob,
  LOS_ANGELES_PLACE_ID,
  searchJobs,
} from '../support/jobs.ts';
import { clock, db } from '../support/testServer.ts';
import { createWorker } from '../support/users.ts';

const LOS_ANGELES_CENTRE = { lat: 34.1, lng: -118.3 };
const APIA = { placeId: '4035413', lat: -13.83, lng: -171.77 };
const PAGO_PAGO = { placeId: '5881576', lat: -14.28, lng: -170.7 };

async function createJobsAtOnePin() {
  const placeId = LOS_ANGELES_PLACE_ID;
  const later = await createJob({ placeId, lat: 34.0522, lng: -118.2437, date: '2027-01-16' });
  const sooner = await createJob({
    placeId,
    lat: 34.0478,
    lng: -118.2361,
    category: 'painting',
    payCents: 3000,
  });
  return [sooner.job, later.job];
}

describe('GET /jobs', () => {
  it('returns an empty page where there are no jobs', async () => {
    const worker = await createWorker();

    await worker.get('/jobs', CHICAGO_CENTRE).expect(200, { items: [], nextCursor: null });
  });

  it('sorts by date and then distance', async () => {
    await createJob({ title: 'Later, near', date: '2027-01-16', ...CHICAGO_CENTRE });
    await createJob({ title: 'Sooner, far', lat: 42, lng: -87.7 });
    await createJob({ title: 'Sooner, near', lat: 41.9, lng: -87.65 });

    const jobs = await searchJobs(await createWorker());

    expect(jobs.map((job) => job.title)).toEqual(['Sooner, near', 'Sooner, far', 'Later, near']);
  });

  it.each([
    [5, 1],
    [10, 2],
    [25, 3],
    [undefined, 3],
    [50, 4],
  ])(
    'with radiusKm %s returns %i of the jobs at 4, 9, 24, 49 and 51 km',
    async (radiusKm, expectedCount) => {
      for (const lat of [41.92, 41.96, 42.1, 42.32, 42.34]) await createJob({ lat, lng: -87.63 });

      expect(await searchJobs(await createWorker(), { radiusKm })).toHaveLength(expectedCount);
    },
  );

  it('tests the radius against the approximate point', async () => {
    // The exact point is 9.6 km from the centre, and the rounded one 10.01 km.
    await createJob({ lat: 41.966, lng: -87.63 });

    expect(await searchJobs(await createWorker(), { radiusKm: 10 })).toEqual([]);
  });

  it.each([
    [{ category: 'cleaning' }, ['cleaning']],
    [{ category: ['moving', 'painting'] }, ['moving', 'painting']],
    [{ dateFrom: '2027-01-16' }, ['cleaning', 'painting']],
    [{ dateTo: '2027-01-16' }, ['moving', 'cleaning']],
    [{ dateFrom: '2027-01-17', dateTo: '2027-01-15' }, []],
    [{ dateFrom: '0001-01-01', dateTo: '9999-12-31' }, ['moving', 'cleaning', 'painting']],
  ])('filters by %o', async (filters, expectedCategories) => {
    await createJob({ category: 'moving', date: '2027-01-15' });
    await createJob({ category: 'cleaning', date: '2027-01-16' });
    await createJob({ category: 'painting', date: '2027-01-17' });

    const jobs = await searchJobs(await createWorker(), filters);

    expect(jobs.map((job) => job.category)).toEqual(expectedCategories);
  });

  it('omits filled, done and cancelled jobs', async () => {
    await createHire();
    await createDoneJob({ workersNeeded: 2 });
    const { employer, job } = await createJob();
    await employer.post(`/jobs/${job.id}/cancel`).expect(200);

    expect(await searchJobs(await createWorker())).toEqual([]);
  });

  it.each([
    ['2027-01-15T17:00:00-08:00', 1],
    ['2027-01-15T23:59:59-08:00', 1],
    ['2027-01-16T00:00:00-08:00', 0],
  ])(
    'at %s returns %i Los Angeles jobs of the 15th, before any expiry run',
    async (time, expectedCount) => {
      await createJob({ placeId: LOS_ANGELES_PLACE_ID, startTime: '18:00' });
      clock.setTime(time);

      expect(await searchJobs(await createWorker(), LOS_ANGELES_CENTRE)).toHaveLength(
        expectedCount,
      );
    },
  );

  it.each([
    ['today at UTC-11', PAGO_PAGO, '2027-01-13', '2027-01-14T10:00:00Z'],
    ['90 days ahead at UTC+13', APIA, '2027-04-15', '2027-01-14T12:00:00Z'],
  ])('returns a job dated %s', async (_name, { placeId, ...centre }, date, time) => {
    clock.setTime(time);
    await createJob({ placeId, date });

    expect(await searchJobs(await createWorker(), centre)).toHaveLength(1);
  });

  it("includes the viewer's own application and nobody else's", async () => {
    const { worker, application } = await createApplication();
    await createApplication({ date: '2027-01-16' });

    expect(await searchJobs(worker)).toMatchObject([{ application }, { application: null }]);
  });

  it('pages through jobs of equal date and distance without a repeat', async () => {
    const { job } = await createJob();
    await copyJob(job, Array(44).fill({}));

    const jobs = await searchJobs(await createWorker());

    expect([jobs.length, new Set(jobs.map(({ id }) => id)).size]).toEqual([45, 45]);
  });

  it.each([
    ['lat', ''],
    ['lng', '181'],
    ['radiusKm', '30'],
    ['category', 'plumbing'],
    ['dateFrom', '2027-02-30'],
    ['cursor', 'malformed'],
  ])('returns 400 that names %s for "%s"', async (field, value) => {
    const worker = await createWorker();

    const response = await worker.get('/jobs', { ...CHICAGO_CENTRE, [field]: value }).expect(400);

    expect(response.body.errors).toHaveProperty(field);
  });
});

describe('GET /jobs/pins', () => {
  it('gives jobs at one rounded point one pin', async () => {
    await createJobsAtOnePin();
    const worker = await createWorker();

    const response = await worker.get('/jobs/pins', LOS_ANGELES_CENTRE).expect(200);

    expect(response.body.items).toEqual([{ lat: 34.05, lng: -118.24, jobCount: 2, job: null }]);
  });

  it('omits a job in a corner of the bounding box', async () => {
    await createJob({ lat: 42.08, lng: -87.9 });
    const worker = await createWorker();

    await worker.get('/jobs/pins', CHICAGO_CENTRE).expect(200, { items: [], nextCursor: null });
  });

  it('puts the jobs of one pin at the same distance', async () => {
    const jobs = await createJobsAtOnePin();

    const distances = await Promise.all(
      jobs.map((job) =>
        computeDistanceKm(db, LOS_ANGELES_CENTRE, { lat: job.approxLat, lng: job.approxLng }),
      ),
    );

    expect(distances.map((distanceKm) => distanceKm.toFixed(1))).toEqual(['7.8', '7.8']);
  });

  it("lists only a pin's jobs for pinLat and pinLng", async () => {
    const pinJobs = await createJobsAtOnePin();
    await createJob({ placeId: LOS_ANGELES_PLACE_ID, lat: 34.05, lng: -118.25 });
    await createJob({ placeId: LOS_ANGELES_PLACE_ID, lat: 34.06, lng: -118.24 });

    const jobs = await searchJobs(await createWorker(), {
      ...LOS_ANGELES_CENTRE,
      pinLat: 34.05,
      pinLng: -118.24,
    });

    expect(jobs.map((job) => job.id)).toEqual(pinJobs.map((job) => job.id));
  });

  it("covers the jobs beyond the list's first page", async () => {
    const { job } = await createJob();
    await copyJob(
      job,
      Array.from({ length: 24 }, (_, index) => ({
        approxLat: (4175 + index) / 100,
        approxLng: -87.63,
      })),
    );
    const worker = await createWorker();

    const response = await worker.get('/jobs/pins', CHICAGO_CENTRE).expect(200);

    expect(response.body.items).toHaveLength(25);
  });

  it('describes the one job of a pin that matches the filters', async () => {
    await createJobsAtOnePin();
    const worker = await createWorker();

    const response = await worker.get('/jobs/pins', { ...LOS_ANGELES_CENTRE, category: 'moving' });

    expect(response.body.items).toMatchObject([
      {
        jobCount: 1,
        job: { category: 'moving', payCents: 2500, payType: 'hourly', currency: 'USD' },
      },
    ]);
  });
});
