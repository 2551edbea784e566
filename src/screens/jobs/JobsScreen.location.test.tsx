import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildJob, buildPage, buildPlace } from '../../../test/builders';
import { createFakeApi, stallRequest, type FakeApi } from '../../../test/fakes/api';
import { createFakeLocationService, type FakeLocationState } from '../../../test/fakes/location';
import { renderComponent, renderScreen } from '../../../test/renderScreen';
import { AreaSheet } from '../../components/jobSearch/AreaSheet';
import { JobsScreen } from './JobsScreen';

const HOME_QUERY = { lat: '41.85', lng: '-87.65' };
const DEVICE_POSITION = { lat: 41.94812, lng: -87.65567 };
const DEVICE_QUERY = { lat: '41.95', lng: '-87.66' };

async function renderJobs(locationState: Partial<FakeLocationState>) {
  const api = createFakeApi();
  api.on('GET /jobs', buildPage([buildJob()]));
  const location = createFakeLocationService(locationState);
  const controls = await renderScreen(JobsScreen, { api, services: { location } });
  await screen.findByText('Help move a 2-bedroom');
  return { api, location, ...controls };
}

async function expectSearchCentre(api: FakeApi, expected: object): Promise<void> {
  await waitFor(() => expect(api.getRequests('GET /jobs').at(-1)?.query).toMatchObject(expected));
}

async function openAreaSheet(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: /^Change search area/ }));
  await screen.findByRole('button', { name: 'Show jobs' });
}

function returnToForeground(): void {
  act(() => focusManager.onFocus());
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T15:00:00Z') }));

describe.each<[string, Partial<FakeLocationState>, string]>([
  [
    'the permission is undetermined',
    { permission: 'undetermined', currentPosition: DEVICE_POSITION },
    "We'll ask for your permission.",
  ],
  [
    'the permission is denied',
    { permission: 'denied', currentPosition: DEVICE_POSITION },
    "Sunup isn't allowed to use your location.",
  ],
  [
    'the permission is blocked',
    { permission: 'blocked' },
    'Location is turned off for Sunup in Settings.',
  ],
  [
    'location services are off',
    { permission: 'granted', isEnabled: false, lastKnownPosition: DEVICE_POSITION },
    "Your phone's location is turned off.",
  ],
  ['there is no fix', { permission: 'granted' }, "We couldn't find your location."],
  [
    'the position request never settles',
    { permission: 'granted', currentPosition: 'pending' },
    'Finding your location…',
  ],
])('when %s', (_condition, locationState, expectedReason) => {
  it('searches from the home area and names it in the header', async () => {
    const { api } = await renderJobs(locationState);

    await expectSearchCentre(api, HOME_QUERY);
    expect(
      screen.getByRole('button', { name: 'Change search area: Chicago, IL, within 25 km' }),
    ).toBeOnTheScreen();
  });

  it('states the reason in the area sheet', async () => {
    const location = createFakeLocationService(locationState);

    await renderComponent(<AreaSheet isVisible onClose={jest.fn()} />, { services: { location } });

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('with a device position', () => {
  it('sends the position rounded to 2 decimals, and names it in the header', async () => {
    const { api } = await renderJobs({ permission: 'granted', currentPosition: DEVICE_POSITION });

    await expectSearchCentre(api, DEVICE_QUERY);
    expect(screen.getByText('Your location')).toBeOnTheScreen();
  });

  it('searches from the last known position while the position request is pending', async () => {
    const { api } = await renderJobs({
      permission: 'granted',
      lastKnownPosition: DEVICE_POSITION,
      currentPosition: 'pending',
    });

    expect(api.getRequests('GET /jobs')).toMatchObject([{ query: DEVICE_QUERY }]);
  });

  it.each([true, false])(
    'keeps the last list for a new position until a response arrives (offline: %s)',
    async (isOffline) => {
      const { api, location, setOffline } = await renderJobs({
        permission: 'granted',
        lastKnownPosition: DEVICE_POSITION,
      });
      api.on('GET /jobs', stallRequest);
      setOffline(isOffline);
      location.state.currentPosition = { lat: 41.7, lng: -87.7 };

      returnToForeground();

      expect(await screen.findByText('Logan Square · 24 km')).toBeOnTheScreen();
    },
  );
});

describe('area sheet', () => {
  it('requests the permission, then searches from the device', async () => {
    const { api } = await renderJobs({
      permission: 'undetermined',
      currentPosition: DEVICE_POSITION,
    });
    await openAreaSheet();

    fireEvent.press(screen.getByRole('radio', { name: /My current location/ }));

    await expectSearchCentre(api, DEVICE_QUERY);
  });

  it('opens Settings when the permission is blocked', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderJobs({ permission: 'blocked' });
    await openAreaSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('searches from a picked place', async () => {
    const { api } = await renderJobs({});
    api.on(
      'GET /places',
      buildPage([buildPlace({ label: 'Joliet, IL', lat: 41.53, lng: -88.08 })]),
    );
    await openAreaSheet();

    fireEvent.press(screen.getByRole('radio', { name: /Another place/ }));
    fireEvent.changeText(await screen.findByDisplayValue(''), 'joliet');
    fireEvent.press(await screen.findByRole('button', { name: /Joliet/ }));

    await expectSearchCentre(api, { lat: '41.53', lng: '-88.08' });
  });

  it('keeps the choice of the home area after a restart', async () => {
    const locationState = { permission: 'granted', lastKnownPosition: DEVICE_POSITION } as const;
    await renderJobs(locationState);
    await openAreaSheet();
    fireEvent.press(screen.getByRole('radio', { name: /My home area/ }));
    await screen.unmountAsync();

    const { api } = await renderJobs(locationState);

    expect(api.getRequests('GET /jobs')).toMatchObject([{ query: HOME_QUERY }]);
  });
});
