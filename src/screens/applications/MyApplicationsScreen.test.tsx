import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildApplication,
  buildJob,
  buildNotification,
  buildPage,
  buildPendingRating,
  buildReceivedInvitation,
  buildWorkerApplication,
} from '../../../test/builders';
import { createChatBackend } from '../../../test/chatBackend';
import { createFakeApi, type FakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import { buildHire, stubWorkerApplications } from '../../../test/workerApplications';
import type { WorkerApplication } from '../../lib/api/models';
import { MyApplicationsScreen } from './MyApplicationsScreen';

function createApplicationsApi(applications: WorkerApplication[]): FakeApi {
  const api = createFakeApi();
  stubWorkerApplications(api, applications);
  return api;
}

function getHeadings(): unknown[] {
  return screen.getAllByRole('heading').map((heading): unknown => heading.props.children);
}

describe('sections', () => {
  it('lists hires first, then invitations and the other groups', async () => {
    const api = createApplicationsApi([
      buildHire(),
      buildWorkerApplication({ id: 'application-2', group: 'waiting' }),
      buildWorkerApplication({ id: 'application-3', group: 'done' }),
      buildWorkerApplication({ id: 'application-4', group: 'closed' }),
    ]);
    api.on('GET /me/invitations', buildPage([buildReceivedInvitation({ jobId: 'job-2' })]));

    await renderScreen(MyApplicationsScreen, { api });

    await waitFor(() =>
      expect(getHeadings()).toEqual([
        'My applications',
        'Hired',
        'Invitations',
        'Waiting for an answer',
        'Done',
        'Closed',
      ]),
    );
  });

  it("shows the server's count for a group that is only partly loaded", async () => {
    const api = createApplicationsApi([]);
    api.on('GET /me/applications', ({ query }) => ({
      ...buildPage(query.group ? [] : [buildWorkerApplication({ group: 'done' })]),
      groupCounts: { hired: 0, waiting: 0, done: 12, closed: 0 },
    }));

    await renderScreen(MyApplicationsScreen, { api });

    expect(await screen.findByText('12')).toBeOnTheScreen();
  });

  it.each([
    { application: buildHire(), expectedHeadings: ['Hired', 'How was working for Dana K.?'] },
    {
      application: buildWorkerApplication({ group: 'done' }),
      expectedHeadings: ['How was working for Dana K.?', 'Done'],
    },
  ])('orders the rate prompt as $expectedHeadings', async ({ application, expectedHeadings }) => {
    const api = createApplicationsApi([application]);
    api.on('GET /me/pending-ratings', buildPage([buildPendingRating()]));

    await renderScreen(MyApplicationsScreen, { api });

    await waitFor(() => expect(getHeadings().slice(1)).toEqual(expectedHeadings));
  });

  it('opens the work record from the Done section', async () => {
    const api = createApplicationsApi([buildWorkerApplication({ group: 'done' })]);
    const { getCurrentRoute } = await renderScreen(MyApplicationsScreen, { api });

    fireEvent.press(await screen.findByRole('button', { name: 'Work record' }));

    expect(getCurrentRoute().name).toBe('WorkRecord');
  });

  it('shows the empty state', async () => {
    await renderScreen(MyApplicationsScreen, { api: createApplicationsApi([]) });

    expect(await screen.findByText('No applications yet')).toBeOnTheScreen();
  });

  it('loads the list when Retry is pressed after an error', async () => {
    const api = createApplicationsApi([]);
    api.fail('GET /me/applications', { status: 503, code: 'service_unavailable' });
    await renderScreen(MyApplicationsScreen, { api });
    const retryButton = await screen.findByRole('button', { name: 'Retry', disabled: false });

    stubWorkerApplications(api, [buildWorkerApplication()]);
    fireEvent.press(retryButton);

    expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
  });

  it('mounts at most 50 cards of 1,000 applications', async () => {
    const applications = Array.from({ length: 1000 }, (_, index) =>
      buildWorkerApplication({
        id: `application-${index}`,
        job: buildJob({ title: `Job ${index}` }),
      }),
    );

    await renderScreen(MyApplicationsScreen, { api: createApplicationsApi(applications) });

    expect((await screen.findAllByText(/^Job \d+$/)).length).toBeLessThanOrEqual(50);
  });
});

describe('hired card', () => {
  it('appears with the address when a hire notification arrives', async () => {
    const { api, server, services, waitUntilConnected } = createChatBackend();
    stubWorkerApplications(api, [buildWorkerApplication()]);
    await renderScreen(MyApplicationsScreen, { api, services });
    await waitUntilConnected();
    await screen.findByText('Waiting for an answer');

    stubWorkerApplications(api, [buildHire()]);
    server.broadcastFrame({ type: 'notification:new', notification: buildNotification() });

    expect(await screen.findByText('100 Example Ave, Logan Square, IL')).toBeOnTheScreen();
  });

  it('changes "Tomorrow" to "Today" when the app returns to the foreground the next morning', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-14T20:00:00Z') });
    await renderScreen(MyApplicationsScreen, { api: createApplicationsApi([buildHire()]) });
    await screen.findByText(/^Tomorrow, Jan/);
    act(() => focusManager.setFocused(false));

    jest.setSystemTime(new Date('2027-01-15T12:00:00Z'));
    act(() => focusManager.setFocused(undefined));

    expect(await screen.findByText(/^Today, Jan/)).toBeOnTheScreen();
  });

  it('shows a confirmation even if the refetch after it fails', async () => {
    const api = createApplicationsApi([buildHire()]);
    api.on('POST /applications/{id}/confirm', () => {
      api.disconnect();
      return buildHire({ isConfirmed: true, allowedActions: ['message'] });
    });
    await renderScreen(MyApplicationsScreen, { api });

    fireEvent.press(await screen.findByRole('button', { name: "I'll be there" }));

    expect(await screen.findByText("You confirmed you'll be there")).toBeOnTheScreen();
  });

  it('is shown for the hires of every page', async () => {
    const api = createApplicationsApi([]);
    api.on('GET /me/applications', ({ query }) => ({
      items: [buildHire({ id: query.cursor ? 'application-2' : 'application-1' })],
      nextCursor: query.cursor ? null : 'page-2',
      groupCounts: { hired: 2, waiting: 0, done: 0, closed: 0 },
    }));

    await renderScreen(MyApplicationsScreen, { api });

    expect(await screen.findAllByText('Gate code 4412')).toHaveLength(2);
  });

  it('has no confirm button unless allowedActions includes confirm', async () => {
    const api = createApplicationsApi([buildHire({ allowedActions: ['message'] })]);

    await renderScreen(MyApplicationsScreen, { api });

    await screen.findByRole('button', { name: 'Directions' });
    expect(screen.queryByRole('button', { name: "I'll be there" })).toBeNull();
  });

  it('disables the confirm button offline', async () => {
    const api = createApplicationsApi([buildHire()]);
    const { setOffline } = await renderScreen(MyApplicationsScreen, { api });
    await screen.findByRole('button', { name: "I'll be there" });

    setOffline(true);

    expect(screen.getByRole('button', { name: "I'll be there" })).toBeDisabled();
  });

  it('opens the conversation', async () => {
    const api = createApplicationsApi([buildHire()]);
    const { getCurrentRoute } = await renderScreen(MyApplicationsScreen, { api });

    fireEvent.press(await screen.findByRole('button', { name: 'Message Dana K.' }));

    expect(getCurrentRoute()).toEqual({
      name: 'Chat',
      params: { conversationId: 'conversation-1' },
    });
  });
});

