import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  // A wrong sign-in code or ID token is not 401, because 401 signs the user out.
  code_incorrect: 400,
  code_expired: 400,
  identity_token_invalid: 400,
  photo_invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  onboarding_required: 403,
  account_suspended: 403,
  own_job: 403,
  user_unavailable: 403,
  not_found: 404,
  job_filled: 409,
  job_closed: 409,
  job_date_passed: 409,
  job_started: 409,
  job_not_due: 409,
  job_has_no_hire: 409,
  application_status_conflict: 409,
  hire_in_progress: 409,
  rating_window_closed: 409,
  conversation_read_only: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  email_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const fieldErrorCodeSchema = z
  .enum([
    'required',
    'invalid',
    'too_short',
    'too_long',
    'too_small',
    'too_large',
    'profanity',
    'email_invalid',
    'phone_invalid',
    'place_unknown',
    'date_in_past',
    'date_too_far',
    'start_in_past',
    'point_too_far',
    'pay_decreased',
    'pay_type_locked',
    'currency_locked',
    'below_hired_count',
  ])
  .meta({ id: 'FieldErrorCode' });

export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;

const fieldErrorsSchema = z.record(
  z.string(),
  z.object({ code: fieldErrorCodeSchema, message: z.string() }),
);

export type FieldErrors = z.infer<typeof fieldErrorsSchema>;

export const problemSchema = z
  .object({
    type: z.literal('about:blank'),
    title: z.string(),
    status: z.int(),
    code: errorCodeSchema,
    detail: z.string(),
    errors: fieldErrorsSchema.optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document.' });

export type Problem = z.infer<typeof problemSchema>;

interface ApiErrorOptions extends ErrorOptions {
  errors?: FieldErrors;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly errors?: FieldErrors;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.errors = options.errors;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createValidationError(errors: FieldErrors): ApiError {
  const lines = Object.entries(errors).map(([field, error]) => `${field}: ${error.message}`);
  return new ApiError('validation_failed', lines.join('; '), { errors });
}

export function createFieldError(field: string, code: FieldErrorCode, message: string): ApiError {
  return createValidationError({ [field]: { code, message } });
}
