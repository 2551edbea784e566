import { describe, expect, it } from 'vitest';
import { createSecondDevice } from '../support/chat.ts';
import { createJob } from '../support/jobs.ts';
import { createNotification, deliverPushes } from '../support/notifications.ts';
import { createWorker, type TestUser } from '../support/users.ts';

describe('PUT /me/push-token', () => {
  function registerToken(user: TestUser, token: string) {
    return user.put('/me/push-token', { token }).expect(204);
  }

  async function getAddressedTokens(user: TestUser) {
    const { job } = await createJob();
    await createNotification(user, 'job_changed', job);
    return (await deliverPushes(user)).flatMap(({ deviceTokens }) => deviceTokens);
  }

  it('keeps the latest token of each session', async () => {
    const worker = await createWorker();

    await registerToken(worker, 'phone-old');
    await registerToken(worker, 'phone-new');
    await registerToken(await createSecondDevice(worker), 'tablet');

    expect(await getAddressedTokens(worker)).toEqual(['phone-new', 'tablet']);
  });

  it('moves a token to the user who registered it last', async () => {
    const firstUser = await createWorker();
    const secondUser = await createWorker();
    await registerToken(firstUser, 'phone');

    await registerToken(secondUser, 'phone');

    expect(await getAddressedTokens(firstUser)).toEqual([]);
    expect(await getAddressedTokens(secondUser)).toEqual(['phone']);
  });

  it('accepts one token from several sessions at once', async () => {
    const worker = await createWorker();
    const devices = await Promise.all(Array.from({ length: 8 }, () => createSecondDevice(worker)));

    await Promise.all(devices.map((device) => registerToken(device, 'phone')));

    expect(await getAddressedTokens(worker)).toEqual(['phone']);
  });

  it('ends the token with its session', async () => {
    const worker = await createWorker();
    await registerToken(worker, 'phone');

    await worker.delete('/auth/session').expect(204);

    expect(await getAddressedTokens(worker)).toEqual([]);
  });
});
