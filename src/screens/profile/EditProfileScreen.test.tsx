import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMe, buildPage, buildPlace } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { Me } from '../../lib/api/models';
import { EditProfileScreen } from './EditProfileScreen';

async function renderForm(fields: Partial<Me> = {}) {
  const me = buildMe(fields);
  const api = createFakeApi();
  api.on('PATCH /me', me);
  return { api, ...(await renderScreen(EditProfileScreen, { api, me })) };
}

function pressSave(): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('sends the edited fields', async () => {
  const { api } = await renderForm({ skills: ['moving'], languages: ['en'] });

  await userEvent.paste(screen.getByLabelText('Name'), ' Marco Ruiz ');
  await userEvent.paste(screen.getByLabelText('Years of experience'), '7');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Painting' }));
  await userEvent.press(screen.getByRole('button', { name: 'Languages you speak' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Polski' }));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  await pressSave();

  await screen.findByText('Profile saved.');
  expect(api.getRequests('PATCH /me')[0]?.body).toMatchObject({
    displayName: 'Marco Ruiz',
    yearsExperience: 7,
    skills: ['moving', 'painting'],
    languages: ['en', 'pl'],
  });
});

it('sends a new home area', async () => {
  const { api } = await renderForm();
  api.on('GET /places', buildPage([buildPlace({ id: '4888015', label: 'Cicero, IL' })]));

  await userEvent.press(screen.getByRole('button', { name: 'Home area' }));
  await userEvent.paste(await screen.findByLabelText('Search for a place'), 'cicero');
  await userEvent.press(await screen.findByRole('button', { name: 'Cicero, IL' }));
  await pressSave();

  await screen.findByText('Profile saved.');
  expect(api.getRequests('PATCH /me')[0]?.body).toMatchObject({ homePlaceId: '4888015' });
});

it.each([
  ['Phone (optional)', 'phone'],
  ['A few words', 'bio'],
  ['Years of experience', 'yearsExperience'],
])('sends null when "%s" is cleared', async (label, field) => {
  const { api } = await renderForm({ phone: '+12125550123', bio: 'Mover.', yearsExperience: 5 });

  await userEvent.clear(screen.getByLabelText(label));
  await pressSave();

  await screen.findByText('Profile saved.');
  expect(api.getRequests('PATCH /me')[0]?.body).toMatchObject({ [field]: null });
});

it('accepts a bio of 500 emoji', async () => {
  await renderForm();

  await userEvent.paste(screen.getByLabelText('A few words'), '👍'.repeat(500));
  await pressSave();

  expect(await screen.findByText('Profile saved.')).toBeOnTheScreen();
});

it.each([
  { label: 'Name', text: '   ', expectedError: 'Enter your name.' },
  { label: 'A few words', text: '👍'.repeat(501), expectedError: 'Use 500 characters or fewer.' },
  { label: 'Years of experience', text: '71', expectedError: 'Enter a whole number from 0 to 70.' },
  {
    label: 'Years of experience',
    text: '2.5',
    expectedError: 'Enter a whole number from 0 to 70.',
  },
])('rejects an invalid "$label" with "$expectedError"', async ({ label, text, expectedError }) => {
  const { api } = await renderForm();

  await userEvent.paste(screen.getByLabelText(label), text);
  await pressSave();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  expect(api.getRequests('PATCH /me')).toEqual([]);
});

it("shows the server's profanity error on its field", async () => {
  const { api } = await renderForm();
  api.fail('PATCH /me', {
    status: 400,
    code: 'validation_failed',
    errors: { bio: { code: 'profanity', message: 'contains profanity' } },
  });

  await pressSave();

  expect(await screen.findByHintText('Remove the offensive language.')).toHaveAccessibleName(
    'A few words',
  );
});

it('keeps the input when the request fails', async () => {
  const { api } = await renderForm();
  api.fail('PATCH /me', { status: 500, code: 'internal_error' });

  await userEvent.paste(screen.getByLabelText('Name'), 'Marco Ruiz');
  await pressSave();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Something went wrong on our side. Try again.',
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marco Ruiz');
});

it('disables Save while offline', async () => {
  await renderScreen(EditProfileScreen, { isOffline: true });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('leaving', () => {
  it('goes back without a prompt when nothing changed', async () => {
    const { getCurrentRoute } = await renderForm();

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(getCurrentRoute().name).toBe('Home');
  });

  it('goes back without a prompt after a save', async () => {
    const { getCurrentRoute } = await renderForm();

    await userEvent.paste(screen.getByLabelText('Name'), 'Marco Ruiz');
    await pressSave();

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  });

  it.each([
    ['Keep editing', 'Subject'],
    ['Discard', 'Home'],
  ])('with unsaved changes, "%s" ends on the route %s', async (label, expectedRoute) => {
    const { getCurrentRoute } = await renderForm();
    await userEvent.paste(screen.getByLabelText('Name'), 'Marco Ruiz');

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));
    await userEvent.press(screen.getByRole('button', { name: label }));

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });
});
