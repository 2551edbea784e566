import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildEmployerOverview } from '../../../test/builders';
import { buildEmployerJob } from '../../../test/employerJobs';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { Job } from '../../lib/api/models';
import { PostJobScreen } from './PostJobScreen';

async function renderTemplates(lastPostedJob: Job | null) {
  const api = createFakeApi();
  api.on('GET /me/jobs/overview', buildEmployerOverview({ lastPostedJob }));
  const controls = await renderScreen(PostJobScreen, { api });
  await waitFor(() => expect(controls.queryClient.isFetching()).toBe(0));
  return controls;
}

describe('PostJobScreen', () => {
  it('offers only the 8 templates while the last job is still open', async () => {
    await renderTemplates(buildEmployerJob());

    expect(screen.getAllByRole('button')).toHaveLength(8);
  });

  it('opens the form for the selected template', async () => {
    const { getCurrentRoute } = await renderTemplates(null);

    await userEvent.press(screen.getByRole('button', { name: 'General labor' }));

    expect(getCurrentRoute()).toEqual({
      name: 'JobForm',
      params: { mode: 'create', category: 'general_labor' },
    });
  });

  it('offers to post the last job again after it has ended', async () => {
    const { getCurrentRoute } = await renderTemplates(
      buildEmployerJob({ status: 'done', allowedActions: ['repost'] }),
    );

    await userEvent.press(await screen.findByRole('button', { name: 'Post again' }));

    expect(getCurrentRoute()).toEqual({
      name: 'JobForm',
      params: { mode: 'repost', jobId: 'job-1' },
    });
  });
});
