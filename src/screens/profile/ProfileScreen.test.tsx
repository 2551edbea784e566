import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders';
import { getDialog } from '../../../test/dialogs';
import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { Me } from '../../lib/api/models';
import { ME_QUERY_KEY } from '../../lib/api/queryClient';
import { saveOutboxEntries } from '../../lib/chat/outboxStorage';
import { ProfileScreen } from './ProfileScreen';

describe('header', () => {
  it.each([
    [{ ratingAvg: 5, ratingCount: 4, jobsCompleted: 6 }, '5.0 (4) · 6 jobs done'],
    [{ ratingAvg: 0, ratingCount: 0, jobsCompleted: 1 }, 'New · 1 job done'],
  ])('summarizes %j', async (fields, expectedText) => {
    await renderScreen(ProfileScreen, { me: buildMe(fields) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('links', () => {
  it.each([
    ['Edit profile', 'EditProfile'],
    ['See my public profile', 'UserProfile'],
    ['Work record', 'WorkRecord'],
    ['Job alerts', 'JobAlerts'],
    ['Notifications', 'NotificationSettings'],
    ['Language', 'Language'],
    ['Privacy and account', 'PrivacySettings'],
    ['Help and safety', 'Help'],
    ['About Sunup', 'About'],
  ])('navigates from "%s" to %s', async (label, expectedRoute) => {
    const { getCurrentRoute } = await renderScreen(ProfileScreen);

    await userEvent.press(screen.getByRole('button', { name: label }));

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });

  it("omits the worker's links for an account without that role", async () => {
    await renderScreen(ProfileScreen, { me: buildMe({ roles: ['employer'] }) });

    expect(screen.queryAllByRole('button', { name: /Work record|Job alerts/ })).toEqual([]);
  });
});

describe('prompt to finish the profile', () => {
  it('lists only the missing parts', async () => {
    const me = buildMe({ photoUrl: null, skills: [], bio: 'Mover.' });

    await renderScreen(ProfileScreen, { me });

    const prompt = within(screen.getByRole('button', { name: 'Finish your profile' }));
    expect(prompt.getByText('Skills')).toBeOnTheScreen();
    expect(prompt.queryByText('About you')).not.toBeOnTheScreen();
  });

  it.each<[string, Partial<Me>]>([
    ['only the photo is missing', { photoUrl: null, skills: ['moving'], bio: 'Mover.' }],
    ['the employer role is active', { activeRole: 'employer', skills: [], bio: null }],
  ])('is absent when %s', async (_condition, fields) => {
    await renderScreen(ProfileScreen, { me: buildMe(fields) });

    expect(screen.queryByText('Finish your profile')).not.toBeOnTheScreen();
  });
});

describe('role toggle', () => {
  it('sends the selected role as activeRole', async () => {
    const api = createFakeApi();
    api.on('PATCH /me', buildMe({ activeRole: 'employer' }));
    await renderScreen(ProfileScreen, { api });

    await userEvent.press(screen.getByRole('radio', { name: 'Hire help' }));

    await waitFor(() =>
      expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ activeRole: 'employer' }),
    );
  });

  it('rolls back the selection when the update fails', async () => {
    const api = createFakeApi();
    api.fail('PATCH /me', { status: 500, code: 'internal_error' });
    await renderScreen(ProfileScreen, { api });

    await userEvent.press(screen.getByRole('radio', { name: 'Hire help' }));

    expect(
      await screen.findByText('Something went wrong on our side. Try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Find work' })).toBeChecked();
  });

  it('switches the role while offline', async () => {
    await renderScreen(ProfileScreen, { isOffline: true });

    await userEvent.press(screen.getByRole('radio', { name: 'Hire help' }));

    expect(
      await screen.findByRole('radio', { name: 'Hire help', checked: true }),
    ).toBeOnTheScreen();
  });

  it('keeps the selection when a response predates it', async () => {
    const api = createFakeApi();
    api.on('PATCH /me', stallRequest);
    const { queryClient } = await renderScreen(ProfileScreen, { api });
    await userEvent.press(screen.getByRole('radio', { name: 'Hire help' }));
    api.on('GET /me', buildMe({ activeRole: 'worker', displayName: 'Marco Ruiz' }));

    await act(() => queryClient.refetchQueries({ queryKey: ME_QUERY_KEY }));

    await screen.findByText('Marco Ruiz');
    expect(screen.getByRole('radio', { name: 'Hire help' })).toBeChecked();
  });

  it('sends an offline switch after reconnecting', async () => {
    const api = createFakeApi();
    api.on('PATCH /me', buildMe({ activeRole: 'employer' }));
    const { setOffline } = await renderScreen(ProfileScreen, { api, isOffline: true });
    await userEvent.press(screen.getByRole('radio', { name: 'Hire help' }));

    setOffline(false);

    await waitFor(() => expect(api.getRequests('PATCH /me')).toHaveLength(1));
  });
});

describe('sign-out', () => {
  it('ends the session after confirmation', async () => {
    const { signOut } = await renderScreen(ProfileScreen);

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await userEvent.press(getDialog('Sign out?').getByRole('button', { name: 'Sign out' }));

    expect(signOut).toHaveBeenCalledTimes(1);
  });

  it('keeps the session when the dialog is cancelled', async () => {
    const { signOut } = await renderScreen(ProfileScreen);

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(signOut).not.toHaveBeenCalled();
  });

  it('warns when the outbox is not empty', async () => {
    const me = buildMe();
    const message = { conversationId: 'conversation-1', clientId: 'client-1', body: 'On my way' };
    await saveOutboxEntries(me.id, [
      { message, createdAt: me.createdAt, status: 'failed', timeoutCount: 0 },
    ]);
    await renderScreen(ProfileScreen, { me, isOffline: true });

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(
      await screen.findByText("You have 1 message that hasn't been sent. Signing out deletes it."),
    ).toBeOnTheScreen();
  });
});
