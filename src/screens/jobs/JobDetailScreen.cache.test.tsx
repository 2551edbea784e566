import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import {
  buildApplication,
  buildJob,
  buildPage,
  buildWorkerApplication,
} from '../../../test/builders';
import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import * as overviewModule from '../../components/jobs/JobOverview';
import { jobKeys } from '../../lib/api/jobCache';
import { workerApplicationKeys } from '../../lib/api/workerApplicationCache';
import type { RootStackParamList } from '../../navigation/types';
import { JobDetailScreen } from './JobDetailScreen';
import { JobsScreen } from './JobsScreen';

const OTHER_JOB = buildJob({ id: 'job-2', title: 'Paint a fence' });
const Stack = createNativeStackNavigator<RootStackParamList>();

function ListAndDetail(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={JobsScreen} />
      <Stack.Screen name="JobDetail" component={JobDetailScreen} />
    </Stack.Navigator>
  );
}

async function renderList() {
  const api = createFakeApi();
  api.on('GET /jobs', buildPage([buildJob(), OTHER_JOB]));
  api.on('GET /jobs/{id}', buildJob());
  const controls = await renderScreen(ListAndDetail, { api });
  await screen.findByText('Help move a 2-bedroom');
  return { api, ...controls };
}

function openJob(): void {
  fireEvent.press(screen.getByRole('button', { name: /Help move a 2-bedroom/ }));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T15:00:00Z') }));

describe('Job detail and the cached lists', () => {
  it('applies in two presses from the list, without waiting for the job to load', async () => {
    const { api } = await renderList();
    api.on('GET /jobs/{id}', stallRequest);
    api.on('POST /jobs/{id}/applications', buildApplication());

    openJob();
    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

    expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
  });

  it('opens a listed job offline', async () => {
    const { setOffline } = await renderList();
    setOffline(true);

    openJob();

    expect(await screen.findByText('Carry boxes and furniture to the truck.')).toBeOnTheScreen();
  });

  it('shows the address offline when the saved hire is newer than the saved detail', async () => {
    const { queryClient, setOffline } = await renderList();
    const job = buildJob({
      address: '100 Example Ave',
      application: buildApplication({ status: 'hired', displayStatus: 'hired' }),
    });
    queryClient.setQueryData(
      jobKeys.detail('job-1'),
      buildJob({ application: buildApplication() }),
    );
    jest.setSystemTime(new Date('2027-01-14T20:00:00Z'));
    queryClient.setQueryData(workerApplicationKeys.hired, {
      pages: [buildPage([buildWorkerApplication({ job })])],
    });
    setOffline(true);

    openJob();

    expect(await screen.findByText('100 Example Ave, Logan Square, IL')).toBeOnTheScreen();
  });

  it('renders only the card of the applied job again', async () => {
    const renderOverview = jest.spyOn(overviewModule, 'JobOverview');
    const { api, queryClient } = await renderList();
    const appliedJob = buildJob({ application: buildApplication(), allowedActions: [] });
    api.on('POST /jobs/{id}/applications', buildApplication());
    api.on('GET /jobs', buildPage([appliedJob, OTHER_JOB]));
    openJob();
    renderOverview.mockClear();

    fireEvent.press(await screen.findByRole('button', { name: 'Apply' }));
    await waitFor(() => expect(api.getRequests('GET /jobs')).toHaveLength(2));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await act(() => jest.advanceTimersByTimeAsync(0));

    const renderedJobIds = renderOverview.mock.calls.map(([{ job }]) => job.id);
    expect(new Set(renderedJobIds)).toEqual(new Set(['job-1']));
  });
});
