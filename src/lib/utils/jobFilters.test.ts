import {
  countActiveFilters,
  DEFAULT_JOB_FILTERS,
  matchesFilters,
  resolveDateRange,
  selectRangeDate,
  type JobFilters,
} from './jobFilters';

describe('resolveDateRange', () => {
  it.each([
    ['anyDay', null],
    ['today', { dateFrom: '2027-01-31', dateTo: '2027-01-31' }],
    ['tomorrow', { dateFrom: '2027-02-01', dateTo: '2027-02-01' }],
    ['next7Days', { dateFrom: '2027-01-31', dateTo: '2027-02-06' }],
  ] as const)('resolves the %s preset', (preset, expected) => {
    expect(resolveDateRange(preset, '2027-01-31')).toEqual(expected);
  });
});

describe('selectRangeDate', () => {
  it('extends a one-day range to a later date', () => {
    const range = selectRangeDate({ dateFrom: '2027-01-15', dateTo: '2027-01-15' }, '2027-01-18');

    expect(range).toEqual({ dateFrom: '2027-01-15', dateTo: '2027-01-18' });
  });

  it.each([
    ['there is no range', null],
    ['the date precedes the range', { dateFrom: '2027-01-20', dateTo: '2027-01-20' }],
    ['the range is complete', { dateFrom: '2027-01-15', dateTo: '2027-01-16' }],
  ])('starts a new range when %s', (_condition, range) => {
    expect(selectRangeDate(range, '2027-01-18')).toEqual({
      dateFrom: '2027-01-18',
      dateTo: '2027-01-18',
    });
  });
});

describe('countActiveFilters', () => {
  it.each<[JobFilters, number]>([
    [{ radiusKm: 25, categories: [], dates: 'anyDay' }, 0],
    [{ radiusKm: 25, categories: ['moving', 'hauling'], dates: 'anyDay' }, 1],
    [{ radiusKm: 5, categories: ['moving'], dates: 'today' }, 3],
  ])('counts %j as %i', (filters, expected) => {
    expect(countActiveFilters(filters)).toBe(expected);
  });
});

describe('matchesFilters', () => {
  it.each<[Partial<JobFilters>, boolean]>([
    [{}, true],
    [{ categories: ['moving', 'hauling'] }, true],
    [{ categories: ['painting'] }, false],
    [{ dates: 'tomorrow' }, true],
    [{ dates: 'today' }, false],
    [{ dates: { dateFrom: '2027-01-16', dateTo: '2027-01-20' } }, false],
  ])("matches tomorrow's moving job against %j: %s", (overrides, expected) => {
    const filters = { ...DEFAULT_JOB_FILTERS, ...overrides };

    expect(matchesFilters({ category: 'moving', date: '2027-01-15' }, filters, '2027-01-14')).toBe(
      expected,
    );
  });
});
