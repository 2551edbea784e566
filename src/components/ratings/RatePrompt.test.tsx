import { screen, userEvent } from '@testing-library/react-native';

import {
  buildJobSummary,
  buildPage,
  buildPendingRating,
  buildUserSummary,
} from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderComponent } from '../../../test/renderScreen';
import type { PendingRating, Role } from '../../lib/api/models';
import { RatePrompt } from './RatePrompt';

function buildRatingOf(
  displayName: string,
  jobId: string,
  raterRole: Role = 'worker',
): PendingRating {
  return buildPendingRating({
    raterRole,
    job: buildJobSummary({ id: jobId }),
    ratee: buildUserSummary({ displayName }),
  });
}

function renderPrompt(pendingRatings: PendingRating[]) {
  const api = createFakeApi();
  api.on('GET /me/pending-ratings', buildPage(pendingRatings));
  return renderComponent(<RatePrompt />, { api });
}

describe('RatePrompt', () => {
  it('opens Rate for the job', async () => {
    const { getCurrentRoute } = await renderPrompt([buildRatingOf('Dana', 'job-7')]);

    await userEvent.press(await screen.findByRole('button', { name: 'Rate now' }));

    expect(getCurrentRoute()).toEqual({ name: 'Rate', params: { jobId: 'job-7' } });
  });

  it('combines the workers of one job in one prompt', async () => {
    await renderPrompt([
      buildRatingOf('Ana', 'job-1', 'employer'),
      buildRatingOf('Luis', 'job-1', 'employer'),
      buildRatingOf('Terrell', 'job-2', 'employer'),
    ]);

    expect(await screen.findByText('How did your 2 workers do?')).toBeOnTheScreen();
  });

  it('prompts for the next job after a dismissal', async () => {
    await renderPrompt([buildRatingOf('Dana', 'job-1'), buildRatingOf('Ray', 'job-2')]);

    await userEvent.press(await screen.findByRole('button', { name: 'Later' }));

    expect(await screen.findByText('How was working for Ray?')).toBeOnTheScreen();
  });

  it('persists a dismissal across a restart', async () => {
    const pendingRatings = [buildRatingOf('Dana', 'job-1'), buildRatingOf('Ray', 'job-2')];
    await renderPrompt(pendingRatings);
    await userEvent.press(await screen.findByRole('button', { name: 'Later' }));

    await screen.unmountAsync();
    await renderPrompt(pendingRatings);

    expect(await screen.findByText('How was working for Ray?')).toBeOnTheScreen();
  });
});
