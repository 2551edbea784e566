import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildApplicant, buildPage, buildUserSummary } from '../../../test/builders';
import { getDialog } from '../../../test/dialogs';
import { createFakeApi } from '../../../test/fakes/api';
import { renderComponent } from '../../../test/renderScreen';
import type { Applicant } from '../../lib/api/models';
import { ApplicantActionBar } from './ApplicantActionBar';

async function renderActionBar(overrides: Partial<Applicant> = {}) {
  const worker = buildUserSummary({ id: 'ana', displayName: 'Ana' });
  const applicant = buildApplicant({ id: 'application-2', worker, ...overrides });
  const api = createFakeApi();
  api.on('GET /jobs/{id}/applications', buildPage([buildApplicant(), applicant]));
  api.on('POST /applications/{id}/hire', applicant);
  const controls = await renderComponent(<ApplicantActionBar jobId="job-1" workerId="ana" />, {
    api,
  });
  await screen.findByRole('button', { name: 'Message' });
  return { ...controls, api };
}

describe('ApplicantActionBar', () => {
  it("hires the worker's application after confirmation and goes back", async () => {
    const { api, getCurrentRoute } = await renderActionBar();

    await userEvent.press(screen.getByRole('button', { name: 'Hire' }));
    await userEvent.press(getDialog('Hire Ana?').getByRole('button', { name: 'Hire' }));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(api.getRequests('POST /applications/{id}/hire')).toMatchObject([
      { params: { id: 'application-2' } },
    ]);
  });

  it('omits Hire when allowedActions does not include it', async () => {
    await renderActionBar({ allowedActions: ['message', 'undo_hire'] });

    expect(screen.queryByRole('button', { name: 'Hire' })).not.toBeOnTheScreen();
  });
});
