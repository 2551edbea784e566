import { describe, expect, it } from 'vitest';
import type { DirectoryWorker } from '../../src/modules/users/schemas.ts';
import { runOperatorCommand } from '../support/moderation.ts';
import {
  LOGAN_SQUARE_PLACE_ID,
  createEmployer,
  createWorker,
  type TestUser,
} from '../support/users.ts';

const NAPERVILLE_PLACE_ID = 'US-60540';

function getIds(workers: Pick<DirectoryWorker, 'id'>[]) {
  return workers.map((worker) => worker.id);
}

async function listWorkerIds(viewer: TestUser, query = {}) {
  return getIds((await viewer.get('/workers', query).expect(200)).body.items);
}

describe('GET /workers', () => {
  it("sorts workers by distance from the viewer's home area", async () => {
    const employer = await createEmployer();
    await createWorker({ homePlaceId: NAPERVILLE_PLACE_ID });
    await createWorker({ homePlaceId: LOGAN_SQUARE_PLACE_ID });
    await createWorker();

    const response = await employer.get('/workers', { radiusKm: 50 });

    expect(response.body.items).toMatchObject([
      { homeLabel: 'Chicago, IL', distanceKm: 0 },
      { homeLabel: 'Logan Square, IL', distanceKm: 9 },
      { homeLabel: 'Naperville, IL 60540', distanceKm: 42 },
    ]);
  });

  it('omits workers beyond 25 km by default', async () => {
    await createWorker({ homePlaceId: NAPERVILLE_PLACE_ID });

    expect(await listWorkerIds(await createEmployer())).toEqual([]);
  });

  it('searches around lat and lng when they are given', async () => {
    const worker = await createWorker({ homePlaceId: NAPERVILLE_PLACE_ID });

    expect(await listWorkerIds(await createEmployer(), { lat: 41.77, lng: -88.15 })).toEqual([
      worker.id,
    ]);
  });

  it('returns 400 for lat without lng', async () => {
    const employer = await createEmployer();

    const response = await employer.get('/workers', { lat: 41.77 });

    expect(response.body).toMatchObject({ status: 400, errors: { lng: { code: 'required' } } });
  });

  it('matches workers who have any of the requested skills', async () => {
    const [painter, cleaner] = await Promise.all([createWorker(), createWorker()]);
    await painter.patch('/me', { skills: ['painting', 'hauling'] });
    await cleaner.patch('/me', { skills: ['cleaning'] });

    const workerIds = await listWorkerIds(await createEmployer(), {
      category: ['moving', 'painting'],
    });

    expect(workerIds).toEqual([painter.id]);
  });

  it('lists a worker with several of the requested skills once', async () => {
    const worker = await createWorker();
    const skills = ['painting', 'hauling'];
    await worker.patch('/me', { skills });

    expect(await listWorkerIds(await createEmployer(), { category: skills })).toEqual([worker.id]);
  });

  it('pages through workers at equal distances without a gap or a repeat', async () => {
    const employer = await createEmployer();
    const nearWorkers = await Promise.all(Array.from({ length: 23 }, () => createWorker()));
    const farWorkers = await Promise.all(
      Array.from({ length: 6 }, () => createWorker({ homePlaceId: LOGAN_SQUARE_PLACE_ID })),
    );

    const firstPage = (await employer.get('/workers')).body;
    const secondPage = (await employer.get('/workers', { cursor: firstPage.nextCursor })).body;

    expect(getIds([...firstPage.items, ...secondPage.items])).toEqual([
      ...getIds(nearWorkers).sort(),
      ...getIds(farWorkers).sort(),
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('omits the viewer and users without the worker role', async () => {
    await createEmployer();

    expect(await listWorkerIds(await createWorker())).toEqual([]);
  });

  it('omits a worker who opted out at onboarding', async () => {
    await createWorker({ isListedInDirectory: false });

    expect(await listWorkerIds(await createEmployer())).toEqual([]);
  });

  it.each<[string, (worker: TestUser, employer: TestUser) => Promise<unknown>]>([
    ['opted out in settings', (worker) => worker.patch('/me', { isListedInDirectory: false })],
    ['blocked the viewer', (worker, employer) => worker.put(`/me/blocks/${employer.id}`)],
    ['was blocked by the viewer', (worker, employer) => employer.put(`/me/blocks/${worker.id}`)],
    ['is suspended', (worker) => runOperatorCommand('suspend', worker.id)],
    ['deleted the account', (worker) => worker.delete('/me')],
  ])('omits a worker who %s', async (_description, hideWorker) => {
    const [worker, employer] = await Promise.all([createWorker(), createEmployer()]);

    await hideWorker(worker, employer);

    expect(await listWorkerIds(employer)).toEqual([]);
  });
});
