import { renderHook } from '@testing-library/react-native';

import { ApiError, parseProblem } from '../api/apiError';
import { useErrorMessage } from './useErrorMessage';

function getErrorMessage(error: unknown): string {
  return renderHook(useErrorMessage).result.current(error);
}

describe('useErrorMessage', () => {
  it('translates an error code', () => {
    expect(getErrorMessage(new ApiError('job_filled'))).toBe('This job is full.');
  });

  it('describes the first field error of a validation failure', () => {
    const errors = { note: { code: 'profanity', message: 'must not contain slurs' } } as const;

    expect(getErrorMessage(new ApiError('validation_failed', { errors }))).toBe(
      'Remove the offensive language.',
    );
  });

  it.each([
    [5, 'in a minute'],
    [601, 'in 11 minutes'],
    [3600, 'in an hour'],
    [80_000, 'in 23 hours'],
  ])('describes a Retry-After of %i s as "%s"', (retryAfterSeconds, expected) => {
    expect(getErrorMessage(new ApiError('rate_limited', { retryAfterSeconds }))).toContain(
      expected,
    );
  });

  it.each([
    ['an error that is not an ApiError', new TypeError('undefined is not a function')],
    ['a code from a newer server', parseProblem(409, '{"code":"job_paused"}')],
  ])('returns the generic message for %s', (_description, error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  });
});
