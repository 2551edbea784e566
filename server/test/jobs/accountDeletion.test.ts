import { describe, expect, it } from 'vitest';
import { createJob as publishJob } from '../../src/modules/jobs/service.ts';
import { jobInputSchema } from '../../src/modules/jobs/schemas.ts';
import {
  buildJobInput,
  countNotifications,
  createApplication,
  createDoneJob,
  createHire,
  createJob,
  getJob,
  HIRE_IN_PROGRESS_TIME,
  JOB_START_TIME,
  listApplicants,
} from '../support/jobs.ts';
import { clock, context, db } from '../support/testServer.ts';
import { createEmployer, createWorker } from '../support/users.ts';

describe("deleting an employer's account", () => {
  it('lets a worker rate a hire in progress on the cancelled job', async () => {
    const { employer, job, worker } = await createHire({ workersNeeded: 2 });
    clock.setTime(HIRE_IN_PROGRESS_TIME);

    await employer.delete('/me').expect(204);

    expect(await getJob(worker, job)).toMatchObject({
      cancelReason: 'account_deleted',
      allowedActions: ['rate'],
    });
  });

  it('erases the address of a done job', async () => {
    const { employer, job, worker } = await createDoneJob();

    await employer.delete('/me').expect(204);

    expect(await getJob(worker, job)).not.toHaveProperty('address');
  });

  it('cancels a started job whose slot reopens afterwards', async () => {
    const { employer, job, worker, application } = await createHire();
    clock.setTime(JOB_START_TIME);
    await employer.delete('/me').expect(204);

    await worker.post(`/applications/${application.id}/withdraw`).expect(200);

    expect(await getJob(worker, job)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'account_deleted',
    });
  });

  it('rejects a job whose request was authenticated before the deletion', async () => {
    const employer = await createEmployer();
    await employer.delete('/me').expect(204);

    const publication = publishJob(context, employer.id, jobInputSchema.parse(buildJobInput()));

    await expect(publication).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe("deleting a worker's account", () => {
  it.each([
    ['application_withdrawn', createApplication],
    ['hire_withdrawn', createHire],
  ] as const)('sends %s to the employer', async (kind, createFixture) => {
    const { employer, worker } = await createFixture();

    await worker.delete('/me').expect(204);

    expect(await countNotifications(employer, kind)).toBe(1);
  });

  it('deletes the invitations that the worker received', async () => {
    const worker = await createWorker();
    await createJob({ invitedWorkerIds: [worker.id] });

    await worker.delete('/me').expect(204);

    expect(await db.selectFrom('invitations').select('id').execute()).toEqual([]);
  });

  it('keeps an application to a started job, without its note', async () => {
    const { employer, job, worker, application } = await createApplication();
    await worker.patch(`/applications/${application.id}`, { note: 'I have straps.' }).expect(200);
    clock.setTime(JOB_START_TIME);

    await worker.delete('/me').expect(204);

    expect(await listApplicants(employer, job)).toMatchObject([
      { status: 'applied', note: null, allowedActions: ['decline'] },
    ]);
  });
});