describe('invitation card', () => {
  async function renderInvitation() {
    const api = createApplicationsApi([]);
    api.on('GET /me/invitations', buildPage([buildReceivedInvitation()]));
    const { setOffline } = await renderScreen(MyApplicationsScreen, { api });
    await screen.findByText('Dana K. invited you');
    return { api, setOffline };
  }

  it('applies with one press', async () => {
    const { api } = await renderInvitation();
    api.on('POST /jobs/{id}/applications', () => {
      stubWorkerApplications(api, [buildWorkerApplication()]);
      return buildApplication();
    });

    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

    expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
  });

  it('shows "Applied" if the refetch after applying fails', async () => {
    const { api } = await renderInvitation();
    api.on('POST /jobs/{id}/applications', () => {
      api.disconnect();
      return buildApplication();
    });

    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

    expect(await screen.findByRole('button', { name: 'Applied' })).toBeDisabled();
  });

  it('is removed by "No thanks" even if the refetch fails', async () => {
    const { api } = await renderInvitation();
    api.on('DELETE /invitations/{id}', () => void api.disconnect());

    fireEvent.press(screen.getByRole('button', { name: 'No thanks' }));

    expect(await screen.findByText('No applications yet')).toBeOnTheScreen();
  });

  it('disables Apply offline', async () => {
    const { setOffline } = await renderInvitation();

    setOffline(true);

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});
