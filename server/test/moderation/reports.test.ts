import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteOldReports } from '../../src/modules/moderation/reportService.ts';
import { createDoneJob } from '../support/jobs.ts';
import {
  createJobTarget,
  createMessageTarget,
  createProfileTarget,
  createRatingTarget,
  postReport,
  runOperatorCommand,
} from '../support/moderation.ts';
import { clock, context, db, inbox, runDueTasks } from '../support/testServer.ts';
import { createWorker } from '../support/users.ts';

async function getSupportEmails() {
  await runDueTasks();
  return inbox.emails.filter((email) => email.to === 'support@sunup.example');
}

describe('POST /reports', () => {
  it.each([
    ['job', createJobTarget],
    ['profile', createProfileTarget],
    ['message', createMessageTarget],
    ['review', createRatingTarget],
  ])('emails a copy of a %s to SUPPORT_EMAIL', async (_description, createTarget) => {
    const { reporter, target } = await createTarget('Send me $50');

    await postReport(reporter, target).expect(201);

    expect(await getSupportEmails()).toMatchObject([
      { text: expect.stringContaining('Send me $50') },
    ]);
  });

  it.each([
    ['job', createJobTarget, 'remove-job'],
    ['profile', createProfileTarget, 'remove-profile'],
    ['message', createMessageTarget, 'remove-message'],
    ['review', createRatingTarget, 'remove-rating'],
  ])('emails the command that removes a %s', async (name, createTarget, command) => {
    const { reporter, target } = await createTarget();

    await postReport(reporter, target).expect(201);

    const [email] = await getSupportEmails();
    expect(email?.text).toContain(`Remove the ${name}: ${command} ${target.targetId}`);
  });

  it('emails the reason and the details', async () => {
    const { reporter, target } = await createJobTarget();

    await postReport(reporter, target, { reason: 'not_paid', details: 'He left' }).expect(201);

    expect(await getSupportEmails()).toMatchObject([
      { subject: 'Reported job: not paid', text: expect.stringContaining('“He left”') },
    ]);
  });

  it('keeps the copy after the content is edited', async () => {
    const { author, reporter, target } = await createProfileTarget('Send me $50');
    await postReport(reporter, target).expect(201);

    await author.patch('/me', { bio: 'Honest employer' }).expect(200);

    expect(await runOperatorCommand('reports')).toContain('bio: Send me $50');
  });

  it('sends one email when the same report is sent twice at once', async () => {
    const { reporter, target } = await createJobTarget();

    await Promise.all([
      postReport(reporter, target).expect(201),
      postReport(reporter, target).expect(201),
    ]);

    expect(await getSupportEmails()).toHaveLength(1);
  });

  it('accepts a second report of the same target with new details', async () => {
    const { reporter, target } = await createJobTarget();
    await postReport(reporter, target).expect(201);

    await postReport(reporter, target, { details: 'He asked again today' }).expect(201);

    expect(await getSupportEmails()).toHaveLength(2);
  });

  it('accepts a report from a user whom the author has blocked', async () => {
    const { author, reporter, target } = await createMessageTarget();
    await author.put(`/me/blocks/${reporter.id}`).expect(204);

    await postReport(reporter, target).expect(201);
  });

  it("returns 403 for the reporter's own content", async () => {
    const { author, target } = await createJobTarget();

    await postReport(author, target).expect(403);
  });

  it("returns 404 for a message in another user's conversation", async () => {
    const { target } = await createMessageTarget();

    await postReport(await createWorker(), target).expect(404);
  });

  it('returns 404 for an unpublished review', async () => {
    const { employer, worker, job } = await createDoneJob();
    const rating = await employer.post(`/jobs/${job.id}/ratings`, { rateeId: worker.id, stars: 1 });

    await postReport(worker, { targetType: 'rating', targetId: rating.body.id }).expect(404);
  });

  it.each(['job', 'user', 'message', 'rating'])(
    'returns 404 for an unknown %s',
    async (targetType) => {
      await postReport(await createWorker(), { targetType, targetId: randomUUID() }).expect(404);
    },
  );
});

describe('deleteOldReports', () => {
  it.each([
    [364, 2],
    [366, 1],
  ])('after %i days keeps %i of one resolved and one open report', async (days, expectedCount) => {
    const { reporter, target } = await createJobTarget();
    await postReport(reporter, target, { reason: 'unsafe' }).expect(201);
    await runOperatorCommand('resolve', (await postReport(reporter, target)).body.id);
    clock.advanceTime({ days });

    await deleteOldReports(context);

    expect(await db.selectFrom('reports').select('id').execute()).toHaveLength(expectedCount);
  });
});
