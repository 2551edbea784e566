import { describe, expect, it } from 'vitest';
import { sendConfirmationReminders } from '../../src/modules/jobs/tasks.ts';
import {
  countNotifications,
  createApplication,
  createHire,
  getJob,
  JOB_START_TIME,
} from '../support/jobs.ts';
import { runOperatorCommand } from '../support/moderation.ts';
import { clock, context } from '../support/testServer.ts';

const REMINDER_TIME = '2027-01-14T18:00:00-06:00';

function runRemindersAt(time: string) {
  clock.setTime(time);
  return sendConfirmationReminders(context);
}

describe('POST /applications/{id}/confirm', () => {
  it("raises the employer's confirmedCount", async () => {
    const { employer, job, worker, application } = await createHire({ workersNeeded: 2 });
    await createHire({ employer, job });

    await worker.post(`/applications/${application.id}/confirm`).expect(200);

    expect(await getJob(employer, job)).toMatchObject({ hiredCount: 2, confirmedCount: 1 });
  });

  it('notifies the employer once for concurrent requests', async () => {
    const { employer, worker, application } = await createHire();

    await Promise.all(
      [1, 2].map(() => worker.post(`/applications/${application.id}/confirm`).expect(200)),
    );

    expect(await countNotifications(employer, 'hire_confirmed')).toBe(1);
  });

  it.each([
    ['employer', 'undo-hire'],
    ['worker', 'withdraw'],
  ] as const)('is cleared when the %s sends %s', async (actor, action) => {
    const hire = await createHire();
    await hire.worker.post(`/applications/${hire.application.id}/confirm`).expect(200);

    const response = await hire[actor].post(`/applications/${hire.application.id}/${action}`);

    expect(response.body.isConfirmed).toBe(false);
  });

  it('returns 409 for an applicant who is not hired', async () => {
    const { worker, application } = await createApplication();

    await worker.post(`/applications/${application.id}/confirm`).expect(409);
  });

  it('returns 403 if the employer was suspended after the start', async () => {
    const { employer, worker, application } = await createHire();
    clock.setTime(JOB_START_TIME);
    await runOperatorCommand('suspend', employer.id);

    await worker.post(`/applications/${application.id}/confirm`).expect(403);
  });

  it('returns 403 for the employer, also once it is confirmed', async () => {
    const { employer, worker, application } = await createHire();
    await worker.post(`/applications/${application.id}/confirm`).expect(200);

    await employer.post(`/applications/${application.id}/confirm`).expect(403);
  });
});

describe('sendConfirmationReminders', () => {
  it.each([
    ['2027-01-14T17:59:59-06:00', 0],
    [REMINDER_TIME, 1],
    ['2027-01-15T07:59:59-06:00', 1],
    [JOB_START_TIME, 0],
  ])('at %s sends a hired worker %i reminders', async (time, expectedCount) => {
    const { worker } = await createHire();

    await runRemindersAt(time);

    expect(await countNotifications(worker, 'confirmation_requested')).toBe(expectedCount);
  });

  it('does not remind an applicant', async () => {
    const { worker } = await createApplication();

    await runRemindersAt(REMINDER_TIME);

    expect(await countNotifications(worker, 'confirmation_requested')).toBe(0);
  });

  it('does not remind the workers of a suspended employer', async () => {
    const { employer, worker } = await createHire();
    await runOperatorCommand('suspend', employer.id);

    await runRemindersAt(REMINDER_TIME);

    expect(await countNotifications(worker, 'confirmation_requested')).toBe(0);
  });

  it('does not remind the workers of a cancelled job', async () => {
    const { employer, job, worker } = await createHire();
    await employer.post(`/jobs/${job.id}/cancel`).expect(200);

    await runRemindersAt(REMINDER_TIME);

    expect(await countNotifications(worker, 'confirmation_requested')).toBe(0);
  });

  it.each([
    [{ startTime: '20:00' }, 1],
    [{ date: '2027-01-16' }, 2],
  ])(
    'after a reminder and then %o has sent %i reminders a day later',
    async (update, expectedCount) => {
      const { employer, job, worker } = await createHire();
      await runRemindersAt(REMINDER_TIME);
      await employer.patch(`/jobs/${job.id}`, update).expect(200);

      await runRemindersAt('2027-01-15T18:00:00-06:00');

      expect(await countNotifications(worker, 'confirmation_requested')).toBe(expectedCount);
    },
  );

  it('keeps a worker hired who does not answer', async () => {
    const { job, worker } = await createHire();

    await runRemindersAt(REMINDER_TIME);
    await runRemindersAt(JOB_START_TIME);

    expect(await getJob(worker, job)).toMatchObject({
      application: { status: 'hired', isConfirmed: false },
    });
  });
});
