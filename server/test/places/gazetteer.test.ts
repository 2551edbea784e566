import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Database } from '../../src/db/database.ts';
import { loadGazetteer } from '../../src/modules/places/gazetteer.ts';
import { findPlace } from '../../src/modules/places/queries.ts';
import { db } from '../support/testServer.ts';
import { CHICAGO_PLACE_ID } from '../support/users.ts';

const NEW_VERSION = gzipSync(
  'US-99501\tRenamed\t61.2\t-149.9\tAmerica/Anchorage\tUSD\tUS\t0\t99501\t\t',
);

describe('loadGazetteer', () => {
  // Places are not reset between tests, so each test's changes are rolled back.
  let transaction: Database;
  beforeEach(async () => {
    const controlledTransaction = await db.startTransaction().execute();
    transaction = controlledTransaction;
    return () => controlledTransaction.rollback().execute();
  });

  it('updates a place from a new version', async () => {
    await loadGazetteer(transaction, NEW_VERSION);

    expect(await findPlace(transaction, 'US-99501')).toMatchObject({ label: 'Renamed' });
  });

  it('keeps a place that the new version omits', async () => {
    await loadGazetteer(transaction, NEW_VERSION);

    expect(await findPlace(transaction, CHICAGO_PLACE_ID)).toMatchObject({ label: 'Chicago, IL' });
  });

  it('skips a version that is already loaded', async () => {
    await loadGazetteer(transaction, NEW_VERSION);
    await transaction.deleteFrom('places').where('id', '=', 'US-99501').execute();

    await loadGazetteer(transaction, NEW_VERSION);

    expect(await findPlace(transaction, 'US-99501')).toBeUndefined();
  });
});
