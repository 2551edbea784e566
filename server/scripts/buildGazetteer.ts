import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { GAZETTEER_URL } from '../src/modules/places/gazetteer.ts';
import { toSearchKey } from '../src/modules/places/searchKey.ts';
import { downloadGeoNames, type Town, type ZipCode } from './geoNames.ts';

const FULLY_COVERED_COUNTRY_CODES = ['US', 'CA'];
const MIN_POPULATION_ELSEWHERE = 1_000;
/** A city is also found by its alternate names, and qualifies the neighbourhoods around it. */
const MIN_CITY_POPULATION = 250_000;
const MAX_NEIGHBOURHOOD_DISTANCE_DEGREES = 0.3;
const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;

interface Point {
  lat: number;
  lng: number;
}

interface Entry extends Point {
  id: string;
  label: string;
  timeZone: string;
  countryCode: string;
  population: number;
  nameKey: string;
  alternateNameKeys: string[];
  regionKeys: string[];
}

const { towns, zipCodes, regionNames, currencies } = await downloadGeoNames();
const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const usTowns = towns.filter((town) => town.countryCode === 'US');
const cities = towns.filter(isCity);

function isCity(town: Town): boolean {
  return town.population >= MIN_CITY_POPULATION && !town.isNeighbourhood;
}

function isIncluded(town: Town): boolean {
  return (
    FULLY_COVERED_COUNTRY_CODES.includes(town.countryCode) ||
    town.population >= MIN_POPULATION_ELSEWHERE
  );
}

/** Equirectangular approximation, which is enough to compare nearby points. */
function getDistanceDegrees(from: Point, to: Point): number {
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180));
}

function findNearestTown(point: Point, candidates: Town[]): Town | undefined {
  const distances = candidates.map((candidate) => getDistanceDegrees(point, candidate));
  return candidates[distances.indexOf(Math.min(...distances))];
}

function findParentCity(town: Town): Town | undefined {
  if (!town.isNeighbourhood) return undefined;
  const nearbyCities = cities.filter(
    (city) =>
      city.regionCode === town.regionCode &&
      getDistanceDegrees(town, city) <= MAX_NEIGHBOURHOOD_DISTANCE_DEGREES,
  );
  return findNearestTown(town, nearbyCities);
}

function getRegionName(town: Town): string {
  return regionNames.get(`${town.countryCode}.${town.regionCode}`) ?? '';
}

function getCountryName(town: Town): string {
  return countryNames.of(town.countryCode) ?? town.countryCode;
}

function formatLabel(town: Town): string {
  if (town.countryCode === 'US') return `${town.name}, ${town.regionCode}`;
  const parts = new Set([town.name, getRegionName(town), getCountryName(town)]);
  return [...parts].filter((part) => part !== '').join(', ');
}

function toUniqueKeys(texts: string[]): string[] {
  return [...new Set(texts.map(toSearchKey))].filter((key) => key !== '');
}

/** Lists what may follow the name in a query: city, region and country, each optional. */
function getRegionKeys(town: Town, cityName = ''): string[] {
  const isUs = town.countryCode === 'US';
  const regions = ['', getRegionName(town), ...(isUs ? [town.regionCode] : [])];
  const countries = ['', isUs ? 'USA' : getCountryName(town)];
  return toUniqueKeys(
    ['', cityName].flatMap((city) =>
      regions.flatMap((region) => countries.map((country) => `${city} ${region} ${country}`)),
    ),
  );
}

function getAlternateNameKeys(town: Town): string[] {
  if (!isCity(town)) return [];
  // "NYC" is a name in use, whereas "LOS" would offer Lagos to someone typing Los Angeles.
  const names = town.alternateNames.filter(
    (name) => town.countryCode === 'US' || !AIRPORT_CODE_PATTERN.test(name),
  );
  return toUniqueKeys(names).filter((key) => /^[a-z]+$/.test(key));
}

function buildTownEntry(town: Town): Entry {
  return {
    ...town,
    label: formatLabel(town),
    nameKey: toSearchKey(town.name),
    alternateNameKeys: getAlternateNameKeys(town),
    regionKeys: getRegionKeys(town, findParentCity(town)?.name),
  };
}

/** Returns null for a ZIP code outside the states, such as a military one. */
function buildZipCodeEntry(zipCode: ZipCode): Entry | null {
  const stateTowns = usTowns.filter((town) => town.regionCode === zipCode.regionCode);
  const nearestTown = findNearestTown(zipCode, stateTowns);
  if (!nearestTown) return null;
  return {
    id: `US-${zipCode.code}`,
    label: `${zipCode.townName}, ${zipCode.regionCode} ${zipCode.code}`,
    lat: zipCode.lat,
    lng: zipCode.lng,
    timeZone: nearestTown.timeZone,
    countryCode: 'US',
    population: 0,
    nameKey: zipCode.code,
    alternateNameKeys: [],
    regionKeys: [],
  };
}

function formatLine(entry: Entry): string {
  const currency = currencies[entry.countryCode];
  if (!currency) throw new Error(`No currency for countryCode "${entry.countryCode}"`);
  return [
    entry.id,
    entry.label,
    entry.lat,
    entry.lng,
    entry.timeZone,
    currency,
    entry.countryCode,
    entry.population,
    entry.nameKey,
    entry.alternateNameKeys.join(' '),
    entry.regionKeys.join(' '),
  ].join('\t');
}

const entries = [
  ...towns.filter(isIncluded).map(buildTownEntry),
  ...zipCodes.map(buildZipCodeEntry).filter((entry) => entry !== null),
];
writeFileSync(GAZETTEER_URL, gzipSync(entries.map(formatLine).join('\n'), { level: 9 }));
console.log(`Wrote ${entries.length} places to ${GAZETTEER_URL.pathname}`);
