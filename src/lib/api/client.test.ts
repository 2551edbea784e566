import { buildMe } from '../../../test/builders';
import { createFakeApi, rejectOnAbort, stallRequest } from '../../../test/fakes/api';
import { createApiClient, unwrapData } from './client';
import type { Fetch } from './transport';

function createTestClient({
  token = 'token-1',
  fetch,
}: { token?: string | null; fetch?: Fetch } = {}) {
  const api = createFakeApi();
  const connectivity = { reportResponse: jest.fn(), reportFailure: jest.fn() };
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    apiUrl: 'https://api.sunup.test',
    fetch: fetch ?? api.fetch,
    token,
    connectivity,
    onUnauthorized,
  });
  return { api, client, connectivity, onUnauthorized };
}

describe('createApiClient', () => {
  it('returns the response body', async () => {
    const { api, client } = createTestClient();
    api.on('GET /me', buildMe({ displayName: 'José' }));

    await expect(unwrapData(client.GET('/me'))).resolves.toMatchObject({ displayName: 'José' });
  });

  it.each([
    ['token-1', 'Bearer token-1'],
    [null, null],
  ])('with token %p, sends Authorization %p', async (token, expected) => {
    const { api, client } = createTestClient({ token });
    api.on('GET /me', buildMe());

    await client.GET('/me');

    expect(api.getRequests('GET /me')[0]?.headers.get('Authorization')).toBe(expected);
  });

  it('rejects with the code and field errors of a problem document', async () => {
    const { api, client } = createTestClient();
    const errors = { phone: { code: 'phone_invalid', message: 'invalid' } } as const;
    api.fail('PATCH /me', { status: 400, code: 'validation_failed', errors });

    await expect(client.PATCH('/me', { body: { phone: '1' } })).rejects.toMatchObject({
      status: 400,
      code: 'validation_failed',
      fieldErrors: { phone: { code: 'phone_invalid' } },
    });
  });

  it.each(['<html>Bad Gateway</html>', '', 'null', '{}'])(
    'rejects with unexpected_response for the error body %p',
    async (body) => {
      const { api, client } = createTestClient();
      api.on('GET /me', () => new Response(body, { status: 502 }));

      await expect(client.GET('/me')).rejects.toMatchObject({ code: 'unexpected_response' });
    },
  );

  it.each([
    [401, 'unauthenticated', 1],
    [403, 'forbidden', 0],
    [503, 'service_unavailable', 0],
  ] as const)('after a %i %s, calls onUnauthorized %i time(s)', async (status, code, callCount) => {
    const { api, client, onUnauthorized } = createTestClient();
    api.fail('GET /me', { status, code });

    await expect(client.GET('/me')).rejects.toThrow();

    expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
  });

  it('reports an unreachable server to the connectivity monitor', async () => {
    const { api, client, connectivity } = createTestClient();
    api.disconnect();

    await expect(client.GET('/me')).rejects.toMatchObject({ code: 'network_unreachable' });

    expect(connectivity.reportFailure).toHaveBeenCalledTimes(1);
  });

  it('reports an error response as proof of a connection', async () => {
    const { api, client, connectivity } = createTestClient();
    api.fail('GET /me', { status: 503, code: 'service_unavailable' });

    await expect(client.GET('/me')).rejects.toThrow();

    expect(connectivity.reportResponse).toHaveBeenCalledTimes(1);
  });

  it('does not report a cancelled request as a network failure', async () => {
    const { api, client, connectivity } = createTestClient();
    const controller = new AbortController();
    api.on('GET /me', stallRequest);

    const request = client.GET('/me', { signal: controller.signal });
    controller.abort();

    await expect(request).rejects.toThrow('aborted');
    expect(connectivity.reportFailure).not.toHaveBeenCalled();
  });

  it.each([
    [14_999, []],
    [15_000, [[{ code: 'request_timeout' }]]],
  ])('after %i ms without a response, has rejected with %j', async (elapsedMs, expected) => {
    jest.useFakeTimers();
    const { api, client } = createTestClient();
    const onRejected = jest.fn();
    api.on('GET /me', stallRequest);

    client.GET('/me').catch(onRejected);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onRejected.mock.calls).toMatchObject(expected);
  });

  it('times out when the body stalls after the headers', async () => {
    jest.useFakeTimers();
    const onRejected = jest.fn();
    const { client } = createTestClient({
      fetch(_request, { signal }) {
        const response = new Response();
        response.text = () => rejectOnAbort(signal);
        return Promise.resolve(response);
      },
    });

    client.GET('/me').catch(onRejected);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(onRejected.mock.calls).toMatchObject([[{ code: 'request_timeout' }]]);
  });
});
