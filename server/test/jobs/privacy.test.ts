import { describe, expect, it } from 'vitest';
import {
  createApplication,
  createHire,
  getJob,
  HIRE_IN_PROGRESS_TIME,
  listApplicants,
  type TestJob,
} from '../support/jobs.ts';
import { clock } from '../support/testServer.ts';
import { createEmployer, createWorker, type TestUser } from '../support/users.ts';

const ADDRESS = '2418 N Spaulding Ave';
const LOCATION = { address: ADDRESS, lat: 41.92561, lng: -87.71049, arrivalNotes: 'Side gate' };
const EMPLOYER_PHONE = '+12125550123';
const WORKER_PHONE = '+12125550188';

async function createHireWithPrivateFields() {
  return createHire({
    ...LOCATION,
    workersNeeded: 2,
    employer: await createEmployer({ phone: EMPLOYER_PHONE }),
    worker: await createWorker({ phone: WORKER_PHONE }),
  });
}

type Hire = Awaited<ReturnType<typeof createHire>>;

const END_HIRE = {
  undo: ({ employer, application }: Hire) =>
    employer.post(`/applications/${application.id}/undo-hire`),
  withdraw: ({ worker, application }: Hire) =>
    worker.post(`/applications/${application.id}/withdraw`),
  cancel: ({ employer, job }: Hire) => employer.post(`/jobs/${job.id}/cancel`),
  done: ({ employer, job }: Hire) => employer.post(`/jobs/${job.id}/done`),
};

async function getPrivateFields(viewer: TestUser, job: TestJob) {
  const { address, lat, lng, arrivalNotes, employerPhone } = await getJob(viewer, job);
  return { address, lat, lng, arrivalNotes, employerPhone };
}

describe("a job's private fields", () => {
  it('reach the employer', async () => {
    const { employer, job } = await createHireWithPrivateFields();

    expect(await getPrivateFields(employer, job)).toEqual(LOCATION);
  });

  it("reach a hired worker, with the employer's phone", async () => {
    const { job, worker } = await createHireWithPrivateFields();

    expect(await getPrivateFields(worker, job)).toEqual({
      ...LOCATION,
      employerPhone: EMPLOYER_PHONE,
    });
  });

  it('have no point for a hired worker if the employer set none', async () => {
    const { job, worker } = await createHire({ address: ADDRESS });

    expect(await getPrivateFields(worker, job)).toEqual({ address: ADDRESS });
  });

  it('are absent for a stranger', async () => {
    const { job } = await createHireWithPrivateFields();

    expect(await getPrivateFields(await createWorker(), job)).toEqual({});
  });

  it('are absent for an applicant', async () => {
    const { employer, job } = await createHireWithPrivateFields();
    const { worker } = await createApplication({ employer, job });

    expect(await getPrivateFields(worker, job)).toEqual({});
  });

  it.each(['undo', 'withdraw', 'cancel'] as const)(
    'are absent after %s before the start',
    async (action) => {
      const hire = await createHireWithPrivateFields();

      await END_HIRE[action](hire).expect(200);

      expect(await getPrivateFields(hire.worker, hire.job)).toEqual({});
    },
  );

  it.each(['undo', 'cancel', 'done'] as const)(
    'are reduced to the address when %s opens the rating window',
    async (action) => {
      const hire = await createHireWithPrivateFields();
      clock.setTime(HIRE_IN_PROGRESS_TIME);

      await END_HIRE[action](hire).expect(200);

      expect(await getPrivateFields(hire.worker, hire.job)).toEqual({ address: ADDRESS });
    },
  );

  it('are absent once the rating window has closed', async () => {
    const hire = await createHireWithPrivateFields();
    clock.setTime(HIRE_IN_PROGRESS_TIME);
    await END_HIRE.done(hire).expect(200);

    clock.advanceTime({ days: 14 });

    expect(await getPrivateFields(hire.worker, hire.job)).toEqual({});
  });

  it('lose the phone after a block during the job', async () => {
    const { employer, job, worker } = await createHireWithPrivateFields();
    clock.setTime(HIRE_IN_PROGRESS_TIME);

    await employer.put(`/me/blocks/${worker.id}`).expect(204);

    expect(await getPrivateFields(worker, job)).toEqual(LOCATION);
  });

  it.each(['place', 'applicantCount', 'newApplicantCount', 'confirmedCount'])(
    'omit %s for a hired worker',
    async (field) => {
      const { job, worker } = await createHire();

      expect(await getJob(worker, job)).not.toHaveProperty(field);
    },
  );
});

describe("a worker's phone", () => {
  async function listWorkerPhones({ employer, job }: Hire) {
    const applicants = await listApplicants(employer, job);
    return applicants
      .flatMap((applicant) => [applicant.workerPhone, applicant.workerPhoneLabel])
      .filter((phone) => phone !== undefined);
  }

  it('reaches the employer only for a hired worker', async () => {
    const hire = await createHireWithPrivateFields();
    await createApplication({ ...hire, worker: await createWorker({ phone: '+12125550199' }) });

    expect(await listWorkerPhones(hire)).toEqual([WORKER_PHONE, '(212) 555-0188']);
  });

  it.each(['undo', 'cancel', 'done'] as const)('is absent after %s', async (action) => {
    const hire = await createHireWithPrivateFields();
    clock.setTime(HIRE_IN_PROGRESS_TIME);

    await END_HIRE[action](hire).expect(200);

    expect(await listWorkerPhones(hire)).toEqual([]);
  });

  it('is absent after a block during the job', async () => {
    const hire = await createHireWithPrivateFields();
    clock.setTime(HIRE_IN_PROGRESS_TIME);

    await hire.worker.put(`/me/blocks/${hire.employer.id}`).expect(204);

    expect(await listWorkerPhones(hire)).toEqual([]);
  });
});
