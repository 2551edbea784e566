import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob, buildJobPin, buildPage } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { createFakeMapService } from '../../../test/fakes/map';
import { renderComponent, renderScreen } from '../../../test/renderScreen';
import type { JobPin } from '../../lib/api/models';
import { JobsScreen } from './JobsScreen';
import { MapScreen } from './MapScreen';

const FAILURE_TITLE = "The map didn't load";
const PAINTING_PIN = buildJobPin({
  lat: 41.8,
  lng: -87.6,
  job: { category: 'painting', payType: 'fixed', payCents: 14_000, currency: 'USD' },
});

async function renderMap(pins: JobPin[]) {
  const api = createFakeApi();
  api.on('GET /jobs/pins', buildPage(pins));
  api.on('GET /jobs', buildPage([buildJob()]));
  const map = createFakeMapService();
  const controls = await renderScreen(MapScreen, { api, services: { map } });
  await waitFor(() => expect(map.moveToRegion).toHaveBeenCalled());
  return { api, map, ...controls };
}

async function selectPin(label: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await screen.findByText('View job');
}

function panMap(lat: number, lng: number, delta = 0.2): void {
  fireEvent(screen.getByTestId('map'), 'regionChange', {
    lat,
    lng,
    latDelta: delta,
    lngDelta: delta,
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T15:00:00Z') }));

describe('pins', () => {
  it('shows the category and pay at the approximate point', async () => {
    await renderMap([buildJobPin(), PAINTING_PIN]);

    expect(screen.getByTestId('marker:41.92,-87.7')).toHaveAccessibleName('Moving, $25/hr');
    expect(screen.getByTestId('marker:41.8,-87.6')).toHaveAccessibleName('Painting, $140');
  });

  it('opens Job detail from the card of a pin', async () => {
    const { getCurrentRoute } = await renderMap([buildJobPin()]);
    await selectPin('Moving, $25/hr');

    fireEvent.press(screen.getByRole('button', { name: 'View job' }));

    expect(getCurrentRoute()).toEqual({ name: 'JobDetail', params: { jobId: 'job-1' } });
  });

  it('centres the map on a selected pin', async () => {
    const { map } = await renderMap([PAINTING_PIN]);

    await selectPin('Painting, $140');

    expect(map.moveToPoint.mock.lastCall).toMatchObject([{ lat: 41.8, lng: -87.6 }]);
  });

  it('closes the card on a press outside every marker', async () => {
    await renderMap([PAINTING_PIN]);
    await selectPin('Painting, $140');

    fireEvent.press(screen.getByTestId('map'));

    expect(screen.queryByText('View job')).toBeNull();
  });

  it('mounts a new marker after the existing ones', async () => {
    const { api, queryClient } = await renderMap([PAINTING_PIN]);
    panMap(41.85, -87.65);
    api.on('GET /jobs/pins', buildPage([buildJobPin(), PAINTING_PIN]));

    await act(() => queryClient.refetchQueries({ queryKey: ['jobs'] }));
    await screen.findByTestId('marker:41.92,-87.7');

    expect(screen.getAllByTestId(/^marker:/).at(-1)).toHaveAccessibleName('Moving, $25/hr');
  });

  it('splits a cluster into its pins on press', async () => {
    await renderMap([buildJobPin(), buildJobPin({ lng: -87.71 })]);

    fireEvent.press(screen.getByRole('button', { name: '2 jobs, zoom in' }));

    expect(screen.getAllByRole('button', { name: 'Moving, $25/hr' })).toHaveLength(2);
  });

  it('mounts at most 60 markers for 5,000 points', async () => {
    await renderMap(
      Array.from({ length: 5000 }, (_, index) =>
        buildJobPin({ lat: 41.5 + (index % 71) / 100, lng: -88 + Math.floor(index / 71) / 100 }),
      ),
    );

    panMap(41.85, -87.65, 0.5);

    expect(screen.getAllByTestId(/^marker:/).length).toBeLessThanOrEqual(60);
  });

  it('renders only the selected marker again, and remounts none', async () => {
    const { map } = await renderMap([buildJobPin(), PAINTING_PIN]);
    map.onMarkerRender.mockClear();
    map.onMarkerMount.mockClear();

    await selectPin('Painting, $140');

    expect(map.onMarkerRender.mock.calls).toEqual([['Painting, $140']]);
    expect(map.onMarkerMount).not.toHaveBeenCalled();
  });

  it('offers another area when the maximum radius has no pin', async () => {
    await renderMap([]);

    fireEvent.press(screen.getByRole('button', { name: 'Search within 50 km' }));

    expect(await screen.findByText('Search another area')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('centres the map on the home area', async () => {
    const { map } = await renderMap([buildJobPin()]);

    expect(map.moveToRegion.mock.calls).toMatchObject([[{ lat: 41.85, lng: -87.65 }]]);
  });

  it('does not move the camera when a refetch adds a pin', async () => {
    const { api, map, queryClient } = await renderMap([buildJobPin()]);
    api.on('GET /jobs/pins', buildPage([buildJobPin(), PAINTING_PIN]));

    await act(() => queryClient.refetchQueries({ queryKey: ['jobs'] }));
    await screen.findByTestId('marker:41.8,-87.6');

    expect(map.moveToRegion).toHaveBeenCalledTimes(1);
  });

  it('names the search centre before a pan', async () => {
    await renderMap([buildJobPin()]);

    expect(
      screen.getByRole('button', { name: /^Change search area: Chicago, IL/ }),
    ).toBeOnTheScreen();
  });

  it('searches from the rounded centre of a panned map without moving the camera', async () => {
    const { api, map } = await renderMap([]);
    panMap(42.0412, -87.6877);

    fireEvent.press(screen.getByRole('button', { name: 'Search this area' }));
    await screen.findByText('No matching jobs within 25 km.');

    expect(api.getRequests('GET /jobs/pins').at(-1)?.query).toMatchObject({
      lat: '42.04',
      lng: '-87.69',
    });
    expect(map.moveToRegion).toHaveBeenCalledTimes(1);
  });

  it('returns from a searched area to the home area on recentre', async () => {
    const { map } = await renderMap([buildJobPin()]);
    panMap(42.04, -87.69);
    fireEvent.press(screen.getByRole('button', { name: 'Search this area' }));
    map.moveToRegion.mockClear();

    fireEvent.press(screen.getByRole('button', { name: 'Center the map' }));

    await waitFor(() =>
      expect(map.moveToRegion.mock.calls).toMatchObject([[{ lat: 41.85, lng: -87.65 }]]),
    );
  });

  it('shares its filters with the list', async () => {
    const api = createFakeApi();
    api.on('GET /jobs', buildPage([]));
    api.on('GET /jobs/pins', buildPage([buildJobPin()]));
    await renderComponent(
      <>
        <JobsScreen />
        <MapScreen />
      </>,
      { api },
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Search within 50 km' }));

    await waitFor(() =>
      expect(api.getRequests('GET /jobs/pins').at(-1)?.query).toMatchObject({ radiusKm: '50' }),
    );
  });
});

describe('load failure', () => {
  it('offers the list at once when the build has no key', async () => {
    const { getCurrentRoute } = await renderScreen(MapScreen, {
      services: { map: createFakeMapService('missingKey') },
    });

    fireEvent.press(screen.getByRole('button', { name: 'See the list' }));

    expect(getCurrentRoute()).toEqual({ name: 'Home', params: { screen: 'Jobs' } });
  });

  it.each([
    [9_999, 0],
    [10_000, 1],
  ])('after %i ms without a load event shows %i messages', async (elapsedMs, expectedCount) => {
    await renderScreen(MapScreen, { services: { map: createFakeMapService('neverLoads') } });

    await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

    expect(screen.queryAllByText(FAILURE_TITLE)).toHaveLength(expectedCount);
  });

  it('keeps a loaded map past the timeout', async () => {
    await renderMap([]);

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('shows the message when the map throws during render', async () => {
    jest.spyOn(console, 'error').mockImplementation();

    await renderScreen(MapScreen, { services: { map: createFakeMapService('renderError') } });

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });
});
