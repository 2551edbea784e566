import { expect, it } from 'vitest';
import { createClient } from './support/users.ts';

it('returns 200 while the database is reachable', async () => {
  const response = await createClient().get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});
