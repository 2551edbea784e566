import { fireEvent, screen } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders';
import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import { JobAlertsScreen } from './JobAlertsScreen';

const SUBSCRIBER = buildMe({ jobAlert: { radiusKm: 10, categories: ['painting'] } });

beforeEach(() => jest.useFakeTimers());

describe('JobAlertsScreen', () => {
  it('subscribes with the selected radius and categories', async () => {
    const api = createFakeApi();
    api.on('PATCH /me', SUBSCRIBER);
    await renderScreen(JobAlertsScreen, { api });

    fireEvent.press(screen.getByRole('radio', { name: '10 km' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Painting' }));
    fireEvent.press(screen.getByRole('button', { name: 'Turn on alerts' }));

    await screen.findByText('Job alerts are on.');
    expect(api.getRequests('PATCH /me').at(-1)?.body).toEqual({
      jobAlert: { radiusKm: 10, categories: ['painting'] },
    });
  });

  it('starts from the saved alert', async () => {
    await renderScreen(JobAlertsScreen, { me: SUBSCRIBER });

    expect(screen.getByRole('radio', { name: '10 km' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Painting' })).toBeChecked();
  });

  it('unsubscribes', async () => {
    const api = createFakeApi();
    api.on('PATCH /me', buildMe());
    await renderScreen(JobAlertsScreen, { api, me: SUBSCRIBER });

    fireEvent.press(screen.getByRole('button', { name: 'Turn off' }));

    await screen.findByText('Job alerts are off.');
    expect(api.getRequests('PATCH /me').at(-1)?.body).toEqual({ jobAlert: null });
  });

  it('keeps the selection when saving fails', async () => {
    const api = createFakeApi();
    api.fail('PATCH /me', { status: 500, code: 'internal_error' });
    await renderScreen(JobAlertsScreen, { api });
    fireEvent.press(screen.getByRole('checkbox', { name: 'Painting' }));

    fireEvent.press(screen.getByRole('button', { name: 'Turn on alerts' }));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Painting' })).toBeChecked();
  });

  it('disables Turn off while a save is in flight', async () => {
    const api = createFakeApi();
    api.on('PATCH /me', stallRequest);
    await renderScreen(JobAlertsScreen, { api, me: SUBSCRIBER });

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(
      await screen.findByRole('button', { name: 'Turn off', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('disables saving offline', async () => {
    await renderScreen(JobAlertsScreen, { isOffline: true });

    expect(screen.getByRole('button', { name: 'Turn on alerts' })).toBeDisabled();
  });
});
