import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

export const GAZETTEER_URL = new URL('../../../data/gazetteer.tsv.gz', import.meta.url);

/**
 * Loads `compressedFile` unless this version is already loaded. A place that a newer version
 * omits is kept, because jobs and users may reference it.
 */
export async function loadGazetteer(transaction: Database, compressedFile: Buffer): Promise<void> {
  const checksum = createHash('sha256').update(compressedFile).digest('hex');
  const loadedVersion = await transaction
    .selectFrom('gazetteerVersion')
    .select('checksum')
    .executeTakeFirst();
  if (loadedVersion?.checksum === checksum) return;

  await upsertPlaces(transaction, gunzipSync(compressedFile).toString('utf8'));
  await transaction.deleteFrom('gazetteerVersion').execute();
  await transaction.insertInto('gazetteerVersion').values({ checksum }).execute();
  await sql`ANALYZE places`.execute(transaction);
}

/** PostgreSQL splits `tsv` itself, so the load is one statement with one parameter. */
async function upsertPlaces(db: Database, tsv: string): Promise<void> {
  await sql`
    INSERT INTO places (
      id, label, lat, lng, time_zone, currency, country_code, population,
      name_key, alternate_name_keys, region_keys
    )
    SELECT
      fields[1], fields[2], fields[3]::float8, fields[4]::float8, fields[5], fields[6], fields[7],
      fields[8]::integer, fields[9], string_to_array(nullif(fields[10], ''), ' '),
      string_to_array(fields[11], ' ')
    FROM string_to_table(${tsv}, ${'\n'}) AS line, string_to_array(line, ${'\t'}) AS fields
    ON CONFLICT (id) DO UPDATE SET
      label = excluded.label, lat = excluded.lat, lng = excluded.lng,
      time_zone = excluded.time_zone, currency = excluded.currency,
      country_code = excluded.country_code, population = excluded.population,
      name_key = excluded.name_key, alternate_name_keys = excluded.alternate_name_keys,
      region_keys = excluded.region_keys
  `.execute(db);
}
