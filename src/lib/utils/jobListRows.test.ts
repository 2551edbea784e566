import { buildJob } from '../../../test/builders';
import type { Job } from '../api/models';
import { DEFAULT_JOB_FILTERS } from './jobFilters';
import { buildJobListRows } from './jobListRows';

function getRowKeys(jobs: Job[], filters = DEFAULT_JOB_FILTERS): string[] {
  return buildJobListRows(jobs, filters).map((row) => row.key);
}

describe('buildJobListRows', () => {
  // 17:00 on January 14 in Los Angeles.
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-15T01:00:00Z') }));

  it('inserts one header before each date', () => {
    const jobs = [
      buildJob({ id: 'a', date: '2027-01-15' }),
      buildJob({ id: 'b', date: '2027-01-15' }),
      buildJob({ id: 'c', date: '2027-01-17' }),
    ];

    expect(getRowKeys(jobs)).toEqual(['2027-01-15', 'a', 'b', '2027-01-17', 'c']);
  });

  it.each([
    ['America/Los_Angeles', ['2027-01-14', 'a']],
    ['Australia/Brisbane', []],
  ])('compares the date with today in the time zone %s of the job', (timeZone, expectedKeys) => {
    expect(getRowKeys([buildJob({ id: 'a', date: '2027-01-14', timeZone })])).toEqual(expectedKeys);
  });

  it('lists a job once when two pages contain it', () => {
    const jobs = [
      buildJob({ id: 'a', date: '2027-01-15' }),
      buildJob({ id: 'a', date: '2027-01-20' }),
    ];

    expect(getRowKeys(jobs)).toEqual(['2027-01-15', 'a']);
  });

  it('omits a job outside the filters', () => {
    expect(
      getRowKeys([buildJob({ category: 'moving' })], {
        ...DEFAULT_JOB_FILTERS,
        categories: ['painting'],
      }),
    ).toEqual([]);
  });
});
