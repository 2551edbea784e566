import { screen, userEvent } from '@testing-library/react-native';

import { buildPage, buildReceivedInvitation } from '../../../test/builders';
import { buildEmployerJob } from '../../../test/employerJobs';
import { createFakeApi } from '../../../test/fakes/api';
import { renderComponent } from '../../../test/renderScreen';
import type { InvitationStates, Job } from '../../lib/api/models';
import { InviteToJobButton } from './InviteToJobButton';

const WORKER = { id: 'worker-7', displayName: 'Ana C.' };

async function renderOpenSheet(openJobs: Job[], states: Partial<InvitationStates> = {}) {
  const api = createFakeApi();
  api.on('GET /me/jobs', buildPage(openJobs));
  api.on('GET /me/invitation-states/{id}', { invitedJobIds: [], appliedJobIds: [], ...states });
  api.on('POST /jobs/{id}/invitations', buildReceivedInvitation());
  const controls = await renderComponent(<InviteToJobButton worker={WORKER} />, { api });
  await userEvent.press(screen.getByRole('button', { name: 'Invite to a job' }));
  return { ...controls, api };
}

describe('InviteToJobButton', () => {
  it('invites the worker to the selected job', async () => {
    const { api } = await renderOpenSheet([
      buildEmployerJob(),
      buildEmployerJob({ id: 'job-2', title: 'Frame a deck' }),
    ]);

    await userEvent.press(await screen.findByRole('button', { name: 'Invite to Frame a deck' }));

    expect(await screen.findByText('Ana C. is invited.')).toBeOnTheScreen();
    expect(api.getRequests('POST /jobs/{id}/invitations')).toMatchObject([
      { params: { id: 'job-2' }, body: { workerId: 'worker-7' } },
    ]);
  });

  it.each([
    ['Invited', { invitedJobIds: ['job-1'] }],
    ['Applied', { appliedJobIds: ['job-1'] }],
  ])("shows %s in place of a job's button", async (expectedLabel, states) => {
    await renderOpenSheet([buildEmployerJob()], states);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('omits a job whose allowedActions does not include invite', async () => {
    await renderOpenSheet([buildEmployerJob({ allowedActions: ['cancel'] })]);

    expect(await screen.findByText(/You have no open jobs/)).toBeOnTheScreen();
  });

  it('opens the job form with the worker as invitee when no job is open', async () => {
    const { getCurrentRoute } = await renderOpenSheet([]);

    await userEvent.press(await screen.findByRole('button', { name: 'Painting' }));

    expect(getCurrentRoute()).toEqual({
      name: 'JobForm',
      params: { mode: 'create', category: 'painting', invitee: WORKER },
    });
  });
});
