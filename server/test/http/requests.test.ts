import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { logLines, server } from '../support/testServer.ts';
import { createClient, createWorker } from '../support/users.ts';

async function waitForLogLine(requestId: string | undefined) {
  return vi.waitUntil(() => logLines.find((line) => line.includes(`"id":"${requestId}"`)));
}

function failNextConnection(error: Error) {
  const connect = vi.spyOn(server.pool, 'connect').mockRejectedValueOnce(error);
  onTestFinished(() => connect.mockRestore());
}

describe('GET /health', () => {
  it('returns 200 while the database is reachable', async () => {
    await createClient().get('/health').expect(200, { status: 'ok' });
  });

  it('returns 503 while the database refuses connections', async () => {
    failNextConnection(Object.assign(new Error('connect failed'), { code: 'ECONNREFUSED' }));

    await createClient().get('/health').expect(503);
  });
});

it('forbids caching an API response', async () => {
  const worker = await createWorker();

  await worker.get('/me').expect('Cache-Control', 'no-store');
});

describe('errors', () => {
  it('returns a problem document for an unknown route', async () => {
    const response = await createClient().get('/unknown');

    expect(response).toMatchObject({
      type: 'application/problem+json',
      body: { title: 'Not Found', status: 404, code: 'not_found' },
    });
  });

  it.each(['{"email":', 'null', '[]', ''])('returns 400 for the JSON body %j', async (body) => {
    await createClient().post('/auth/code').type('json').send(body).expect(400);
  });

  it('returns 400 for invalid percent-encoding in the path', async () => {
    await createClient().get('/photos/%E0%A4%A').expect(400);
  });

  it('returns 401 for an unknown token', async () => {
    await createClient('unknown').get('/me').expect(401).expect('WWW-Authenticate', 'Bearer');
  });

  it("does not reveal an unexpected error's message", async () => {
    failNextConnection(new Error('internal detail'));

    const response = await createClient().get('/health');

    expect(response.body).toMatchObject({ status: 500, detail: 'unexpected server error' });
  });
});

describe('request log', () => {
  it("logs the request under the response's X-Request-Id", async () => {
    const response = await createClient().get('/health');

    const line = await waitForLogLine(response.headers['x-request-id']);

    expect(JSON.parse(line)).toMatchObject({
      req: { method: 'GET', path: '/health' },
      res: { statusCode: 200 },
    });
  });

  it('logs a database error without its failing row', async () => {
    const detail = 'Failing row contains (77 Secret Lane)';
    failNextConnection(Object.assign(new Error('check violation'), { detail }));
    const response = await createClient().get('/health');

    const line = await waitForLogLine(response.headers['x-request-id']);

    expect(line).toContain('check violation');
    expect(line).not.toContain('Secret Lane');
  });

  it('logs neither the bearer token nor the query string', async () => {
    const worker = await createWorker();
    const response = await worker.get('/jobs', { lat: 41.8765, lng: -87.6543 });

    const line = await waitForLogLine(response.headers['x-request-id']);

    expect(line).not.toMatch(new RegExp(`${worker.token}|41\\.8765`));
  });
});
