import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildApplicant, buildPage } from '../../../test/builders';
import { getDialog } from '../../../test/dialogs';
import { buildEmployerJob } from '../../../test/employerJobs';
import { createFakeApi, type FakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { Applicant, Job } from '../../lib/api/models';
import { Outbox } from '../../lib/chat/Outbox';
import { ApplicantsScreen } from './ApplicantsScreen';

const HIRED_APPLICANT = buildApplicant({
  status: 'hired',
  displayStatus: 'hired',
  allowedActions: ['message', 'undo_hire'],
});

async function renderApplicants(applicants: Applicant[], jobOverrides: Partial<Job> = {}) {
  const api = createFakeApi();
  api.on('GET /jobs/{id}', buildEmployerJob(jobOverrides));
  api.on('GET /jobs/{id}/applications', buildPage(applicants));
  api.on('POST /jobs/{id}/applications/seen');
  const controls = await renderScreen(ApplicantsScreen, { api, params: { jobId: 'job-1' } });
  await screen.findByText('Help move a 2-bedroom');
  return { ...controls, api };
}

/** Makes the decision's route succeed, and the list return `result` from then on. */
function stubDecision(
  api: FakeApi,
  decision: 'hire' | 'decline' | 'undo-hire',
  result: Applicant,
): void {
  api.on(`POST /applications/{id}/${decision}`, () => {
    api.on('GET /jobs/{id}/applications', buildPage([result]));
    return result;
  });
}

describe('ApplicantsScreen', () => {
  it("shows an applicant's name, rating, job count and note", async () => {
    await renderApplicants([buildApplicant({ note: 'I have my own straps.' })]);

    expect(screen.getByText('Marco R.')).toBeOnTheScreen();
    expect(screen.getByText('4.9 (23) · 31 jobs')).toBeOnTheScreen();
    expect(screen.getByText('I have my own straps.')).toBeOnTheScreen();
  });

  it('states before a hire that the worker will see the address', async () => {
    await renderApplicants([buildApplicant()]);

    await userEvent.press(screen.getByRole('button', { name: 'Hire Marco R.' }));

    expect(getDialog('Hire Marco R.?').getByText(/see the exact address/)).toBeOnTheScreen();
  });

  it('moves an applicant to Hired after confirmation', async () => {
    const { api } = await renderApplicants([buildApplicant()]);
    stubDecision(api, 'hire', HIRED_APPLICANT);

    await userEvent.press(screen.getByRole('button', { name: 'Hire Marco R.' }));
    await userEvent.press(getDialog('Hire Marco R.?').getByRole('button', { name: 'Hire' }));

    expect(await screen.findByRole('heading', { name: 'Hired' })).toBeOnTheScreen();
  });

  it('shows the reason in the dialog when the hire returns 409', async () => {
    const { api } = await renderApplicants([buildApplicant()]);
    api.fail('POST /applications/{id}/hire', { status: 409, code: 'job_filled' });

    await userEvent.press(screen.getByRole('button', { name: 'Hire Marco R.' }));
    await userEvent.press(getDialog('Hire Marco R.?').getByRole('button', { name: 'Hire' }));

    expect(await screen.findByText('This job is full.')).toBeOnTheScreen();
  });

  it('marks an applicant as declined after confirmation', async () => {
    const { api } = await renderApplicants([buildApplicant()]);
    stubDecision(api, 'decline', buildApplicant({ status: 'declined', displayStatus: 'declined' }));

    await userEvent.press(screen.getByRole('button', { name: 'Decline Marco R.' }));
    await userEvent.press(getDialog('Decline Marco R.?').getByRole('button', { name: 'Decline' }));

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  it('undoes a hire from the menu after confirmation', async () => {
    const { api } = await renderApplicants([HIRED_APPLICANT]);
    stubDecision(api, 'undo-hire', buildApplicant());

    await userEvent.press(screen.getByRole('button', { name: 'More options for Marco R.' }));
    await userEvent.press(screen.getByRole('button', { name: 'Undo hire' }));
    await userEvent.press(
      getDialog('Undo hiring Marco R.?').getByRole('button', { name: 'Undo hire' }),
    );

    expect(await screen.findByRole('heading', { name: 'Waiting for you' })).toBeOnTheScreen();
  });

  it('flags a schedule conflict without disabling Hire', async () => {
    await renderApplicants([buildApplicant({ hasScheduleConflict: true })]);

    expect(screen.getByText('Hired elsewhere at this time')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hire Marco R.' })).toBeEnabled();
  });

  it('repeats a schedule conflict in the hire dialog', async () => {
    await renderApplicants([buildApplicant({ hasScheduleConflict: true })]);

    await userEvent.press(screen.getByRole('button', { name: 'Hire Marco R.' }));

    expect(getDialog('Hire Marco R.?').getByText(/hired for another job/)).toBeOnTheScreen();
  });

  it('omits Hire when allowedActions does not include it', async () => {
    await renderApplicants([buildApplicant({ allowedActions: ['message', 'decline'] })]);

    expect(screen.queryByRole('button', { name: 'Hire Marco R.' })).not.toBeOnTheScreen();
  });

  it('disables Hire while offline', async () => {
    const { setOffline } = await renderApplicants([buildApplicant()]);

    setOffline(true);

    expect(screen.getByRole('button', { name: 'Hire Marco R.' })).toBeDisabled();
  });

  it.each([
    [true, 'Confirmed'],
    [false, 'Not confirmed yet'],
  ])('labels a hired worker with isConfirmed %p', async (isConfirmed, expectedLabel) => {
    jest.useFakeTimers({ now: new Date('2027-01-15T07:59:00-06:00') });

    await renderApplicants([{ ...HIRED_APPLICANT, isConfirmed }]);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it("stops mentioning confirmation at the job's start time", async () => {
    jest.useFakeTimers({ now: new Date('2027-01-15T08:00:00-06:00') });

    await renderApplicants([HIRED_APPLICANT], { hiredCount: 1 });

    expect(screen.queryAllByText(/confirm/i)).toHaveLength(0);
  });

  it("dials a hired worker's phone number", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApplicants([{ ...HIRED_APPLICANT, workerPhone: '+13125550123' }]);

    await userEvent.press(screen.getByRole('button', { name: 'More options for Marco R.' }));
    await userEvent.press(screen.getByRole('button', { name: 'Call' }));

    expect(openUrl).toHaveBeenCalledWith('tel:+13125550123');
  });

  it.each([
    ['Message Marco R.', { name: 'Chat', params: { conversationId: 'conversation-1' } }],
    ['View profile', { name: 'UserProfile', params: { userId: 'worker-1', jobId: 'job-1' } }],
    ['Invite workers', { name: 'InviteWorkers', params: { jobId: 'job-1' } }],
  ])('navigates from "%s"', async (name, expectedRoute) => {
    const { getCurrentRoute } = await renderApplicants([buildApplicant()]);

    await userEvent.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });

  it('opens Rate for a worker whose hire ended early', async () => {
    const { getCurrentRoute } = await renderApplicants([
      buildApplicant({ displayStatus: 'ended_early', allowedActions: ['rate'] }),
    ]);

    await userEvent.press(screen.getByRole('button', { name: 'More options for Marco R.' }));
    await userEvent.press(screen.getByRole('button', { name: 'Rate' }));

    expect(getCurrentRoute()).toEqual({
      name: 'Rate',
      params: { jobId: 'job-1', rateeId: 'worker-1' },
    });
  });

  it('marks new applicants as seen', async () => {
    const { api } = await renderApplicants([buildApplicant({ isNew: true })]);

    await waitFor(() =>
      expect(api.getRequests('POST /jobs/{id}/applications/seen')).toHaveLength(1),
    );
  });

  it('keeps marking an applicant as new after a refetch clears isNew', async () => {
    const { api, queryClient } = await renderApplicants([buildApplicant({ isNew: true })]);
    api.on('GET /jobs/{id}/applications', buildPage([buildApplicant({ note: 'I can drive.' })]));

    await act(() => queryClient.refetchQueries({ queryKey: ['applications'] }));

    await screen.findByText('I can drive.');
    expect(screen.getByLabelText('New application')).toBeOnTheScreen();
  });

  it("queues a message to all in each hired worker's conversation", async () => {
    const enqueueMessage = jest.spyOn(Outbox.prototype, 'enqueueMessage');
    await renderApplicants([
      { ...HIRED_APPLICANT, id: 'application-1', conversationId: 'conversation-1' },
      { ...HIRED_APPLICANT, id: 'application-2', conversationId: 'conversation-2' },
      buildApplicant({ id: 'application-3', conversationId: 'conversation-3' }),
    ]);

    await userEvent.press(screen.getByRole('button', { name: 'Message all' }));
    await userEvent.paste(await screen.findByLabelText('Message'), 'Bring boots. ');
    await userEvent.press(screen.getByRole('button', { name: 'Send to 2 workers' }));

    expect(enqueueMessage.mock.calls).toMatchObject([
      [{ conversationId: 'conversation-1', body: 'Bring boots.' }],
      [{ conversationId: 'conversation-2', body: 'Bring boots.' }],
    ]);
  });

  it('explains that a filled job hides its other applicants', async () => {
    await renderApplicants([HIRED_APPLICANT], {
      status: 'filled',
      workersNeeded: 1,
      hiredCount: 1,
    });

    expect(screen.getByText(/other applicants are hidden/)).toBeOnTheScreen();
  });

  it('shows the empty state without applicants', async () => {
    await renderApplicants([]);

    expect(screen.getByText('No applicants yet')).toBeOnTheScreen();
  });
});
