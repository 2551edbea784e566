import { describe, expect, it } from 'vitest';
import {
  createApplication,
  createDoneJob,
  createHire,
  createJob,
  LOS_ANGELES_PLACE_ID,
  type TestJob,
} from '../support/jobs.ts';
import { fetchAllItems } from '../support/pagination.ts';
import { clock } from '../support/testServer.ts';
import { createWorker, LOGAN_SQUARE_PLACE_ID, type TestUser } from '../support/users.ts';

function listCandidates(employer: TestUser, job: TestJob) {
  return fetchAllItems<{ id: string }>(employer, `/jobs/${job.id}/invitation-candidates`);
}

describe('GET /jobs/{id}/invitation-candidates', () => {
  it('lists earlier hires, latest first, and then the directory by distance', async () => {
    const { employer, job } = await createJob();
    const fartherWorker = await createWorker();
    const nearerWorker = await createWorker({ homePlaceId: LOGAN_SQUARE_PLACE_ID });
    const firstHire = await createDoneJob({ employer });
    clock.advanceTime({ minutes: 1 });
    const lastHire = await createDoneJob({ employer });
    await createDoneJob({ worker: fartherWorker });

    expect(await listCandidates(employer, job)).toMatchObject([
      { id: lastHire.worker.id, wasHiredBefore: true },
      { id: firstHire.worker.id, wasHiredBefore: true },
      { id: nearerWorker.id, wasHiredBefore: false },
      { id: fartherWorker.id, wasHiredBefore: false },
    ]);
  });

  it.each([{ isListedInDirectory: false }, { homePlaceId: LOS_ANGELES_PLACE_ID }])(
    'lists a worker with %o only if hired before',
    async (profile) => {
      const { employer, job } = await createJob();
      await createWorker(profile);
      const { worker } = await createDoneJob({ employer, worker: await createWorker(profile) });

      expect(await listCandidates(employer, job)).toMatchObject([{ id: worker.id }]);
    },
  );

  it('omits an earlier hire after a block', async () => {
    const { employer, job } = await createJob();
    const { worker } = await createDoneJob({ employer });

    await worker.put(`/me/blocks/${employer.id}`).expect(204);

    expect(await listCandidates(employer, job)).toEqual([]);
  });

  it('marks an invited worker', async () => {
    const worker = await createWorker();
    const { employer, job } = await createJob({ invitedWorkerIds: [worker.id] });

    expect(await listCandidates(employer, job)).toMatchObject([
      { isInvited: true, hasApplied: false },
    ]);
  });

  it('marks an applicant', async () => {
    const { employer, job } = await createApplication();

    expect(await listCandidates(employer, job)).toMatchObject([
      { isInvited: false, hasApplied: true },
    ]);
  });

  it('counts neither a hire for this job nor a mere application as an earlier hire', async () => {
    const { employer, job, worker } = await createHire();
    await createApplication({ employer, worker });

    expect(await listCandidates(employer, job)).toMatchObject([{ wasHiredBefore: false }]);
  });

  it('pages through both sections without a repeat', async () => {
    const { employer, job } = await createJob();
    await Promise.all(Array.from({ length: 21 }, () => createHire({ employer })));
    await Promise.all(Array.from({ length: 21 }, () => createWorker()));

    const candidates = await listCandidates(employer, job);

    expect([candidates.length, new Set(candidates.map(({ id }) => id)).size]).toEqual([42, 42]);
  });

  it('returns 403 for anyone but the employer', async () => {
    const { job, worker } = await createHire();

    await worker.get(`/jobs/${job.id}/invitation-candidates`).expect(403);
  });
});
