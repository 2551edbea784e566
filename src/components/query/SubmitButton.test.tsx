import { onlineManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { ApiError } from '../../lib/api/apiError';
import { SubmitButton } from './SubmitButton';

function renderButton(error: Error | null): void {
  render(<SubmitButton label="Save" mutation={{ isPending: false, error }} onPress={jest.fn()} />);
}

it('is disabled, with the reason, while offline', () => {
  onlineManager.setOnline(false);

  renderButton(null);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent("You're offline. Connect to do this.");
});

it('allows a retry of the request whose failure marked the app offline', () => {
  onlineManager.setOnline(false);

  renderButton(new ApiError('request_timeout'));

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('shows why the request failed', () => {
  renderButton(new ApiError('job_filled'));

  expect(screen.getByRole('alert')).toHaveTextContent('This job is full.');
});

it('reports a validation failure, whose field the form may not have', () => {
  const errors = { clientId: { code: 'invalid', message: 'must be a UUID' } } as const;

  renderButton(new ApiError('validation_failed', { errors }));

  expect(screen.getByRole('alert')).toHaveTextContent('Check what you entered and try again.');
});
