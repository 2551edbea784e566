import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildEmployerOverview,
  buildPage,
  buildPendingRating,
  buildUserSummary,
} from '../../../test/builders';
import { getDialog } from '../../../test/dialogs';
import { buildEmployerJob } from '../../../test/employerJobs';
import { createFakeApi, type FakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { EmployerOverview, Job, JobStatus } from '../../lib/api/models';
import { MyJobsScreen } from './MyJobsScreen';

const FILLED_APPLICANT_COUNTS = { open: 0, filled: 2, done: 0, cancelled: 0 };

function createApi(jobs: Job[], overview: Partial<EmployerOverview> = {}): FakeApi {
  const api = createFakeApi();
  api.on('GET /me/jobs', ({ query }) =>
    buildPage(jobs.filter((job) => job.status === query.status)),
  );
  api.on('GET /me/jobs/overview', buildEmployerOverview(overview));
  return api;
}

describe('MyJobsScreen', () => {
  it.each([
    [false, 'Post your first job.'],
    [true, 'No open jobs'],
  ])('shows the empty state for hasJobs %p', async (hasJobs, expectedTitle) => {
    await renderScreen(MyJobsScreen, { api: createApi([], { hasJobs }) });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each<[string, JobStatus[]]>([
    ['Filled, 2', ['filled']],
    ['Open', ['filled', 'open']],
  ])('opens on the tab "%s" for jobs with the statuses %j', async (tabName, statuses) => {
    const jobs = statuses.map((status) => buildEmployerJob({ status }));
    const api = createApi(jobs, { applicantCounts: FILLED_APPLICANT_COUNTS });

    await renderScreen(MyJobsScreen, { api });

    await screen.findByText('Help move a 2-bedroom');
    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  });

  it('leads from an empty Open tab to the filled jobs', async () => {
    const api = createApi([buildEmployerJob({ status: 'filled' })], {
      applicantCounts: FILLED_APPLICANT_COUNTS,
    });
    await renderScreen(MyJobsScreen, { api, params: { status: 'open' } });

    await userEvent.press(await screen.findByRole('button', { name: 'See filled jobs' }));

    expect(await screen.findByText('Help move a 2-bedroom')).toBeOnTheScreen();
  });

  it("shows the day in the job's time zone, the start time and the pay on the card", async () => {
    // 19:00 on January 14 in Chicago, and already January 15 in UTC.
    jest.useFakeTimers({ now: new Date('2027-01-15T01:00:00Z') });

    await renderScreen(MyJobsScreen, { api: createApi([buildEmployerJob()]) });

    expect(await screen.findByText('Tomorrow, Jan 15 · 8:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('$25/hr')).toBeOnTheScreen();
  });

  it('shows the hiring counts on the card', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-15T07:59:00-06:00') });
    const job = buildEmployerJob({
      workersNeeded: 5,
      hiredCount: 4,
      applicantCount: 6,
      newApplicantCount: 2,
      confirmedCount: 3,
    });

    await renderScreen(MyJobsScreen, { api: createApi([job]) });

    expect(await screen.findByText('4 of 5 hired')).toBeOnTheScreen();
    expect(screen.getByText('3 of 4 confirmed')).toBeOnTheScreen();
    expect(screen.getByText('6 applicants')).toBeOnTheScreen();
    expect(screen.getByText('2 new')).toBeOnTheScreen();
  });

  it('badges a tab with its applicant count', async () => {
    const applicantCounts = { open: 10, filled: 3, done: 0, cancelled: 0 };

    await renderScreen(MyJobsScreen, { api: createApi([], { applicantCounts }) });

    expect(await screen.findByRole('tab', { name: 'Filled, 3' })).toBeOnTheScreen();
  });

  it('refreshes the badges when a tab is selected', async () => {
    const api = createApi([]);
    await renderScreen(MyJobsScreen, { api });
    await screen.findByText('No open jobs');
    api.on(
      'GET /me/jobs/overview',
      buildEmployerOverview({ applicantCounts: FILLED_APPLICANT_COUNTS }),
    );

    await userEvent.press(screen.getByRole('tab', { name: 'Done' }));

    expect(await screen.findByRole('tab', { name: 'Filled, 2' })).toBeOnTheScreen();
  });

  it('lists the jobs of the selected tab', async () => {
    const job = buildEmployerJob({ status: 'cancelled', cancelReason: 'expired' });
    await renderScreen(MyJobsScreen, { api: createApi([job]) });

    await userEvent.press(screen.getByRole('tab', { name: /Cancelled/ }));

    expect(await screen.findByText('Expired with no hire')).toBeOnTheScreen();
  });

  it.each<[string, string, Partial<Job>]>([
    ['Help move a 2-bedroom', 'JobDetail', {}],
    ['1 applicant', 'Applicants', { applicantCount: 1 }],
    ['Invite workers', 'InviteWorkers', { applicantCount: 0 }],
    ['Post again', 'JobForm', { status: 'done', allowedActions: ['repost'] }],
    ['Rate', 'Rate', { status: 'done', allowedActions: ['rate'] }],
  ])('navigates from "%s" to %s', async (name, routeName, overrides) => {
    const job = buildEmployerJob(overrides);
    const { getCurrentRoute } = await renderScreen(MyJobsScreen, {
      api: createApi([job]),
      params: { status: job.status },
    });

    await userEvent.press(await screen.findByRole('button', { name }));

    expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { jobId: 'job-1' } });
  });

  it('opens Rate after a job is marked done from the prompt', async () => {
    const api = createApi([], { jobsAwaitingDone: [buildEmployerJob({ hiredCount: 1 })] });
    api.on('POST /jobs/{id}/done', buildEmployerJob({ status: 'done', allowedActions: ['rate'] }));
    const { getCurrentRoute } = await renderScreen(MyJobsScreen, { api });

    await userEvent.press(await screen.findByRole('button', { name: 'Mark done' }));
    await userEvent.press(
      getDialog('Mark this job done?').getByRole('button', { name: 'Mark done' }),
    );

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'Rate', params: { jobId: 'job-1' } }),
    );
  });

  it('prompts for a pending rating', async () => {
    const api = createApi([]);
    api.on(
      'GET /me/pending-ratings',
      buildPage([buildPendingRating({ raterRole: 'employer', ratee: buildUserSummary() })]),
    );

    await renderScreen(MyJobsScreen, { api });

    expect(await screen.findByText('How did Marco R. do?')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a server error', async () => {
    const api = createApi([]);
    api.fail('GET /me/jobs', { status: 503, code: 'service_unavailable' });
    await renderScreen(MyJobsScreen, { api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.on('GET /me/jobs', buildPage([buildEmployerJob()]));

    await userEvent.press(retryButton);

    expect(await screen.findByText('Help move a 2-bedroom')).toBeOnTheScreen();
  });

  it('mounts fewer than 50 of 1,000 jobs', async () => {
    const jobs = Array.from({ length: 1000 }, (_, index) =>
      buildEmployerJob({ id: `job-${index}` }),
    );

    await renderScreen(MyJobsScreen, { api: createApi(jobs) });

    expect((await screen.findAllByText('Help move a 2-bedroom')).length).toBeLessThan(50);
  });
});
