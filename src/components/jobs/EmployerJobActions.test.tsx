import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildEmployerOverview } from '../../../test/builders';
import { getDialog } from '../../../test/dialogs';
import { buildEmployerJob } from '../../../test/employerJobs';
import { createFakeApi } from '../../../test/fakes/api';
import { renderComponent, type RenderOptions } from '../../../test/renderScreen';
import type { Job, JobAction, JobStatus } from '../../lib/api/models';
import { EmployerJobActions } from './EmployerJobActions';

function renderActions(overrides: Partial<Job>, options?: RenderOptions) {
  return renderComponent(<EmployerJobActions job={buildEmployerJob(overrides)} />, options);
}

describe('EmployerJobActions', () => {
  it.each<[JobAction, JobStatus, string, string, object]>([
    ['view_applicants', 'open', 'Applicants (3)', 'Applicants', { jobId: 'job-1' }],
    ['invite', 'open', 'Invite workers', 'InviteWorkers', { jobId: 'job-1' }],
    ['edit', 'filled', 'Edit', 'JobForm', { mode: 'edit', jobId: 'job-1' }],
    ['repost', 'cancelled', 'Post again', 'JobForm', { mode: 'repost', jobId: 'job-1' }],
    ['rate', 'done', 'Rate', 'Rate', { jobId: 'job-1' }],
  ])(
    'navigates for the %s action in status %s',
    async (action, status, label, routeName, params) => {
      const { getCurrentRoute } = await renderActions({
        status,
        allowedActions: [action],
        applicantCount: 3,
      });

      await userEvent.press(screen.getByRole('button', { name: label }));

      expect(getCurrentRoute()).toEqual({ name: routeName, params });
    },
  );

  it('renders one button for each allowed action', async () => {
    await renderActions({ allowedActions: ['view_applicants', 'edit', 'cancel'] });

    expect(screen.getAllByRole('button')).toHaveLength(3);
  });

  it.each([
    ['Applicants (0)', 'are not over', []],
    ['Mark done', 'are over', [buildEmployerJob()]],
  ])(
    "makes %s the main button when the job's hours %s",
    async (label, _state, jobsAwaitingDone) => {
      const api = createFakeApi();
      api.on('GET /me/jobs/overview', buildEmployerOverview({ jobsAwaitingDone }));

      await renderActions(
        { status: 'filled', allowedActions: ['mark_done', 'view_applicants'] },
        { api },
      );

      await waitFor(() => expect(screen.getAllByRole('button').at(-1)).toHaveAccessibleName(label));
    },
  );

  it('states before a cancellation that hired workers lose the job', async () => {
    await renderActions({ hiredCount: 2 });

    await userEvent.press(screen.getByRole('button', { name: 'Cancel job' }));

    expect(screen.getByText(/The 2 workers you hired lose this job/)).toBeOnTheScreen();
  });

  it('cancels the job after confirmation', async () => {
    const api = createFakeApi();
    api.on('POST /jobs/{id}/cancel', buildEmployerJob({ status: 'cancelled' }));
    await renderActions({}, { api });

    await userEvent.press(screen.getByRole('button', { name: 'Cancel job' }));
    await userEvent.press(
      getDialog('Cancel this job?').getByRole('button', { name: 'Cancel job' }),
    );

    expect(await screen.findByText('Job cancelled.')).toBeOnTheScreen();
  });

  it('opens Rate after the job is marked done', async () => {
    const api = createFakeApi();
    api.on('POST /jobs/{id}/done', buildEmployerJob({ status: 'done', allowedActions: ['rate'] }));
    const { getCurrentRoute } = await renderActions(
      { status: 'filled', hiredCount: 2, allowedActions: ['mark_done'] },
      { api },
    );

    await userEvent.press(screen.getByRole('button', { name: 'Mark done' }));
    await userEvent.press(
      getDialog('Mark this job done?').getByRole('button', { name: 'Mark done' }),
    );

    await waitFor(() => expect(getCurrentRoute().name).toBe('Rate'));
  });

  it.each(['Cancel job', 'Mark done'])('disables %s while offline', async (name) => {
    await renderActions({ allowedActions: ['mark_done', 'cancel'] }, { isOffline: true });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
