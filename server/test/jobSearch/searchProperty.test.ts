import fc from 'fast-check';
import { sql, type Selectable } from 'kysely';
import { expect, it } from 'vitest';
import { buildBoundingBoxFilter, buildDistanceKm, type Point } from '../../src/db/geo.ts';
import type { Jobs } from '../../src/db/schema.ts';
import { buildJobSchedule } from '../../src/modules/jobs/rules/schedule.ts';
import type { JobFilters } from '../../src/modules/jobSearch/schemas.ts';
import { copyJob, createJob, searchJobs } from '../support/jobs.ts';
import { clock, db } from '../support/testServer.ts';
import { createWorker } from '../support/users.ts';

const SEED = 20270114;
const EARTH_RADIUS_KM = 6371.0088;
const TODAY = '2027-01-14';

const dateArbitrary = fc.constantFrom(
  '2027-01-13',
  TODAY,
  '2027-01-15',
  '2027-02-01',
  '2027-04-14',
);
const categoryArbitrary = fc.constantFrom('moving', 'cleaning', 'painting');

/** Points up to 0.6 degrees from `origin`, on a grid of 1 / `scale` degrees. */
function createPointArbitrary(origin: Point, scale: number) {
  const offsetArbitrary = fc.noBias(fc.integer({ min: -0.6 * scale, max: 0.6 * scale }));
  return fc.tuple(offsetArbitrary, offsetArbitrary).map(([latOffset, lngOffset]) => ({
    lat: Math.min(90, (origin.lat * scale + latOffset) / scale),
    lng: ((((origin.lng + 540) * scale + lngOffset) % (360 * scale)) - 180 * scale) / scale,
  }));
}

function createJobArbitrary(origin: Point) {
  return fc
    .record({
      point: createPointArbitrary(origin, 100),
      date: dateArbitrary,
      category: categoryArbitrary,
      hiredCount: fc.constantFrom(0, 0, 0, 1),
    })
    .map(({ point, ...columns }) => ({
      ...columns,
      ...buildJobSchedule(
        { date: columns.date, startTime: '08:00', timeZone: 'America/Chicago' },
        clock.now(),
      ),
      status: columns.hiredCount === 0 ? ('open' as const) : ('filled' as const),
      approxLat: point.lat,
      approxLng: point.lng,
    }));
}

const filtersArbitrary = fc.record(
  {
    radiusKm: fc.constantFrom(5, 10, 25, 50),
    category: fc.array(categoryArbitrary, { minLength: 1, maxLength: 2 }),
    dateFrom: dateArbitrary,
    dateTo: dateArbitrary,
  },
  { requiredKeys: ['radiusKm'] },
);

function computeHaversineKm(from: Point, to: Point) {
  const radiansPerDegree = Math.PI / 180;
  const haversine =
    Math.sin(((to.lat - from.lat) * radiansPerDegree) / 2) ** 2 +
    Math.cos(from.lat * radiansPerDegree) *
      Math.cos(to.lat * radiansPerDegree) *
      Math.sin(((to.lng - from.lng) * radiansPerDegree) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function scanAllJobs(jobs: Selectable<Jobs>[], search: JobFilters) {
  return jobs
    .map((job) => ({
      ...job,
      distanceKm: computeHaversineKm(search, { lat: job.approxLat, lng: job.approxLng }),
    }))
    .filter(
      (job) => job.status === 'open' && job.date >= TODAY && job.distanceKm <= search.radiusKm,
    )
    .filter((job) => !search.category || search.category.includes(job.category))
    .filter((job) => !search.dateFrom || job.date >= search.dateFrom)
    .filter((job) => !search.dateTo || job.date <= search.dateTo)
    .sort(
      (a, b) =>
        a.date.localeCompare(b.date) || a.distanceKm - b.distanceKm || a.id.localeCompare(b.id),
    );
}

it.each([
  ['in Chicago', { lat: 42, lng: -88 }],
  ['where the equator meets the prime meridian', { lat: 0, lng: 0 }],
  ['across the antimeridian', { lat: -17, lng: 180 }],
  ['at a high latitude', { lat: 78, lng: 16 }],
  ['near the pole', { lat: 89.25, lng: 180 }],
])('returns the jobs of a full scan, in its order, %s', async (_name, origin) => {
  const { job } = await createJob();
  await copyJob(job, fc.sample(createJobArbitrary(origin), { seed: SEED, numRuns: 200 }));
  const allJobs = await db.selectFrom('jobs').selectAll().execute();
  const worker = await createWorker();

  const property = fc.asyncProperty(
    createPointArbitrary(origin, 10_000),
    filtersArbitrary,
    async (centre, filters) => {
      const search = { ...centre, ...filters };
      const jobs = await searchJobs(worker, search);
      expect(jobs.map(({ id }) => id)).toEqual(scanAllJobs(allJobs, search).map(({ id }) => id));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 30 });
});

it.each([
  { lat: 42, lng: -88 },
  { lat: -17, lng: 179.9 },
  { lat: -17, lng: -179.9 },
  { lat: -89.25, lng: 0 },
  { lat: 89.9, lng: 0 },
])('has no point within 50 km of %o outside the bounding box', async (centre) => {
  const columns = { lat: 'lat', lng: 'lng' };

  const { rows } = await sql`
    SELECT lat, lng
    FROM
      (SELECT ${centre.lat} + step / 20::float8 AS lat FROM generate_series(-10, 10) AS step) AS lats,
      (SELECT step / 20::float8 AS lng FROM generate_series(-3600, 3600) AS step) AS lngs
    WHERE abs(lat) <= 90
      AND ${buildDistanceKm(columns, centre)} <= 50
      AND NOT ${buildBoundingBoxFilter(columns, centre, 50)}
    LIMIT 1
  `.execute(db);

  expect(rows).toEqual([]);
});
