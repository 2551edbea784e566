import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';

import { buildApplication, buildJob, buildPage } from '../../../test/builders';
import { createFakeApi, type FakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { Job } from '../../lib/api/models';
import { JobsScreen } from './JobsScreen';

const EMPTY_TITLE = 'No jobs nearby yet — widen your radius.';

async function renderJobs(jobs: Job[], nextCursor: string | null = null) {
  const api = createFakeApi();
  api.on('GET /jobs', ({ query }) =>
    query.cursor
      ? buildPage([buildJob({ id: 'last', title: 'Second page' })])
      : buildPage(jobs, nextCursor),
  );
  const controls = await renderScreen(JobsScreen, { api });
  await screen.findByText(jobs[0]?.title ?? EMPTY_TITLE);
  return { api, ...controls };
}

async function expectLastQuery(api: FakeApi, expected: object): Promise<void> {
  await waitFor(() => expect(api.getRequests('GET /jobs').at(-1)?.query).toMatchObject(expected));
}

async function openFilters() {
  fireEvent.press(screen.getByRole('button', { name: /^Filters/ }));
  await screen.findByRole('button', { name: 'Show jobs' });
}

// 20:30 on January 14 in Chicago, when it is already January 15 in UTC.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-15T02:30:00Z') }));

describe('list', () => {
  it('shows the pay, time, distance and employer rating of a job', async () => {
    await renderJobs([buildJob()]);

    const card = within(screen.getByRole('button', { name: /Help move a 2-bedroom/ }));
    for (const text of [
      '$25/hr',
      '$100 total',
      '8:00 AM · 4 hours',
      'Logan Square · 9 km',
      '4.9 (23)',
    ]) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  it("groups jobs by date, relative to today in the job's time zone", async () => {
    await renderJobs(
      ['2027-01-14', '2027-01-15', '2027-01-18'].map((date) =>
        buildJob({ id: `job-${date}`, title: date, date }),
      ),
    );

    const headings = screen.getAllByRole('heading').map((heading) => heading.children.at(0));
    expect(headings).toEqual(['Jobs near you', 'Today', 'Tomorrow', 'Mon, Jan\u00a018']);
  });

  it('changes Tomorrow to Today within a minute of midnight', async () => {
    await renderJobs([buildJob({ date: '2027-01-15' })]);
    jest.setSystemTime(new Date('2027-01-15T06:00:00Z'));

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('tags a job that the worker applied to', async () => {
    await renderJobs([buildJob({ application: buildApplication() })]);

    expect(screen.getByText('Applied')).toBeOnTheScreen();
  });

  it('opens Job detail', async () => {
    const { getCurrentRoute } = await renderJobs([buildJob()]);

    fireEvent.press(screen.getByRole('button', { name: /Help move a 2-bedroom/ }));

    expect(getCurrentRoute()).toEqual({ name: 'JobDetail', params: { jobId: 'job-1' } });
  });

  it('loads the next page at the end of the list', async () => {
    await renderJobs([buildJob()], 'cursor-2');

    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
  });

  it('refetches on pull to refresh', async () => {
    const { api } = await renderJobs([buildJob()]);
    api.on('GET /jobs', buildPage([buildJob({ title: 'Posted just now' })]));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Posted just now')).toBeOnTheScreen();
  });

  it('mounts fewer than 30 of 1,000 jobs', async () => {
    await renderJobs(
      Array.from({ length: 1000 }, (_, index) =>
        buildJob({ id: `job-${index}`, title: `Job ${index}` }),
      ),
    );

    expect(screen.getAllByText(/^Job \d+$/).length).toBeLessThan(30);
  });

  it('loads the list on Retry after a failed request', async () => {
    const api = createFakeApi();
    api.fail('GET /jobs', { status: 500, code: 'internal_error' });
    await renderScreen(JobsScreen, { api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.on('GET /jobs', buildPage([buildJob()]));

    fireEvent.press(retryButton);

    expect(await screen.findByText('Help move a 2-bedroom')).toBeOnTheScreen();
  });
});

describe('empty list', () => {
  it('widens the radius to 50 km', async () => {
    const { api } = await renderJobs([]);

    fireEvent.press(screen.getByRole('button', { name: 'Search within 50 km' }));

    await expectLastQuery(api, { radiusKm: '50' });
  });

  it('offers another area at the maximum radius', async () => {
    await renderJobs([]);

    fireEvent.press(screen.getByRole('button', { name: 'Search within 50 km' }));

    expect(await screen.findByRole('button', { name: 'Search another area' })).toBeOnTheScreen();
  });

  it('clears the categories on Clear filters', async () => {
    await renderJobs([]);
    fireEvent.press(screen.getByRole('checkbox', { name: 'Moving' }));

    fireEvent.press(await screen.findByText('Clear filters'));

    expect(screen.getByRole('checkbox', { name: 'All' })).toBeChecked();
  });

  it('opens Job alerts', async () => {
    const { getCurrentRoute } = await renderJobs([]);

    fireEvent.press(screen.getByRole('button', { name: 'Tell me about new jobs' }));

    expect(getCurrentRoute().name).toBe('JobAlerts');
  });
});

describe('filters', () => {
  it('searches every category and date within 25 km by default', async () => {
    const { api } = await renderJobs([]);

    expect(api.getRequests('GET /jobs').map(({ query }) => query)).toEqual([
      { lat: '41.85', lng: '-87.65', radiusKm: '25' },
    ]);
  });

  it('searches each selected category', async () => {
    const { api } = await renderJobs([]);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Moving' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Painting' }));

    await expectLastQuery(api, { category: ['moving', 'painting'] });
  });

  it('resolves Tomorrow in the time zone of the search centre', async () => {
    const { api } = await renderJobs([]);
    await openFilters();

    fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));
    fireEvent.press(screen.getByRole('button', { name: 'Show jobs' }));

    await expectLastQuery(api, { dateFrom: '2027-01-15', dateTo: '2027-01-15' });
  });

  it('searches a range that is picked on the calendar', async () => {
    const { api } = await renderJobs([]);
    await openFilters();

    fireEvent.press(screen.getByRole('radio', { name: 'Pick dates' }));
    fireEvent.press(await screen.findByRole('button', { name: /18 January 2027/ }));
    fireEvent.press(screen.getByRole('button', { name: /22 January 2027/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Show jobs' }));

    await expectLastQuery(api, { dateFrom: '2027-01-18', dateTo: '2027-01-22' });
  });

  it('moves a category that is picked in the sheet to the start of the chip row', async () => {
    await renderJobs([]);
    await openFilters();

    fireEvent.press(screen.getAllByRole('checkbox', { name: 'Hauling' }).at(-1)!);
    fireEvent.press(screen.getByRole('button', { name: 'Show jobs' }));

    const [, firstCategoryChip] = await screen.findAllByRole('checkbox');
    expect(firstCategoryChip).toHaveAccessibleName('Hauling');
  });

  it('offers a radius of 5, 10, 25 or 50 km', async () => {
    await renderJobs([]);

    await openFilters();

    expect(screen.getAllByRole('radio', { name: /^(5|10|25|50) km$/ })).toHaveLength(4);
  });

  it('restores the defaults on Clear', async () => {
    await renderJobs([]);
    await openFilters();
    fireEvent.press(screen.getByRole('radio', { name: '5 km' }));

    fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(screen.getByRole('radio', { name: '25 km' })).toBeChecked();
  });
});

describe('offline', () => {
  it('keeps the list under a banner with the time at which it was saved', async () => {
    const { setOffline } = await renderJobs([buildJob()]);

    setOffline(true);

    expect(screen.getByText(/^You're offline. Saved at \d/)).toBeOnTheScreen();
    expect(screen.getByText('Help move a 2-bedroom')).toBeOnTheScreen();
  });

  it('applies a category filter to the saved list', async () => {
    const { setOffline } = await renderJobs([
      buildJob(),
      buildJob({ id: 'job-2', category: 'painting', title: 'Paint a fence' }),
    ]);
    setOffline(true);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Painting' }));

    expect(await screen.findByText('Paint a fence')).toBeOnTheScreen();
    expect(screen.queryByText('Help move a 2-bedroom')).toBeNull();
  });

  it('filters the full saved list although a filtered list is newer', async () => {
    const { api, setOffline } = await renderJobs([buildJob()]);
    api.on(
      'GET /jobs',
      buildPage([buildJob({ id: 'job-2', category: 'painting', title: 'Paint' })]),
    );
    jest.setSystemTime(new Date('2027-01-15T02:35:00Z'));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Painting' }));
    await screen.findByText('Paint');
    setOffline(true);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Moving' }));

    expect(await screen.findByText('Help move a 2-bedroom')).toBeOnTheScreen();
  });

  it('omits a saved job whose date has passed', async () => {
    const { setOffline } = await renderJobs([buildJob({ date: '2027-01-15' })]);
    jest.setSystemTime(new Date('2027-01-16T12:00:00Z'));

    setOffline(true);

    expect(screen.queryByText('Help move a 2-bedroom')).toBeNull();
  });
});
