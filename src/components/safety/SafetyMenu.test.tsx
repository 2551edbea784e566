import { screen, userEvent } from '@testing-library/react-native';

import { buildUserSummary } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderComponent } from '../../../test/renderScreen';
import { SafetyMenu } from './SafetyMenu';

const user = buildUserSummary({ id: 'user-2', displayName: 'Ray K.' });

function openMenu(): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name: 'More options' }));
}

async function blockUser(): Promise<void> {
  await openMenu();
  await userEvent.press(screen.getByRole('button', { name: 'Block Ray K.' }));
  await userEvent.press(screen.getByRole('button', { name: 'Block' }));
}

it('opens Report for the user by default', async () => {
  const { getCurrentRoute } = await renderComponent(<SafetyMenu user={user} />);

  await openMenu();
  await userEvent.press(screen.getByRole('button', { name: 'Report this person' }));

  expect(getCurrentRoute()).toEqual({
    name: 'Report',
    params: { targetType: 'user', targetId: 'user-2' },
  });
});

it('blocks the user after confirmation', async () => {
  const api = createFakeApi();
  api.on('PUT /me/blocks/{userId}');
  await renderComponent(<SafetyMenu user={user} />, { api });

  await blockUser();

  await screen.findByText('You blocked Ray K.');
  expect(api.getRequests('PUT /me/blocks/{userId}')[0]?.params).toEqual({ userId: 'user-2' });
});

it.each(['jobs', 'users', 'applications', 'conversations'])(
  'invalidates the %s queries after a block',
  async (resource) => {
    const api = createFakeApi();
    api.on('PUT /me/blocks/{userId}');
    const { queryClient } = await renderComponent(<SafetyMenu user={user} />, { api });
    queryClient.setQueryData([resource, 'cached'], []);

    await blockUser();

    await screen.findByText('You blocked Ray K.');
    expect(queryClient.getQueryState([resource, 'cached'])?.isInvalidated).toBe(true);
  },
);

it('keeps the dialog open with the error when the block fails', async () => {
  const api = createFakeApi();
  api.fail('PUT /me/blocks/{userId}', { status: 500, code: 'internal_error' });
  await renderComponent(<SafetyMenu user={user} />, { api });

  await blockUser();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Something went wrong on our side. Try again.',
  );
});

it('disables Block while offline', async () => {
  await renderComponent(<SafetyMenu user={user} />, { isOffline: true });

  await openMenu();

  expect(screen.getByRole('button', { name: 'Block Ray K.' })).toBeDisabled();
});

it('omits Block for a deleted user', async () => {
  await renderComponent(<SafetyMenu user={{ ...user, isDeleted: true }} />);

  await openMenu();

  expect(screen.queryByRole('button', { name: /Block/ })).toBeNull();
});
