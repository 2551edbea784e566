import { screen, userEvent } from '@testing-library/react-native';

import { buildPage, buildUserSummary } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';

async function renderBlockedUser() {
  const api = createFakeApi();
  api.on('GET /me/blocks', buildPage([buildUserSummary({ id: 'user-2', displayName: 'Ray K.' })]));
  await renderScreen(BlockedUsersScreen, { api });
  return { api, unblockButton: await screen.findByRole('button', { name: 'Unblock Ray K.' }) };
}

it('removes an unblocked user from the list', async () => {
  const { api, unblockButton } = await renderBlockedUser();
  api.on('DELETE /me/blocks/{userId}');
  api.on('GET /me/blocks', buildPage([]));

  await userEvent.press(unblockButton);

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  expect(api.getRequests('DELETE /me/blocks/{userId}')[0]?.params).toEqual({ userId: 'user-2' });
});

it('shows a toast when unblocking fails', async () => {
  const { api, unblockButton } = await renderBlockedUser();
  api.fail('DELETE /me/blocks/{userId}', { status: 500, code: 'internal_error' });

  await userEvent.press(unblockButton);

  expect(await screen.findByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
});
