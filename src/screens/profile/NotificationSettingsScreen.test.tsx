import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

async function setSwitch(name: string, value: boolean): Promise<void> {
  await fireEventAsync(screen.getByRole('switch', { name }), 'valueChange', value);
}

it.each([
  ['On your phone', false, { isPushEnabled: false }],
  ['By email', false, { isEmailEnabled: false }],
  ['Messages', false, { mutedTopics: ['reminders', 'messages'] }],
  ['Reminders', true, { mutedTopics: [] }],
])('sends the switch "%s" set to %s as %j', async (name, value, expectedBody) => {
  const me = buildMe({ mutedTopics: ['reminders'] });
  const api = createFakeApi();
  api.on('PATCH /me', me);
  await renderScreen(NotificationSettingsScreen, { api, me });

  await setSwitch(name, value);

  await waitFor(() => expect(api.getRequests('PATCH /me')[0]?.body).toEqual(expectedBody));
});

it('includes a topic whose update is still in flight in the next update', async () => {
  const api = createFakeApi();
  let releaseResponses = () => {};
  const gate = new Promise<void>((resolve) => (releaseResponses = resolve));
  api.on('PATCH /me', () => gate.then(() => buildMe()));
  await renderScreen(NotificationSettingsScreen, { api });

  await setSwitch('Messages', false);
  await setSwitch('Reminders', false);
  releaseResponses();

  await waitFor(() =>
    expect(api.getRequests('PATCH /me')[1]?.body).toEqual({
      mutedTopics: ['messages', 'reminders'],
    }),
  );
});

it('restores a switch when its update fails', async () => {
  const api = createFakeApi();
  api.fail('PATCH /me', { status: 500, code: 'internal_error' });
  await renderScreen(NotificationSettingsScreen, { api });

  await setSwitch('By email', false);

  await screen.findByText('Something went wrong on our side. Try again.');
  expect(screen.getByRole('switch', { name: 'By email' })).toBeChecked();
});

it('disables the switches while offline', async () => {
  await renderScreen(NotificationSettingsScreen, { isOffline: true });

  expect(screen.getByRole('switch', { name: 'By email' })).toHaveProp('disabled', true);
});
