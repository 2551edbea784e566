import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { isConnectionError } from '../db/connectionErrors.ts';
import { ApiError, type Problem } from './errors.ts';

// Express and its body parsers throw errors of this shape for a bad request.
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.int().optional(),
});

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'database is unreachable', { cause: error });
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.limit !== undefined) {
    return new ApiError('payload_too_large', `body must be at most ${clientError.limit} bytes`);
  }
  if (clientError) return new ApiError('malformed_request', 'URL or body cannot be parsed');
  return new ApiError('internal_error', 'unexpected server error', { cause: error });
}

/** Sets the status and headers that describe `error`, and logs it if it is the server's fault. */
export function prepareErrorResponse(
  error: unknown,
  request: Request,
  response: Response,
): ApiError {
  const apiError = convertToApiError(error);
  const { status, message, retryAfterSeconds, cause } = apiError;
  if (status >= 500) request.log.error({ err: cause ?? error }, message);
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(status);
  return apiError;
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);

  const apiError = prepareErrorResponse(error, request, response);
  const { status, code, message, errors, retryAfterSeconds } = apiError;
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    errors,
    retryAfterSeconds,
  };
  response.type('application/problem+json').json(problem);
}
