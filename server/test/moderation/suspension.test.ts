import { describe, expect, it } from 'vitest';
import { CHICAGO_CENTRE } from '../support/jobs.ts';
import { createJobTarget, runOperatorCommand } from '../support/moderation.ts';
import { signIn } from '../support/signIn.ts';
import { openSocket } from '../support/socket.ts';
import { createWorker } from '../support/users.ts';

describe('suspend', () => {
  it("ends the user's tokens, even if the user is later restored", async () => {
    const worker = await createWorker();

    await runOperatorCommand('suspend', worker.id);
    await runOperatorCommand('restore', worker.id);

    await worker.get('/me').expect(401);
  });

  it("closes the user's sockets", async () => {
    const worker = await createWorker();
    const socket = await openSocket(worker);

    await runOperatorCommand('suspend', worker.id);

    expect(await socket.closeCode).toBe(4401);
  });

  it('refuses a new sign-in', async () => {
    const worker = await createWorker();

    await runOperatorCommand('suspend', worker.id);

    expect((await signIn(worker.email)).body).toMatchObject({
      status: 403,
      code: 'account_suspended',
    });
  });

  it("takes the user's jobs off the list", async () => {
    const { author, reporter } = await createJobTarget();

    await runOperatorCommand('suspend', author.id);

    expect((await reporter.get('/jobs', CHICAGO_CENTRE)).body.items).toEqual([]);
  });
});

describe('restore', () => {
  it('allows the user to sign in again', async () => {
    const worker = await createWorker();
    await runOperatorCommand('suspend', worker.id);

    await runOperatorCommand('restore', worker.id);

    expect((await signIn(worker.email)).body.user.id).toBe(worker.id);
  });
});
