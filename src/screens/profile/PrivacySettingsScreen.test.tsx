import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import { PrivacySettingsScreen } from './PrivacySettingsScreen';

async function answerDeletionDialog(label: string): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  await userEvent.press(screen.getByRole('button', { name: label }));
}

it('removes the worker from the directory', async () => {
  const api = createFakeApi();
  api.on('PATCH /me', buildMe({ isListedInDirectory: false }));
  await renderScreen(PrivacySettingsScreen, { api });

  await fireEventAsync(
    screen.getByRole('switch', { name: 'Let employers find me' }),
    'valueChange',
    false,
  );

  await waitFor(() =>
    expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ isListedInDirectory: false }),
  );
});

describe('account deletion', () => {
  it('signs out after the server has deleted the account', async () => {
    const api = createFakeApi();
    api.on('DELETE /me');
    const { signOut } = await renderScreen(PrivacySettingsScreen, { api });

    await answerDeletionDialog('Delete my account');

    await waitFor(() => expect(signOut).toHaveBeenCalledTimes(1));
    expect(api.getRequests('DELETE /me')).toHaveLength(1);
  });

  it('sends no request when the dialog is cancelled', async () => {
    const api = createFakeApi();
    api.on('DELETE /me');
    await renderScreen(PrivacySettingsScreen, { api });

    await answerDeletionDialog('Cancel');

    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  it('keeps the session and shows the error when the request fails', async () => {
    const api = createFakeApi();
    api.fail('DELETE /me', { status: 503, code: 'service_unavailable' });
    const { signOut } = await renderScreen(PrivacySettingsScreen, { api });

    await answerDeletionDialog('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Sunup isn't available/);
    expect(signOut).not.toHaveBeenCalled();
  });
});
