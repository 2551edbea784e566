import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { buildApplication, buildJob, buildJobPin, buildPage } from '../../../test/builders';
import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { renderComponent } from '../../../test/renderScreen';
import type { Job, JobPin } from '../../lib/api/models';
import { useJobList } from '../../lib/hooks/useJobs';
import { PinJobs } from './PinJobs';

const SHARED_PIN = buildJobPin({ jobCount: 2, job: null });
const SOFA_JOB = buildJob({ title: 'Move a sofa' });
const PIANO_JOB = buildJob({ id: 'job-2', title: 'Move a piano' });

async function renderSharedPin(jobs: Job[]) {
  const api = createFakeApi();
  api.on('GET /jobs', buildPage(jobs));
  return { api, ...(await renderComponent(<PinJobs pin={SHARED_PIN} />, { api })) };
}

function PinAfterList({ pin }: { pin: JobPin }): ReactElement | null {
  return useJobList().isSuccess ? <PinJobs pin={pin} /> : null;
}

/** Opens `pin` after the list has loaded `listedJobs`. The pin's own request never settles. */
async function renderListedPin(pin: JobPin, listedJobs: Job[]): Promise<void> {
  const api = createFakeApi();
  api.on('GET /jobs', ({ query }) => (query.pinLat ? stallRequest() : buildPage(listedJobs)));
  await renderComponent(<PinAfterList pin={pin} />, { api });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T15:00:00Z') }));

describe('PinJobs', () => {
  it('requests the jobs with the point of the pin and the search', async () => {
    const { api } = await renderSharedPin([SOFA_JOB, PIANO_JOB]);
    await screen.findByText('2 jobs');

    expect(api.getRequests('GET /jobs')[0]?.query).toEqual({
      lat: '41.85',
      lng: '-87.65',
      radiusKm: '25',
      pinLat: '41.92',
      pinLng: '-87.7',
    });
  });

  it.each([
    [/Move a sofa/, 'job-1'],
    [/Move a piano/, 'job-2'],
  ])('opens Job detail from the row %s of a shared pin', async (name, jobId) => {
    const { getCurrentRoute } = await renderSharedPin([SOFA_JOB, PIANO_JOB]);

    fireEvent.press(await screen.findByRole('button', { name }));

    expect(getCurrentRoute()).toEqual({ name: 'JobDetail', params: { jobId } });
  });

  it('tags the row of a job that the worker applied to', async () => {
    await renderSharedPin([SOFA_JOB, { ...PIANO_JOB, application: buildApplication() }]);

    expect(await screen.findByRole('button', { name: /piano/ })).toHaveTextContent(/Applied/);
  });

  it('reports a pin whose jobs have closed', async () => {
    await renderSharedPin([]);

    expect(await screen.findByText('Nothing is open here anymore.')).toBeOnTheScreen();
  });

  it("shows the pin's job from the cached list without waiting for a response", async () => {
    await renderListedPin(buildJobPin(), [{ ...SOFA_JOB, approxLat: 41.8 }, PIANO_JOB]);

    expect(await screen.findByText('Move a piano')).toBeOnTheScreen();
  });

  it("waits for a response when the cached list lacks one of the pin's jobs", async () => {
    await renderListedPin(SHARED_PIN, [PIANO_JOB]);

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });
});
