import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildDirectoryWorker, buildPage } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { DirectoryWorker } from '../../lib/api/models';
import { WorkersScreen } from './WorkersScreen';

async function renderWorkers(workers: DirectoryWorker[]) {
  const api = createFakeApi();
  api.on('GET /workers', buildPage(workers));
  const controls = await renderScreen(WorkersScreen, { api });
  return { ...controls, getLastQuery: () => api.getRequests('GET /workers').at(-1)?.query };
}

describe('WorkersScreen', () => {
  it('searches within 25 km of the home area by default', async () => {
    const { getLastQuery } = await renderWorkers([]);

    await waitFor(() =>
      expect(getLastQuery()).toEqual({ lat: '41.85', lng: '-87.65', radiusKm: '25' }),
    );
  });

  it("shows a worker's rating, area and experience", async () => {
    await renderWorkers([
      buildDirectoryWorker({ homeLabel: 'Pilsen, IL', distanceKm: 4, yearsExperience: 5 }),
    ]);

    expect(await screen.findByText('4.9 (23) · 31 jobs')).toBeOnTheScreen();
    expect(screen.getByText('Pilsen · 4 km')).toBeOnTheScreen();
    expect(screen.getByText('5 years of work')).toBeOnTheScreen();
  });

  it('filters by the selected skill', async () => {
    const { getLastQuery } = await renderWorkers([]);

    await userEvent.press(screen.getByRole('checkbox', { name: 'Painting' }));

    await waitFor(() => expect(getLastQuery()).toMatchObject({ category: 'painting' }));
  });

  it('widens the radius from the empty state', async () => {
    const { getLastQuery } = await renderWorkers([]);

    await userEvent.press(await screen.findByRole('button', { name: 'Search within 50 km' }));

    await waitFor(() => expect(getLastQuery()).toMatchObject({ radiusKm: '50' }));
  });

  it('applies the radius selected in the area sheet', async () => {
    const { getLastQuery } = await renderWorkers([]);

    await userEvent.press(await screen.findByRole('button', { name: 'Change area' }));
    await userEvent.press(screen.getByRole('radio', { name: '5 km' }));

    await waitFor(() => expect(getLastQuery()).toMatchObject({ radiusKm: '5' }));
  });

  it("opens a worker's profile", async () => {
    const { getCurrentRoute } = await renderWorkers([buildDirectoryWorker({ id: 'worker-7' })]);

    await userEvent.press(await screen.findByRole('button', { name: 'Marco R.' }));

    expect(getCurrentRoute()).toEqual({ name: 'UserProfile', params: { userId: 'worker-7' } });
  });
});
