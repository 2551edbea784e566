import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { buildMe, buildPage, buildPlace } from '../../test/builders';
import { createFakeApi } from '../../test/fakes/api';
import { createFakeLocationService } from '../../test/fakes/location';
import { createFakeTokenStorage } from '../../test/fakes/tokenStorage';
import { renderApp } from '../../test/renderApp';
import type { Services } from '../lib/services/services';

async function renderOnboarding(services: Partial<Services> = {}) {
  const api = createFakeApi();
  api.on('GET /places', buildPage([buildPlace({ id: '4887398', label: 'Chicago, IL' })]));
  api.on('PUT /me', buildMe());
  const tokenStorage = createFakeTokenStorage({
    status: 'onboarding',
    token: 'token-1',
    suggestedDisplayName: 'Ana Cruz',
  });
  await renderApp(api, { tokenStorage, ...services });
  return api;
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function submitDetails(): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', { name: /18 or older/ }));
  await pressButton('Continue');
}

async function openAreaStep(): Promise<void> {
  await pressButton('Continue');
  await submitDetails();
}

async function submitHomeArea(): Promise<void> {
  await pressButton('Home area');
  await userEvent.paste(await screen.findByLabelText('Search for a place'), 'chicago');
  await pressButton('Chicago, IL');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Get started' }));
}

// Skips the delay of the place search.
beforeEach(() => {
  jest.useFakeTimers();
});

describe('onboarding', () => {
  it.each([
    ['I want to work', { roles: ['worker'], isListedInDirectory: true }],
    ['I need help', { roles: ['employer'], isListedInDirectory: false }],
    ['Both', { roles: ['worker', 'employer'], isListedInDirectory: true }],
  ])('for "%s", creates an account with %j', async (choice, expected) => {
    const api = await renderOnboarding();

    await userEvent.press(await screen.findByRole('radio', { name: choice }));
    await openAreaStep();
    await submitHomeArea();

    await screen.findByRole('tab', { name: 'Profile' });
    expect(api.getRequests('PUT /me')[0]?.body).toEqual({
      displayName: 'Ana Cruz',
      phone: null,
      homePlaceId: '4887398',
      hasAcceptedTerms: true,
      locale: 'en',
      ...expected,
    });
  });

  it('lets a worker opt out of the directory', async () => {
    const api = await renderOnboarding();
    await openAreaStep();

    await fireEventAsync(
      await screen.findByLabelText('Let employers find me'),
      'valueChange',
      false,
    );
    await submitHomeArea();

    await screen.findByRole('tab', { name: 'Profile' });
    expect(api.getRequests('PUT /me')).toMatchObject([{ body: { isListedInDirectory: false } }]);
  });

  it.each([
    { label: 'Name', text: '   ', expectedError: 'Enter your name.' },
    { label: 'Name', text: 'a'.repeat(61), expectedError: 'Use 60 characters or fewer.' },
    {
      label: 'Phone (optional)',
      text: '555-0123',
      expectedError: 'Enter a phone number with its area code.',
    },
  ])('stays on the second step with "$expectedError"', async ({ label, text, expectedError }) => {
    await renderOnboarding();
    await pressButton('Continue');
    await userEvent.paste(await screen.findByLabelText(label), text);

    await submitDetails();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  });

  it('requires the terms to be accepted', async () => {
    await renderOnboarding();
    await pressButton('Continue');

    await pressButton('Continue');

    expect(await screen.findByText('Check the box to continue.')).toBeOnTheScreen();
  });

  it('opens the last step without an error', async () => {
    await renderOnboarding();

    await openAreaStep();

    await screen.findByRole('button', { name: 'Home area' });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('requires a home area', async () => {
    await renderOnboarding();
    await openAreaStep();

    await pressButton('Get started');

    expect(await screen.findByText('Choose your home area.')).toBeOnTheScreen();
  });

  it.each([
    ['phone', 'phone_invalid', 'Enter a phone number with its area code.'],
    ['displayName', 'profanity', 'Remove the offensive language.'],
  ] as const)(
    'returns to the second step when the server rejects %s',
    async (field, code, expected) => {
      const api = await renderOnboarding();
      const errors = { [field]: { code, message: 'is invalid' } };
      api.fail('PUT /me', { status: 400, code: 'validation_failed', errors });
      await openAreaStep();

      await submitHomeArea();

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );

  it('keeps typed text after going back a step', async () => {
    await renderOnboarding();
    await pressButton('Continue');
    await userEvent.paste(await screen.findByLabelText('Phone (optional)'), '312 555 0123');

    await pressButton('Back');
    await pressButton('Continue');

    expect(await screen.findByLabelText('Phone (optional)')).toHaveDisplayValue('312 555 0123');
  });

  it.each(['granted', 'denied'] as const)(
    'opens the tabs after the location permission is %s',
    async (promptResult) => {
      const location = createFakeLocationService({ promptResult });
      await renderOnboarding({ location });
      await openAreaStep();

      await submitHomeArea();

      await screen.findByRole('tab', { name: 'Jobs' });
      expect(location.state.permission).toBe(promptResult);
    },
  );

  it('does not repeat a location prompt that the user has declined', async () => {
    const location = createFakeLocationService({ permission: 'denied' });
    const requestPermission = jest.spyOn(location, 'requestPermission');
    await renderOnboarding({ location });
    await openAreaStep();

    await submitHomeArea();

    await screen.findByRole('tab', { name: 'Jobs' });
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('signs out from the first step after confirmation', async () => {
    await renderOnboarding();

    await pressButton('Back');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});
