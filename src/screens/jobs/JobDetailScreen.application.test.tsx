import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildApplication, buildJob } from '../../../test/builders';
import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { createFakeNotificationService } from '../../../test/fakes/notifications';
import { renderScreen } from '../../../test/renderScreen';
import type { Application } from '../../lib/api/models';
import { JobDetailScreen } from './JobDetailScreen';

const HIRE = buildApplication({
  status: 'hired',
  displayStatus: 'hired',
  allowedActions: ['message', 'confirm', 'withdraw'],
});

/** Later refetches of the job never settle, so each change comes from a mutation's response. */
async function renderJob(application: Application | null) {
  const api = createFakeApi();
  api.on('GET /jobs/{id}', buildJob({ application, allowedActions: application ? [] : ['apply'] }));
  const notifications = createFakeNotificationService();
  const controls = await renderScreen(JobDetailScreen, {
    api,
    params: { jobId: 'job-1' },
    services: { notifications },
  });
  await screen.findByText('Help move a 2-bedroom');
  api.on('GET /jobs/{id}', stallRequest);
  return { api, notifications, ...controls };
}

async function typeNote(note: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Add a note' }));
  fireEvent.changeText(await screen.findByLabelText('Your note'), note);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T15:00:00Z') }));

describe('Apply', () => {
  it('changes to Applied and Message after one press', async () => {
    const { api } = await renderJob(null);
    api.on('POST /jobs/{id}/applications', buildApplication());

    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

    expect(await screen.findByRole('status', { name: 'Applied' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Message' })).toBeOnTheScreen();
  });

  it('announces the application to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    const { api } = await renderJob(null);
    api.on('POST /jobs/{id}/applications', buildApplication());

    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

    await waitFor(() => expect(announce).toHaveBeenCalledWith('Applied', { queue: true }));
  });

  it('asks for the notification permission', async () => {
    const { api, notifications } = await renderJob(null);
    api.on('POST /jobs/{id}/applications', buildApplication());

    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

    await waitFor(() => expect(notifications.promptCount).toBe(1));
  });

  it('is disabled offline, with the reason', async () => {
    const { setOffline } = await renderJob(null);

    setOffline(true);

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    expect(screen.getByText("You're offline. Connect to apply.")).toBeOnTheScreen();
  });

  it('stays enabled below the error when the request fails', async () => {
    const { api } = await renderJob(null);
    api.fail('POST /jobs/{id}/applications', { status: 500, code: 'internal_error' });

    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
  });

  it('refetches the job after a refusal', async () => {
    const { api } = await renderJob(null);
    api.fail('POST /jobs/{id}/applications', { status: 409, code: 'job_filled' });
    api.on('GET /jobs/{id}', buildJob({ status: 'filled', allowedActions: [] }));

    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

    expect(await screen.findByText('Position filled')).toBeOnTheScreen();
  });
});

describe('note', () => {
  it('saves the trimmed note', async () => {
    const { api } = await renderJob(buildApplication());
    api.on('PATCH /applications/{id}', buildApplication({ note: 'I have straps.' }));
    await typeNote(' I have straps. ');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('button', { name: 'Edit note' })).toBeOnTheScreen();
    expect(api.getRequests('PATCH /applications/{id}')).toMatchObject([
      { body: { note: 'I have straps.' } },
    ]);
  });

  it('rejects a note of 201 code points', async () => {
    await renderJob(buildApplication());
    await typeNote('👍'.repeat(201));

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  });

  it('keeps the text when saving fails', async () => {
    const { api } = await renderJob(buildApplication());
    api.fail('PATCH /applications/{id}', { status: 500, code: 'internal_error' });
    await typeNote('I have straps.');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('I have straps.')).toBeOnTheScreen();
  });

  it('asks before discarding an unsaved note', async () => {
    await renderJob(buildApplication());
    await typeNote('I have straps.');

    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Withdraw', () => {
  it('withdraws after confirmation', async () => {
    const { api } = await renderJob(buildApplication());
    api.on(
      'POST /applications/{id}/withdraw',
      buildApplication({ status: 'withdrawn', displayStatus: 'withdrawn', allowedActions: [] }),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Withdraw' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Yes, withdraw' }));

    expect(await screen.findByText('You withdrew')).toBeOnTheScreen();
  });

  it('names the loss of the address to a hired worker', async () => {
    await renderJob(HIRE);

    fireEvent.press(screen.getByRole('button', { name: 'Withdraw' }));

    expect(await screen.findByText(/you'll no longer see the address/)).toBeOnTheScreen();
  });
});

describe("I'll be there", () => {
  it('changes to Confirmed', async () => {
    const { api } = await renderJob(HIRE);
    api.on('POST /applications/{id}/confirm', {
      ...HIRE,
      isConfirmed: true,
      allowedActions: ['message'],
    });

    fireEvent.press(screen.getByRole('button', { name: "I'll be there" }));

    expect(await screen.findByRole('status', { name: 'Confirmed' })).toBeOnTheScreen();
    expect(api.getRequests('POST /applications/{id}/confirm')).toMatchObject([
      { params: { id: 'application-1' } },
    ]);
  });
});
