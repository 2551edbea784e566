import type { z } from 'zod';
import {
  createValidationError,
  fieldErrorCodeSchema,
  type FieldErrorCode,
  type FieldErrors,
} from './errors.ts';

/** The second argument of `refine`, for a check that the app reports with its own text. */
export function describeIssue(code: FieldErrorCode, message: string): z.core.$ZodCustomParams {
  return { message, params: { code } };
}

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  if (issue.code === 'custom') {
    return fieldErrorCodeSchema.catch('invalid').parse(issue.params?.code);
  }
  if (issue.input === undefined) return 'required';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'too_short' : 'too_small';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_large';
  if (issue.code === 'invalid_format' && issue.format === 'email') return 'email_invalid';
  return 'invalid';
}

/** Returns the parsed input, or throws a 400 with the first error of each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const errors: FieldErrors = {};
  for (const issue of result.error.issues) {
    const field = String(issue.path[0] ?? 'body');
    errors[field] ??= { code: getFieldErrorCode(issue), message: issue.message };
  }
  throw createValidationError(errors);
}
