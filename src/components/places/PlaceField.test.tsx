import { screen, userEvent } from '@testing-library/react-native';

import { buildPage, buildPlace } from '../../../test/builders';
import { createFakeApi, stallRequest, type FakeApi } from '../../../test/fakes/api';
import { renderComponent } from '../../../test/renderScreen';
import { PlaceField } from './PlaceField';

const LOGAN_SQUARE = buildPlace({ id: '4900358', label: 'Logan Square, IL' });

async function searchPlaces(api: FakeApi, text: string, onChange = jest.fn()): Promise<void> {
  await renderComponent(<PlaceField label="Area" value={null} onChange={onChange} />, { api });
  await userEvent.press(screen.getByRole('button', { name: 'Area' }));
  await userEvent.paste(await screen.findByLabelText('Search for a place'), text);
}

describe('PlaceField', () => {
  it('reports the selected search result', async () => {
    const api = createFakeApi();
    const onChange = jest.fn();
    api.on('GET /places', buildPage([LOGAN_SQUARE]));
    await searchPlaces(api, 'logan', onChange);

    await userEvent.press(await screen.findByRole('button', { name: 'Logan Square, IL' }));

    expect(onChange).toHaveBeenCalledWith(LOGAN_SQUARE);
  });

  it("sends the trimmed query with the device's country", async () => {
    const api = createFakeApi();
    api.on('GET /places', buildPage([LOGAN_SQUARE]));

    await searchPlaces(api, ' logan ');

    await screen.findByText('Logan Square, IL');
    expect(api.getRequests('GET /places')).toMatchObject([
      { query: { query: 'logan', countryCode: 'US' } },
    ]);
  });

  it('suggests another query when nothing matches', async () => {
    const api = createFakeApi();
    api.on('GET /places', buildPage([]));

    await searchPlaces(api, 'zzzz');

    expect(await screen.findByText(/Try a nearby town or a ZIP code/)).toBeOnTheScreen();
  });

  it('removes the previous results while an unrelated query loads', async () => {
    const api = createFakeApi();
    api.on('GET /places', buildPage([LOGAN_SQUARE]));
    await searchPlaces(api, 'logan');
    await screen.findByText('Logan Square, IL');
    api.on('GET /places', stallRequest);

    await userEvent.paste(screen.getByLabelText('Search for a place'), 'cicero');

    await screen.findByRole('progressbar');
    expect(screen.queryByText('Logan Square, IL')).not.toBeOnTheScreen();
  });

  it('repeats a failed search on Retry', async () => {
    const api = createFakeApi();
    api.fail('GET /places', { status: 503, code: 'service_unavailable' });
    await searchPlaces(api, 'logan');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.on('GET /places', buildPage([LOGAN_SQUARE]));

    await userEvent.press(retryButton);

    expect(await screen.findByText('Logan Square, IL')).toBeOnTheScreen();
  });
});
