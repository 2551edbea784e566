import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { CHICAGO_CENTRE } from '../support/jobs.ts';
import {
  createJobTarget,
  createMessageTarget,
  createProfileTarget,
  createRatingTarget,
  postReport,
  runOperatorCommand,
} from '../support/moderation.ts';
import { createPhoto } from '../support/photos.ts';
import { createWorker } from '../support/users.ts';

describe('report commands', () => {
  it('lists an open report with its target', async () => {
    const { reporter, target } = await createJobTarget();
    await postReport(reporter, target).expect(201);

    expect(await runOperatorCommand('reports')).toContain(`target: job ${target.targetId}`);
  });

  it('counts the reports against each author', async () => {
    const first = await createJobTarget();
    const second = await createJobTarget();
    await postReport(first.reporter, first.target).expect(201);
    await postReport(second.reporter, first.target).expect(201);
    await postReport(second.reporter, second.target).expect(201);

    expect(await runOperatorCommand('reports')).toContain(`${first.author.id} (report count: 2)`);
  });

  it('prints no terminal control characters from a report', async () => {
    const { reporter, target } = await createJobTarget();
    await postReport(reporter, target, { details: 'a\u001b[2Jb' }).expect(201);

    expect(await runOperatorCommand('reports')).toContain('details: a [2Jb');
  });

  it('omits a resolved report', async () => {
    const { reporter, target } = await createJobTarget();
    const response = await postReport(reporter, target);

    await runOperatorCommand('resolve', response.body.id);

    expect(await runOperatorCommand('reports')).toBe('No open reports.');
  });

  it('saves a reported photo that its owner has since removed', async () => {
    const { author, reporter, target } = await createProfileTarget();
    const photoResponse = await author.get(await createPhoto(author));
    const reportResponse = await postReport(reporter, target);
    await author.delete('/me/photo').expect(200);

    const path = await runOperatorCommand('save-photo', reportResponse.body.id);
    onTestFinished(() => rm(dirname(path), { recursive: true }));

    expect(await readFile(path)).toEqual(photoResponse.body);
  });
});

describe('removal commands', () => {
  it('removes a job from the list', async () => {
    const { reporter, target } = await createJobTarget();

    await runOperatorCommand('remove-job', target.targetId);

    expect((await reporter.get('/jobs', CHICAGO_CENTRE)).body.items).toEqual([]);
  });

  it("removes a profile's name, bio and photo", async () => {
    const { author, reporter } = await createProfileTarget();
    await createPhoto(author);

    await runOperatorCommand('remove-profile', author.id);

    const response = await reporter.get(`/users/${author.id}`);
    expect(response.body).toMatchObject({ displayName: 'Sunup user', bio: null, photoUrl: null });
  });

  it("removes a message's text from the history", async () => {
    const { reporter, target, conversationId } = await createMessageTarget('Send me $50');

    await runOperatorCommand('remove-message', target.targetId);

    const response = await reporter.get(`/conversations/${conversationId}/messages`).expect(200);
    expect(response.text).not.toContain('Send me $50');
  });

  it("removes a review's comment and keeps its stars", async () => {
    const { reporter, target } = await createRatingTarget();

    await runOperatorCommand('remove-rating', target.targetId);

    const response = await reporter.get(`/users/${reporter.id}/ratings`);
    expect(response.body.items).toMatchObject([{ stars: 1, comment: null }]);
  });
});

describe('log', () => {
  it('lists an action with its time, operator and note', async () => {
    const worker = await createWorker();

    await runOperatorCommand('suspend', worker.id, '--operator', 'ana', '--note', 'Charged a fee');

    expect(await runOperatorCommand('log')).toBe(
      `2027-01-14T15:00:00.000Z\tana\tsuspend_user\t${worker.id}\tCharged a fee`,
    );
  });

  it.each([
    'resolve',
    'remove-job',
    'remove-profile',
    'remove-message',
    'remove-rating',
    'suspend',
    'restore',
  ])('records nothing when %s fails on an unknown id', async (command) => {
    const id = randomUUID();

    await expect(runOperatorCommand(command, id)).rejects.toThrow(id);

    expect(await runOperatorCommand('log')).toBe('No actions.');
  });
});

it.each([[[]], [['--help']]])('prints the usage for the arguments %j', async (args) => {
  expect(await runOperatorCommand(...args)).toMatch(/^Usage: npm run moderate/);
});

it.each([
  [['ban'], 'Unknown command "ban"'],
  [['suspend'], 'ID must be a UUID, received ""'],
  [['suspend', 'first', 'second'], 'Unexpected argument "second"'],
])('rejects the arguments %j', async (args, expectedMessage) => {
  await expect(runOperatorCommand(...args)).rejects.toThrow(expectedMessage);
});
