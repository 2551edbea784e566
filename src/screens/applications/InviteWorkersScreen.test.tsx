import { screen, userEvent } from '@testing-library/react-native';

import {
  buildInvitationCandidate,
  buildPage,
  buildReceivedInvitation,
} from '../../../test/builders';
import { buildEmployerJob } from '../../../test/employerJobs';
import { createFakeApi, type FakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { InvitationCandidate } from '../../lib/api/models';
import { InviteWorkersScreen } from './InviteWorkersScreen';

async function renderCandidates(candidates: InvitationCandidate[]): Promise<FakeApi> {
  const api = createFakeApi();
  api.on('GET /jobs/{id}', buildEmployerJob());
  api.on('GET /jobs/{id}/invitation-candidates', buildPage(candidates));
  api.on('POST /jobs/{id}/invitations', buildReceivedInvitation());
  await renderScreen(InviteWorkersScreen, { api, params: { jobId: 'job-1' } });
  await screen.findByText('Help move a 2-bedroom');
  return api;
}

describe('InviteWorkersScreen', () => {
  it('shows one header above earlier hires and one above nearby workers', async () => {
    await renderCandidates([
      buildInvitationCandidate({ id: 'worker-1', wasHiredBefore: true }),
      buildInvitationCandidate({ id: 'worker-2', wasHiredBefore: true }),
      buildInvitationCandidate({ id: 'worker-3' }),
    ]);

    const headings = screen.getAllByRole('heading').flatMap((heading) => heading.children);
    expect(headings).toEqual(['Invite workers', 'Hired before', 'Near this job']);
  });

  it('invites a worker with one press', async () => {
    const api = await renderCandidates([buildInvitationCandidate()]);

    await userEvent.press(screen.getByRole('button', { name: 'Invite Marco R.' }));

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
    expect(api.getRequests('POST /jobs/{id}/invitations')).toMatchObject([
      { params: { id: 'job-1' }, body: { workerId: 'worker-1' } },
    ]);
  });

  it.each([
    ['Invited', { isInvited: true }],
    ['Applied', { isInvited: true, hasApplied: true }],
  ])('shows %s in place of the button', async (expectedLabel, overrides) => {
    await renderCandidates([buildInvitationCandidate(overrides)]);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Invite Marco R.' })).not.toBeOnTheScreen();
  });

  it('shows the reason when the invitation returns 403', async () => {
    const api = await renderCandidates([buildInvitationCandidate()]);
    api.fail('POST /jobs/{id}/invitations', { status: 403, code: 'user_unavailable' });

    await userEvent.press(screen.getByRole('button', { name: 'Invite Marco R.' }));

    expect(await screen.findByText("This person isn't available.")).toBeOnTheScreen();
  });

  it('shows the empty state without candidates', async () => {
    await renderCandidates([]);

    expect(screen.getByText('Nobody to invite yet')).toBeOnTheScreen();
  });
});
