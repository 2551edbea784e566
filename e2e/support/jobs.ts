import { randomUUID } from 'node:crypto';

import type { components } from '../../src/lib/api/schema';
import { TOMORROW } from './time';
import type { TestUser } from './users';

const LOGAN_SQUARE_PLACE_ID = '4900358';

export async function createJob(
  employer: TestUser,
  overrides: Partial<components['schemas']['JobInput']> = {},
) {
  const { data } = await employer.api.POST('/jobs', {
    body: {
      clientId: randomUUID(),
      category: 'moving',
      title: 'Help moving a two-bedroom home',
      description: 'Load a truck from a second-floor apartment and unload it across town.',
      date: TOMORROW,
      startTime: '08:00',
      durationHours: 4,
      payCents: 2500,
      payType: 'hourly',
      workersNeeded: 2,
      placeId: LOGAN_SQUARE_PLACE_ID,
      address: '2500 N Example Ave',
      ...overrides,
    },
  });
  return data!;
}

export async function applyToJob(worker: TestUser, jobId: string) {
  const { data } = await worker.api.POST('/jobs/{id}/applications', {
    params: { path: { id: jobId } },
  });
  return data!;
}

/** Applies as the worker, then hires that application. */
export async function hireWorker(employer: TestUser, worker: TestUser, jobId: string) {
  const { id } = await applyToJob(worker, jobId);
  const { data } = await employer.api.POST('/applications/{id}/hire', { params: { path: { id } } });
  return data!;
}

export async function markJobDone(employer: TestUser, jobId: string) {
  await employer.api.POST('/jobs/{id}/done', { params: { path: { id: jobId } } });
}
