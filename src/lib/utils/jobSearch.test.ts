import { parseJobSearch } from './jobSearch';

describe('parseJobSearch', () => {
  it('restores a stored search', () => {
    const search = {
      area: {
        source: 'place',
        label: 'Cicero, IL',
        lat: 41.85,
        lng: -87.75,
        timeZone: 'America/Chicago',
      },
      filters: { radiusKm: 50, categories: ['moving'], dates: 'tomorrow' },
    };

    expect(parseJobSearch(JSON.stringify(search))).toEqual(search);
  });

  it('replaces a picked date range with anyDay', () => {
    const dates = { dateFrom: '2027-01-15', dateTo: '2027-01-18' };
    const json = JSON.stringify({
      area: { source: 'home' },
      filters: { radiusKm: 5, categories: [], dates },
    });

    expect(parseJobSearch(json).filters).toEqual({ radiusKm: 5, categories: [], dates: 'anyDay' });
  });

  it.each([null, '{', '{"area":{"source":"unknown"}}'])(
    'returns the default search for %s',
    (json) => {
      expect(parseJobSearch(json)).toEqual({
        area: { source: 'device' },
        filters: { radiusKm: 25, categories: [], dates: 'anyDay' },
      });
    },
  );
});
