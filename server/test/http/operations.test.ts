import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createDoneJob, createHire } from '../support/jobs.ts';
import { buildValidInput, operations, sendRequest, type Operation } from '../support/operations.ts';
import { db } from '../support/testServer.ts';
import { createClient } from '../support/users.ts';

const SEED = 20270114;
const UNKNOWN_ID = '7f1d9c52-3b0a-4e7e-9a55-0c6f1b2d3e4f';

/** Values that a lenient schema accepts and PostgreSQL or a date library does not. */
const BOUNDARY_VALUES = [
  null,
  '',
  'a\0b',
  -1,
  0.5,
  5e-324,
  2 ** 31,
  1e308,
  '0000-01-01',
  '0001-01-01',
  '2027-02-30',
  '9999-12-31',
  UNKNOWN_ID,
];
const SORT_KEY_VALUES = [
  ...BOUNDARY_VALUES,
  0,
  true,
  '2027-01-15',
  '2027-01-15T00:00:00.000Z',
  '0000-01-01T00:00:00.000Z',
];

function encodeCursor(sortKey: unknown[]) {
  return Buffer.from(JSON.stringify([...sortKey, UNKNOWN_ID])).toString('base64url');
}

const cursorArbitrary = fc
  .array(fc.constantFrom(...SORT_KEY_VALUES), { minLength: 1, maxLength: 2 })
  .map(encodeCursor);
const textArbitrary = fc.string({ unit: 'binary' });
const bodyValueArbitrary = fc.oneof(textArbitrary, fc.jsonValue({ maxDepth: 2 }));

type Field = Operation['fields'][number];

function generateValues({ part, name }: Field): unknown[] {
  if (name === 'cursor') return fc.sample(cursorArbitrary, { seed: SEED, numRuns: 60 });
  const arbitrary = part === 'body' ? bodyValueArbitrary : textArbitrary;
  return [...BOUNDARY_VALUES, ...fc.sample(arbitrary, { seed: SEED, numRuns: 6 })];
}

/** Returns a function that sends a valid request, as a permitted user, with one field replaced. */
async function createRequestSender(operation: Operation) {
  const createFixture = operation.id === 'createRating' ? createDoneJob : createHire;
  const { employer, worker, job, application } = await createFixture({ workersNeeded: 2 });
  const client = operation.id === 'updateApplicationNote' ? worker : employer;
  const ids = {
    jobId: job.id,
    applicationId: application.id,
    conversationId: application.conversationId,
    userId: worker.id,
  };

  return async ({ part, name }: Field, value: unknown) => {
    // A 429 would keep the value from reaching the handler.
    if (operation.method === 'post') await db.deleteFrom('rateLimits').execute();
    const input = buildValidInput(operation, ids);
    return sendRequest(client, operation, { ...input, [part]: { ...input[part], [name]: value } });
  };
}

describe('authentication', () => {
  it('has only the intended public operations', () => {
    const publicIds = operations.filter(({ isPublic }) => isPublic).map(({ id }) => id);

    expect(publicIds).toEqual([
      'requestSignInCode',
      'verifySignInCode',
      'signInWithProvider',
      'getPhoto',
      'getHealth',
    ]);
  });

  it.each(operations.filter(({ isPublic }) => !isPublic))(
    'returns 401 for $id without a token',
    async ({ method, path }) => {
      const url = path.replace(/\{\w+\}/, UNKNOWN_ID);

      await createClient()[method](url).expect(401);
    },
  );
});

describe.each(operations.filter(({ fields }) => fields.length > 0))('$id', (operation) => {
  it('returns a 400 that names only the field with an invalid value', async () => {
    const sendWithField = await createRequestSender(operation);

    for (const field of operation.fields) {
      const response = await sendWithField(field, 'invalid\0value');

      expect([response.status, Object.keys(response.body.errors ?? {})]).toEqual([
        400,
        [field.name],
      ]);
    }
  });

  it('never returns a 5xx for a generated value', async () => {
    const sendWithField = await createRequestSender(operation);

    for (const field of operation.fields) {
      for (const value of generateValues(field)) {
        const response = await sendWithField(field, value);

        expect(response.status, `${field.name} = ${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  });
});
