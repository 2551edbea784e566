import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Place } from './schemas.ts';
import type { SearchTerms } from './searchTerms.ts';

const PLACE_COLUMNS = ['id', 'label', 'lat', 'lng', 'timeZone', 'currency'] as const;
const MAX_RESULT_COUNT = 10;

// A place scores log10 of its population, so a bonus of 1 outweighs ten times the population.
const EXACT_NAME_BONUS = 1.5;
const EXACT_REGION_BONUS = 4;
const COUNTRY_BONUS = 1.5;

/** One or two letters match thousands of places, of which only large ones can rank first. */
const MIN_POPULATION_BY_PREFIX_LENGTH: Record<number, number> = { 1: 100_000, 2: 10_000 };
/** Many small towns are named by a common word, such as the last one of "Noe Valley". */
const MIN_FALLBACK_POPULATION = 25_000;
/** A phone often keeps the region of the country that its owner came from. */
const MIN_FOREIGN_FALLBACK_POPULATION = 250_000;

export interface PlaceRow extends Place {
  countryCode: string;
}

export function findPlace(db: Database, placeId: string): Promise<PlaceRow | undefined> {
  return db
    .selectFrom('places')
    .select([...PLACE_COLUMNS, 'countryCode'])
    .where('id', '=', placeId)
    .executeTakeFirst();
}

function buildNameMatch(nameKey: string): RawBuilder<SqlBool> {
  return sql`(name_key = ${nameKey} OR alternate_name_keys @> ARRAY[${nameKey}])`;
}

function buildPrefixMatch(prefix: string): RawBuilder<SqlBool> {
  const isZipCodePrefix = /^\d/.test(prefix);
  const minPopulation = isZipCodePrefix ? 0 : (MIN_POPULATION_BY_PREFIX_LENGTH[prefix.length] ?? 0);
  return sql`(starts_with(name_key, ${prefix}) AND population >= ${minPopulation})`;
}

function buildIsLargeTown(countryCode: string): RawBuilder<SqlBool> {
  return sql`(
    (country_code = ${countryCode} AND population >= ${MIN_FALLBACK_POPULATION})
    OR population >= ${MIN_FOREIGN_FALLBACK_POPULATION}
  )`;
}

function buildSearchFilter(terms: SearchTerms, countryCode: string): RawBuilder<SqlBool> {
  const nameMatch = buildNameMatch(terms.nameKey);
  const unqualifiedMatch = terms.isFallback
    ? sql`(${nameMatch} AND ${buildIsLargeTown(countryCode)})`
    : sql`(${nameMatch} OR ${buildPrefixMatch(terms.nameKey)})`;
  const qualifiedMatches = terms.qualifiedNames.map(
    ({ nameKey, regionPrefix }) => sql`(
      ${buildNameMatch(nameKey)}
      AND EXISTS (SELECT FROM unnest(region_keys) AS key WHERE starts_with(key, ${regionPrefix}))
    )`,
  );
  return sql`(${sql.join([unqualifiedMatch, ...qualifiedMatches], sql` OR `)})`;
}

function buildScore(
  { nameKey, qualifiedNames }: SearchTerms,
  countryCode: string,
): RawBuilder<number> {
  const regionKeys = qualifiedNames.map(({ regionPrefix }) => regionPrefix);
  return sql`(
    log(population + 1)
    + (name_key = ${nameKey})::integer * ${EXACT_NAME_BONUS}::float8
    + (region_keys && ${regionKeys})::integer * ${EXACT_REGION_BONUS}::float8
    + (country_code = ${countryCode})::integer * ${COUNTRY_BONUS}::float8
  )`;
}

export function findMatchingPlaces(
  db: Database,
  terms: SearchTerms,
  countryCode: string,
): Promise<Place[]> {
  return db
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where(buildSearchFilter(terms, countryCode))
    .orderBy(buildScore(terms, countryCode), 'desc')
    .orderBy('nameKey')
    .orderBy('id')
    .limit(MAX_RESULT_COUNT)
    .execute();
}
