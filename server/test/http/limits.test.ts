import type { Response } from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { computeKeyedHash } from '../../src/modules/auth/keyedHash.ts';
import { buildJobInput, createJob } from '../support/jobs.ts';
import { postReport } from '../support/moderation.ts';
import { buildImage, uploadPhoto } from '../support/photos.ts';
import { context, startServer } from '../support/testServer.ts';
import { createClient, createWorker, type TestUser } from '../support/users.ts';

function expectRateLimited(response: Response, expectedDetail: string) {
  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^[1-9]\d*$/) },
    body: { code: 'rate_limited', detail: expectedDetail },
  });
}

describe('sign-in code limits', () => {
  function consumeCodeRequests(ipAddress: string, requestCount: number) {
    const key = computeKeyedHash(context.config, ipAddress);
    return context.rateLimiter.consumePoints('codesPerIpAddress', key, requestCount);
  }

  function requestForwardedCode(ipAddress: string, baseUrl?: string) {
    return createClient(undefined, baseUrl)
      .post('/auth/code', { email: 'maria@example.com' })
      .set('X-Forwarded-For', ipAddress);
  }

  it('allows 5 codes an hour for all spellings of an email', async () => {
    for (let index = 0; index < 5; index += 1) {
      await createClient().post('/auth/code', { email: 'Maria@Example.com ' }).expect(204);
    }

    const response = await createClient().post('/auth/code', { email: 'maria@example.com' });

    expectRateLimited(response, 'codesPerEmail is limited to 5 per 3600 seconds');
  });

  it('allows 100 codes an hour for an IP address, ignoring X-Forwarded-For', async () => {
    await consumeCodeRequests('127.0.0.1', 99);
    await requestForwardedCode('192.0.2.1').expect(204);

    const response = await requestForwardedCode('192.0.2.2');

    expectRateLimited(response, 'codesPerIpAddress is limited to 100 per 3600 seconds');
  });

  it('counts by X-Forwarded-For when TRUST_PROXY is set', async () => {
    const proxiedServer = await startServer({}, { TRUST_PROXY: '1' });
    onTestFinished(() => proxiedServer.stop());
    await consumeCodeRequests('192.0.2.1', 100);

    await requestForwardedCode('192.0.2.1', proxiedServer.url).expect(429);
    await requestForwardedCode('192.0.2.2', proxiedServer.url).expect(204);
  });
});

describe('daily limits', () => {
  const requests = {
    jobs: (user: TestUser) => user.post('/jobs', buildJobInput()),
    async applications(user: TestUser) {
      const { job } = await createJob();
      return user.post(`/jobs/${job.id}/applications`);
    },
    async invitations(user: TestUser) {
      const { job } = await createJob({ employer: user });
      return user.post(`/jobs/${job.id}/invitations`, { workerId: (await createWorker()).id });
    },
    async reports(user: TestUser) {
      return postReport(user, { targetType: 'user', targetId: (await createWorker()).id });
    },
  };

  it.each([
    [50, 'jobs'],
    [200, 'applications'],
    [100, 'invitations'],
    [20, 'reports'],
  ] as const)('allows a user %i %s', async (limit, name) => {
    const user = await createWorker();
    await context.rateLimiter.consumePoints(name, user.id, limit - 1);
    expect((await requests[name](user)).status).toBe(201);

    const response = await requests[name](user);

    expectRateLimited(response, `${name} is limited to ${limit} per 86400 seconds`);
  });
});

describe('size limits', () => {
  it('returns 413 for a JSON body over 64 KB', async () => {
    const worker = await createWorker();

    const response = await worker.patch('/me', { bio: 'a'.repeat(65_536) });

    expect(response.body).toMatchObject({
      status: 413,
      detail: 'body must be at most 65536 bytes',
    });
  });

  it('returns 413 for a photo over 8 MB', async () => {
    const response = await uploadPhoto(await createWorker(), Buffer.alloc(8_388_609));

    expect(response.body).toMatchObject({
      status: 413,
      detail: 'body must be at most 8388608 bytes',
    });
  });

  it('returns 413 for a photo over 50 megapixels', async () => {
    const response = await uploadPhoto(
      await createWorker(),
      await buildImage(10_000, 5_001).toBuffer(),
    );

    expect(response.body).toMatchObject({
      status: 413,
      detail: 'photo (10000 x 5001) must have at most 50000000 pixels',
    });
  });
});
