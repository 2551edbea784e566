import type { ErrorCode, Problem } from './models';

/** The server's codes, and the failures that produce no problem document. */
export type ApiErrorCode =
  ErrorCode | 'network_unreachable' | 'request_timeout' | 'unexpected_response';

type ApiErrorDetails = Partial<Pick<Problem, 'status' | 'errors' | 'retryAfterSeconds'>>;

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  readonly fieldErrors: NonNullable<Problem['errors']>;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    // The message can reach a crash report, so it omits the URL and the problem's detail text.
    super(`API request failed with code ${code}`);
    this.code = code;
    this.status = details.status;
    this.fieldErrors = details.errors ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** `body` is not always a problem document: a proxy in front of the server responds with HTML. */
export function parseProblem(status: number, body: string): ApiError {
  try {
    const problem = JSON.parse(body) as Partial<Problem>;
    return new ApiError(problem.code ?? 'unexpected_response', { ...problem, status });
  } catch {
    return new ApiError('unexpected_response', { status });
  }
}
