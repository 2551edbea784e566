import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createDoneJob, createHire } from '../support/jobs.ts';
import { buildValidInput, operations, sendRequest, type Operation } from '../support/operations.ts';
import { context } from '../support/testServer.ts';
import { createClient } from '../support/users.ts';

const SEED = 20270114;
const UNKNOWN_ID = '7f1d9c52-3b0a-4e7e-9a55-0c6f1b2d3e4f';

// Values that a lenient schema accepts and PostgreSQL or a date library does not.
const BOUNDARY_NUMBERS = [-1, 5e-324, 2 ** 31, 1e308];
const BOUNDARY_VALUES_BY_TYPE: Record<string, unknown[]> = {
  number: BOUNDARY_NUMBERS,
  integer: BOUNDARY_NUMBERS,
  date: ['0000-01-01', '0001-01-01', '2027-02-30', '9999-12-31'],
  uuid: [UNKNOWN_ID],
  array: [[], [UNKNOWN_ID]],
};
const BOUNDARY_SORT_KEYS = [
  [1e308],
  ['0000-01-01T00:00:00.000Z'],
  ['0000-01-01', 0],
  ['2027-01-15', 5e-324],
  [2 ** 31, '2027-01-15T00:00:00.000Z'],
  [2 ** 31, 0],
  [0, 1e308],
];

const textArbitrary = fc.string({ unit: 'binary' });
const bodyValueArbitrary = fc.oneof(textArbitrary, fc.jsonValue({ maxDepth: 2 }));

type Field = Operation['fields'][number];

function encodeCursor(sortKey: unknown[]) {
  return Buffer.from(JSON.stringify([...sortKey, UNKNOWN_ID])).toString('base64url');
}

function generateValues({ part, name, type }: Field, seed: number): unknown[] {
  if (name === 'cursor') return BOUNDARY_SORT_KEYS.map(encodeCursor);
  const emptyValues = part === 'body' ? [null, ''] : [''];
  const arbitrary = part === 'body' ? bodyValueArbitrary : textArbitrary;
  return [
    ...emptyValues,
    ...(BOUNDARY_VALUES_BY_TYPE[type] ?? []),
    ...fc.sample(arbitrary, { seed, numRuns: 2 }),
  ];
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

  return ({ part, name }: Field, value: unknown) => {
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
  // A 429 would keep a value from reaching its handler.
  beforeEach(() => {
    const consumePoints = vi.spyOn(context.rateLimiter, 'consumePoints').mockResolvedValue();
    return () => consumePoints.mockRestore();
  });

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

    for (const [index, field] of operation.fields.entries()) {
      for (const value of generateValues(field, SEED + index)) {
        const response = await sendWithField(field, value);

        expect(response.status, `${field.name} = ${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  });
});
