import { describe, expect, it } from 'vitest';
import type { Place } from '../../src/modules/places/schemas.ts';
import { createAccount } from '../support/users.ts';

async function searchPlaces(query: string, countryCode?: string): Promise<Place[]> {
  const account = await createAccount();
  const response = await account.get('/places', { query, countryCode }).expect(200);
  return response.body.items;
}

describe('GET /places', () => {
  it.each([
    ['san jose', 'San Jose, CA'],
    ['San José', 'San Jose, CA'],
    ['st louis', 'St. Louis, MO'],
    ['Saint Louis', 'St. Louis, MO'],
    ['ft worth', 'Fort Worth, TX'],
    ['springfield, il', 'Springfield, IL'],
    ['Springfield Illin', 'Springfield, IL'],
    ['jackson mi', 'Jackson, MI'],
    ['winston salem', 'Winston-Salem, NC'],
    ['ofallon mo', "O'Fallon, MO"],
    ['new york, ny', 'New York City, NY'],
    ['Nueva York', 'New York City, NY'],
    ['Ciudad de México', 'Mexico City, Mexico'],
    ['Guadalajara, Jalisco, Mexico', 'Guadalajara, Jalisco, Mexico'],
    ['san jose costa rica', 'San José, Costa Rica'],
    ['logan sq', 'Logan Square, IL'],
    ['Avondale, Chicago', 'Avondale, IL'],
    ['c', 'Chicago, IL'],
    ['ho', 'Houston, TX'],
    ['los', 'Los Angeles, CA'],
    ['chi', 'Chicago, IL'],
    ['02134', 'Allston, MA 02134'],
    ['60647-1234', 'Chicago, IL 60647'],
    ['60647 Chicago', 'Chicago, IL 60647'],
    ['6064', 'Chicago, IL 60640'],
    ['1100 Congress Ave, Austin TX 78701', 'Austin, TX 78701'],
    ['10001 Main St, Austin, TX, USA', 'Austin, TX'],
  ])('ranks first for "%s": %s', async (query, expectedLabel) => {
    const [place] = await searchPlaces(query);

    expect(place?.label).toBe(expectedLabel);
  });

  it.each([
    ['Pilsen, Chicago', 'Chicago, IL'],
    ['Wicker Park Chicago IL', 'Chicago, IL'],
    ['La Villita, Chicago, Illinois', 'Chicago, IL'],
    ['Downtown West Chicago IL', 'West Chicago, IL'],
    ['2418 N Spaulding Ave Chicago', 'Chicago, IL'],
    ['12 Main St Galena IL', 'Galena, IL'],
  ])('offers only the town of the unlisted place "%s"', async (query, expectedLabel) => {
    expect(await searchPlaces(query)).toMatchObject([{ label: expectedLabel }]);
  });

  it('offers the city of an unlisted place to a device from another country', async () => {
    expect(await searchPlaces('Pilsen, Chicago', 'MX')).toMatchObject([{ label: 'Chicago, IL' }]);
  });

  it.each(['Wicker Park', 'Zzyzx Valley', 'Zzyzx, PA'])(
    'offers no place for only the last word of "%s"',
    async (query) => {
      expect(await searchPlaces(query)).toEqual([]);
    },
  );

  it('returns the coordinates, time zone and currency of a ZIP code', async () => {
    expect(await searchPlaces('60647')).toEqual([
      {
        id: 'US-60647',
        label: 'Chicago, IL 60647',
        lat: 41.9209,
        lng: -87.7043,
        timeZone: 'America/Chicago',
        currency: 'USD',
      },
    ]);
  });

  it('ranks places in countryCode higher', async () => {
    const [place] = await searchPlaces('san jose', 'CR');

    expect(place).toMatchObject({ label: 'San José, Costa Rica', currency: 'CRC' });
  });

  it.each(['s', '6'])('returns 10 places for the prefix "%s"', async (query) => {
    expect(await searchPlaces(query)).toHaveLength(10);
  });

  it.each(['%', '_', '\\', '🌅', 'zzzzqqqq'])('returns no place for "%s"', async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  });
});
