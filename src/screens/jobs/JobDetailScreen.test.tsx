import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildApplication, buildJob, buildMe, buildUserSummary } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { createFakeMapService } from '../../../test/fakes/map';
import { renderScreen, type RenderOptions } from '../../../test/renderScreen';
import type { ApplicationDisplayStatus, Job } from '../../lib/api/models';
import { JobDetailScreen } from './JobDetailScreen';

const HIRED_JOB = buildJob({
  allowedActions: [],
  application: buildApplication({
    status: 'hired',
    displayStatus: 'hired',
    allowedActions: ['message'],
  }),
  address: '100 Example Ave',
  arrivalNotes: 'Use the side gate.',
  lat: 41.9231,
  lng: -87.7012,
  employerPhone: '+13125550123',
});

async function renderJob(job: Job, options: RenderOptions = {}) {
  const api = createFakeApi();
  api.on('GET /jobs/{id}', job);
  const controls = await renderScreen(JobDetailScreen, {
    api,
    params: { jobId: job.id },
    ...options,
  });
  await screen.findByTestId('map');
  return controls;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T15:00:00Z') }));

it("marks the job's notifications as read", async () => {
  const api = createFakeApi();
  api.on('GET /jobs/{id}', buildJob());
  api.on('GET /me/unread-counts', { messageCount: 0, notificationCount: 1 });
  api.on('POST /notifications/read');

  await renderScreen(JobDetailScreen, { api, params: { jobId: 'job-1' } });

  await waitFor(() =>
    expect(api.getRequests('POST /notifications/read')).toMatchObject([
      { body: { jobId: 'job-1' } },
    ]),
  );
});

describe('for a worker who has not applied', () => {
  it('shows the terms of the job', async () => {
    await renderJob(buildJob({ hiredCount: 1 }));

    for (const text of [
      'Moving',
      'Help move a 2-bedroom',
      '$25',
      'per hour',
      '$100 for 4 hours',
      'Tomorrow, Fri, Jan 15',
      '8:00 AM to 12:00 PM',
      'Logan Square · 9 km',
      '2 workers needed',
      '1 spot left',
      'Carry boxes and furniture to the truck.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('states that fixed pay is per person', async () => {
    await renderJob(buildJob({ payType: 'fixed', payCents: 14_000 }));

    expect(screen.getByText('per person')).toBeOnTheScreen();
    expect(screen.getByText('Fixed pay for 4 hours')).toBeOnTheScreen();
  });

  it('shows a circle at the approximate point', async () => {
    await renderJob(buildJob());

    expect(screen.getByTestId('circle:41.92,-87.7')).toBeOnTheScreen();
    expect(screen.getByText('Address shown once hired')).toBeOnTheScreen();
  });

  it('mounts the map again on request after a load timeout', async () => {
    await renderJob(buildJob(), { services: { map: createFakeMapService('neverLoads') } });
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    fireEvent.press(screen.getByRole('button', { name: 'Load the map' }));

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it("shows the employer's rating and pay tally", async () => {
    await renderJob(
      buildJob({ employer: buildUserSummary({ paidAsAgreedCount: 16, payAnswerCount: 17 }) }),
    );

    expect(screen.getByText('4.9 (23)')).toBeOnTheScreen();
    expect(screen.getByText('Paid as agreed 16 of 17')).toBeOnTheScreen();
  });

  it("opens the employer's profile", async () => {
    const { getCurrentRoute } = await renderJob(buildJob());

    fireEvent.press(screen.getByRole('button', { name: /Dana K\./ }));

    expect(getCurrentRoute()).toEqual({ name: 'UserProfile', params: { userId: 'employer-1' } });
  });

  it.each<[Partial<Job>, string]>([
    [{ isInvited: true }, 'Dana K. asked you to apply for this job.'],
    [{ status: 'filled' }, 'Position filled'],
    [{ status: 'done' }, 'This job is done'],
    [{ status: 'cancelled', cancelReason: 'employer' }, 'This job was cancelled'],
    [{ status: 'cancelled', cancelReason: 'expired' }, 'This job has expired'],
  ])('describes a job with %j as "%s"', async (fields, expectedText) => {
    await renderJob(buildJob(fields));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['worker', 'Find other jobs'],
    ['employer', 'Go back'],
  ] as const)('replaces a disallowed Apply in the %s role with "%s"', async (activeRole, name) => {
    await renderJob(buildJob({ allowedActions: [] }), { me: buildMe({ activeRole }) });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    expect(screen.queryByText('Apply')).toBeNull();
  });

  it('reports a job that responds with 404 as unavailable', async () => {
    await renderScreen(JobDetailScreen, { params: { jobId: 'removed-job' } });

    expect(await screen.findByText('This job is no longer available')).toBeOnTheScreen();
  });
});

describe('for an applicant', () => {
  it.each<[ApplicationDisplayStatus, string]>([
    ['applied', 'Waiting for an answer'],
    ['position_filled', 'Position filled'],
    ['declined', 'Not selected'],
    ['withdrawn', 'You withdrew'],
    ['cancelled', 'This job was cancelled'],
    ['expired', 'This job has expired'],
    ['ended_early', 'Ended early'],
    ['done', 'This job is done'],
  ])('describes the status %s as "%s"', async (displayStatus, expectedText) => {
    await renderJob(buildJob({ application: buildApplication({ displayStatus }) }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not promise the address after a decline', async () => {
    const application = buildApplication({ status: 'declined', displayStatus: 'declined' });

    await renderJob(buildJob({ application, allowedActions: [] }));

    expect(screen.queryByText('Address shown once hired')).toBeNull();
  });

  it('opens the conversation', async () => {
    const { getCurrentRoute } = await renderJob(buildJob({ application: buildApplication() }));

    fireEvent.press(screen.getByRole('button', { name: 'Message' }));

    expect(getCurrentRoute()).toEqual({
      name: 'Chat',
      params: { conversationId: 'conversation-1' },
    });
  });
});

describe('for a hired worker', () => {
  it('shows the address, the arrival notes and the exact point', async () => {
    await renderJob(HIRED_JOB);

    expect(screen.getByText('100 Example Ave, Logan Square, IL')).toBeOnTheScreen();
    expect(screen.getByText('Use the side gate.')).toBeOnTheScreen();
    expect(screen.getByTestId('marker:41.9231,-87.7012')).toBeOnTheScreen();
  });

  it('shows no Withdraw button unless the server allows the action', async () => {
    await renderJob(HIRED_JOB);

    expect(screen.queryByText('Withdraw')).toBeNull();
  });

  it('shows no Call button when the employer shares no phone number', async () => {
    await renderJob({ ...HIRED_JOB, employerPhone: undefined });

    expect(screen.queryByText('Call')).toBeNull();
  });

  it('shows no pin when the employer set no exact point', async () => {
    await renderJob({ ...HIRED_JOB, hasExactLocation: false });

    expect(screen.queryByTestId(/^marker:/)).toBeNull();
  });

  it.each([
    ['Directions', 'https://maps.apple.com/?daddr=100%20Example%20Ave%2C%20Logan%20Square%2C%20IL'],
    ['Call', 'tel:+13125550123'],
  ])('opens the link of %s', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderJob(HIRED_JOB);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('opens Rate when the job is done', async () => {
    const application = buildApplication({
      status: 'hired',
      displayStatus: 'done',
      allowedActions: ['rate'],
    });
    const { getCurrentRoute } = await renderJob(
      buildJob({ status: 'done', allowedActions: ['rate'], application }),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Rate' }));

    expect(getCurrentRoute()).toEqual({ name: 'Rate', params: { jobId: 'job-1' } });
  });
});

describe('for the employer', () => {
  const job = buildJob({
    address: '100 Example Ave',
    applicantCount: 0,
    allowedActions: ['view_applicants', 'edit'],
  });
  const me = buildMe({ id: 'employer-1' });

  it('shows the address', async () => {
    await renderJob(job, { me });

    expect(screen.getByText('100 Example Ave, Logan Square, IL')).toBeOnTheScreen();
  });

  it('tags a job that was cancelled by expiry as Expired', async () => {
    await renderJob({ ...job, status: 'cancelled', cancelReason: 'expired' }, { me });

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it("shows the employer's actions", async () => {
    await renderJob(job, { me });

    expect(screen.getByRole('button', { name: /Applicants/ })).toBeOnTheScreen();
  });
});
