import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeLocationService, type FakeLocationState } from '../../../test/fakes/location';
import { renderComponent } from '../../../test/renderScreen';
import type { Coordinates } from '../../lib/utils/coordinates';
import { LocationPicker } from './LocationPicker';

const POINT = { lat: 41.9231, lng: -87.7012 };

async function renderPicker(
  value: Coordinates | null,
  locationState: Partial<FakeLocationState> = {},
) {
  const onChange = jest.fn();
  await renderComponent(
    <LocationPicker place={{ lat: 41.85, lng: -87.65 }} value={value} onChange={onChange} />,
    {
      services: { location: createFakeLocationService(locationState) },
    },
  );
  return onChange;
}

describe('LocationPicker', () => {
  it('returns the centre of the moved map', async () => {
    const onChange = await renderPicker(null);
    fireEvent.press(screen.getByRole('button', { name: 'Set pin' }));

    for (const map of screen.getAllByTestId('map')) {
      fireEvent(map, 'regionChange', { ...POINT, latDelta: 0.01, lngDelta: 0.01 });
    }
    fireEvent.press(screen.getByRole('button', { name: 'Use this spot' }));

    expect(onChange).toHaveBeenCalledWith(POINT);
  });

  it('disables confirmation until the map leaves the centre of the place', async () => {
    await renderPicker(null);

    fireEvent.press(screen.getByRole('button', { name: 'Set pin' }));

    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });

  it('returns the unrounded position of the device', async () => {
    const onChange = await renderPicker(null, { currentPosition: POINT });

    fireEvent.press(screen.getByRole('button', { name: "I'm there now" }));

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(POINT));
  });

  it.each<[Partial<FakeLocationState>, string]>([
    [{ promptResult: 'denied' }, "Sunup isn't allowed to use your location."],
    [{ permission: 'blocked' }, 'Open Settings'],
    [{ isEnabled: false }, "Your phone's location is turned off."],
    [{ currentPosition: null }, "We couldn't find your location."],
  ])('reports the location state %j with "%s"', async (locationState, expectedText) => {
    await renderPicker(null, locationState);

    fireEvent.press(screen.getByRole('button', { name: "I'm there now" }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('removes the pin', async () => {
    const onChange = await renderPicker(POINT);

    fireEvent.press(screen.getByRole('button', { name: 'Remove pin' }));

    expect(onChange).toHaveBeenCalledWith(null);
  });
});
