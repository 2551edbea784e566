import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildApplicant,
  buildPage,
  buildReceivedInvitation,
  buildUserSummary,
} from '../../../test/builders';
import { buildEmployerJob } from '../../../test/employerJobs';
import { createFakeApi } from '../../../test/fakes/api';
import { fillField, pressPublish, publishJob, renderJobForm } from '../../../test/jobForm';
import type { Applicant, Job } from '../../lib/api/models';

const PAY_DECREASED_PROBLEM = {
  status: 400,
  code: 'validation_failed',
  errors: { payCents: { code: 'pay_decreased', message: 'must not decrease after a hire' } },
} as const;

function renderExistingJobForm(mode: 'edit' | 'repost', job: Job, applicants: Applicant[] = []) {
  const api = createFakeApi();
  api.on('GET /jobs/{id}', job);
  api.on('GET /jobs/{id}/applications', buildPage(applicants));
  return renderJobForm({ api, params: { mode, jobId: job.id } });
}

function buildNamedApplicant(
  name: string,
  status: Applicant['status'],
  allowedActions: Applicant['allowedActions'] = ['message'],
): Applicant {
  return buildApplicant({
    status,
    allowedActions,
    worker: buildUserSummary({ id: name.toLowerCase(), displayName: name }),
  });
}

describe('JobFormScreen in edit mode', () => {
  it('saves the changed pay with the unchanged date and point', async () => {
    const { api, getCurrentRoute } = await renderExistingJobForm(
      'edit',
      buildEmployerJob({ date: '2027-01-20' }),
    );
    await fillField('Pay per person', '27.50');

    await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(api.getRequests('PATCH /jobs/{id}')).toMatchObject([
      { params: { id: 'job-1' }, body: { payCents: 2750, date: '2027-01-20', lat: 41.9265 } },
    ]);
  });

  it('keeps the arrival notes when the address changes', async () => {
    await renderExistingJobForm('edit', buildEmployerJob({ arrivalNotes: 'Side gate' }));

    await fillField('Street address', '2500 N Kedzie Blvd, Unit 2');

    expect(screen.getByLabelText('Arrival notes (optional)')).toHaveDisplayValue('Side gate');
  });

  it('explains the limits on editing a job with a hire', async () => {
    await renderExistingJobForm('edit', buildEmployerJob({ applicantCount: 1, hiredCount: 1 }));

    expect(screen.getByText(/the pay can't go down/)).toBeOnTheScreen();
  });

  it("shows the server's payCents error at the pay field", async () => {
    const { api } = await renderExistingJobForm('edit', buildEmployerJob({ hiredCount: 1 }));
    api.fail('PATCH /jobs/{id}', PAY_DECREASED_PROBLEM);
    await fillField('Pay per person', '20');

    await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));

    expect(await screen.findByText("You can't lower the pay after hiring.")).toBeOnTheScreen();
  });

  it('names the added hours when they lower the hourly rate of fixed pay', async () => {
    const job = buildEmployerJob({ hiredCount: 1, payType: 'fixed' });
    const { api } = await renderExistingJobForm('edit', job);
    api.fail('PATCH /jobs/{id}', PAY_DECREASED_PROBLEM);
    await userEvent.press(screen.getByRole('button', { name: 'Increase Hours' }));

    await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));

    expect(await screen.findByText(/You added hours after hiring/)).toBeOnTheScreen();
  });
});

describe('JobFormScreen in repost mode', () => {
  const doneJob = buildEmployerJob({
    status: 'done',
    date: '2027-01-04',
    startTime: '07:00',
    payCents: 2650,
  });

  it("publishes the earlier job's values for tomorrow", async () => {
    const { api } = await renderExistingJobForm('repost', doneJob);

    expect(await publishJob(api)).toMatchObject({
      title: 'Help move a 2-bedroom',
      date: '2027-01-15',
      startTime: '07:00',
      payCents: 2650,
      workersNeeded: 2,
      address: '2500 N Kedzie Blvd',
    });
  });

  it('invites only the hired workers who are still available', async () => {
    const { api } = await renderExistingJobForm('repost', doneJob, [
      buildNamedApplicant('Ana', 'hired'),
      buildNamedApplicant('Luis', 'hired', []),
      buildNamedApplicant('Terrell', 'declined'),
    ]);

    expect(await publishJob(api)).toMatchObject({ invitedWorkerIds: ['ana'] });
  });

  it('invites a worker who was selected after a lost response', async () => {
    const { api } = await renderExistingJobForm('repost', doneJob, [
      buildNamedApplicant('Ana', 'hired'),
    ]);
    api.on('POST /jobs', () => Promise.reject(new TypeError('Network request failed')));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Ana' }));
    await pressPublish();
    await screen.findByRole('alert');
    api.on('POST /jobs', buildEmployerJob());
    api.on('POST /jobs/{id}/invitations', buildReceivedInvitation());

    await userEvent.press(screen.getByRole('checkbox', { name: 'Ana' }));
    await pressPublish();

    await waitFor(() =>
      expect(api.getRequests('POST /jobs/{id}/invitations')).toMatchObject([
        { body: { workerId: 'ana' } },
      ]),
    );
  });

  it('confirms the invitations after publishing', async () => {
    await renderExistingJobForm('repost', doneJob, [
      buildNamedApplicant('Ana', 'hired'),
      buildNamedApplicant('Luis', 'hired'),
    ]);

    await pressPublish();

    expect(await screen.findByText('Job published and 2 invitations sent.')).toBeOnTheScreen();
  });

  it('does not invite a deselected worker', async () => {
    const { api } = await renderExistingJobForm('repost', doneJob, [
      buildNamedApplicant('Ana', 'hired'),
      buildNamedApplicant('Luis', 'hired'),
    ]);

    await userEvent.press(screen.getByRole('checkbox', { name: 'Ana' }));

    expect(await publishJob(api)).toMatchObject({ invitedWorkerIds: ['luis'] });
  });
});
