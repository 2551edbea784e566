import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createSession } from '../../src/http/authentication.ts';
import { clock, db, server } from './testServer.ts';

export const CHICAGO_PLACE_ID = '4887398';
export const LOGAN_SQUARE_PLACE_ID = '4900358';

export function createClient(token?: string, baseUrl = server.url) {
  const request = supertest(baseUrl);
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return {
    get: (path: string, query = {}) => request.get(path).set(headers).query(query),
    post: (path: string, body?: object) => request.post(path).set(headers).send(body),
    put: (path: string, body?: object) => request.put(path).set(headers).send(body),
    patch: (path: string, body?: object) => request.patch(path).set(headers).send(body),
    delete: (path: string) => request.delete(path).set(headers),
  };
}

/** A signed-in account that has not onboarded. */
export async function createAccount(email = `${randomUUID()}@example.com`) {
  const account = await db
    .insertInto('accounts')
    .values({ email, createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = await createSession(db, account.id, clock.now());
  return { ...createClient(token), accountId: account.id, email, token };
}

type UserOverrides = { email?: string } & Record<string, unknown>;

async function createUser({ email, ...profile }: UserOverrides) {
  const account = await createAccount(email);
  const response = await account
    .put('/me', { homePlaceId: CHICAGO_PLACE_ID, hasAcceptedTerms: true, ...profile })
    .expect(200);
  return { ...account, id: response.body.id as string };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export function createWorker(overrides: UserOverrides = {}) {
  return createUser({ displayName: 'Marco R.', roles: ['worker'], ...overrides });
}

export function createEmployer(overrides: UserOverrides = {}) {
  return createUser({ displayName: 'Dana S.', roles: ['employer'], ...overrides });
}
