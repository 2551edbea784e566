import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

export interface BufferedResponse {
  status: number;
  body: string;
}

/**
 * Sends `request` and reads the whole response body within the timeout: on a weak signal the body
 * can stall after the headers have arrived.
 */
export async function sendRequest(fetch: Fetch, request: Request): Promise<BufferedResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', () => controller.abort());

  try {
    const response = await fetch(request, { signal: controller.signal });
    return { status: response.status, body: await response.text() };
  } catch (error) {
    // A request that its caller cancelled says nothing about the network.
    if (request.signal.aborted) throw error;
    throw new ApiError(controller.signal.aborted ? 'request_timeout' : 'network_unreachable');
  } finally {
    clearTimeout(timer);
  }
}
