import createClient, { type Client } from 'openapi-fetch';

import { ApiError, parseProblem } from './apiError';
import type { ConnectivityMonitor } from './ConnectivityMonitor';
import type { paths } from './schema';
import { sendRequest, type BufferedResponse, type Fetch } from './transport';

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  token: string | null;
  connectivity: Pick<ConnectivityMonitor, 'reportResponse' | 'reportFailure'>;
  onUnauthorized: () => void;
}

/** Creates a client whose calls reject with `ApiError` unless the response status is 2xx. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, fetch, token, connectivity, onUnauthorized } = options;

  async function sendMonitoredRequest(request: Request): Promise<BufferedResponse> {
    try {
      const response = await sendRequest(fetch, request);
      connectivity.reportResponse();
      return response;
    } catch (error) {
      if (error instanceof ApiError) connectivity.reportFailure();
      throw error;
    }
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    async fetch(request) {
      const { status, body } = await sendMonitoredRequest(request);
      if (status === 401) onUnauthorized();
      if (status >= 300) throw parseProblem(status, body);
      return new Response(body === '' ? null : body, { status });
    },
  });
}

/** Returns the body of an API call. The client has already rejected every error response. */
export async function unwrapData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new ApiError('unexpected_response');
  return data;
}
