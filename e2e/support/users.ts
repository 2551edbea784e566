import createClient from 'openapi-fetch';

import type { components, paths } from '../../src/lib/api/schema';
import type { TestServer } from './testServer';

type Schemas = components['schemas'];

const CHICAGO_PLACE_ID = '4887398';

/** An API client for arranging data. Its calls reject unless the status is 2xx. */
function createApi(server: TestServer, token?: string) {
  const api = createClient<paths>({
    baseUrl: server.url,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.use({
    async onResponse({ request, response }) {
      if (!response.ok)
        throw new Error(`${request.method} ${request.url}: ${await response.text()}`);
    },
  });
  return api;
}

export interface TestUser {
  id: string;
  token: string;
  api: ReturnType<typeof createApi>;
}

async function requestTestLogin(server: TestServer, login: 'worker' | 'employer' | 'new') {
  const { data } = await createApi(server).POST('/auth/social', {
    body: { provider: 'google', idToken: `test-login:${login}` },
  });
  return data!;
}

/** Marco (worker) or Dana (employer), after `server.seedDatabase()`. */
export async function signInSeededUser(
  server: TestServer,
  login: 'worker' | 'employer',
): Promise<TestUser> {
  const { token, user } = await requestTestLogin(server, login);
  return { id: user!.id, token, api: createApi(server, token) };
}

async function createUser(
  server: TestServer,
  profile: Partial<Schemas['OnboardingInput']> &
    Pick<Schemas['OnboardingInput'], 'displayName' | 'roles'>,
): Promise<TestUser> {
  const { token } = await requestTestLogin(server, 'new');
  const api = createApi(server, token);
  const { data } = await api.PUT('/me', {
    body: { homePlaceId: CHICAGO_PLACE_ID, hasAcceptedTerms: true, ...profile },
  });
  return { id: data!.id, token, api };
}

export function createWorker(
  server: TestServer,
  overrides: Partial<Schemas['OnboardingInput']> = {},
) {
  return createUser(server, { displayName: 'Marco R.', roles: ['worker'], ...overrides });
}

export function createEmployer(
  server: TestServer,
  overrides: Partial<Schemas['OnboardingInput']> = {},
) {
  return createUser(server, { displayName: 'Dana S.', roles: ['employer'], ...overrides });
}
