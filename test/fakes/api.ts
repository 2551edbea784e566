import { parse as parseQueryString } from 'node:querystring';

import type { Problem } from '../../src/lib/api/models';
import type { Fetch } from '../../src/lib/api/transport';
import type { RecordedRequest, ResponseBody, Route } from './apiTypes';

type Responder<R extends Route> = (
  request: RecordedRequest<R>,
) => ResponseBody<R> | Response | Promise<ResponseBody<R> | Response>;

type ProblemFields = Pick<Problem, 'status' | 'code' | 'errors' | 'retryAfterSeconds'>;

export interface FakeApi {
  fetch: Fetch;
  /** Sets the response of a route, replacing the previous one. A route without one gets 404. */
  on<R extends Route>(route: R, response?: ResponseBody<R> | Responder<R>): void;
  fail(route: Route, problem: ProblemFields): void;
  hasRoute(route: Route): boolean;
  getRequests<R extends Route>(route: R): RecordedRequest<R>[];
  /** Makes every request reject, as `fetch` does without a network. */
  disconnect(): void;
  reconnect(): void;
}

function createProblemResponse(problem: ProblemFields): Response {
  return new Response(JSON.stringify(problem), { status: problem.status });
}

/** A responder for a request that stays in flight. */
export function stallRequest(): Promise<never> {
  return new Promise(() => undefined);
}

export function createFakeApi(): FakeApi {
  const responses = new Map<Route, unknown>();
  const history: { route: Route; request: unknown }[] = [];
  let isConnected = true;

  async function handleRequest(request: Request): Promise<Response> {
    if (!isConnected) throw new TypeError('Network request failed');

    const match = matchRoute([...responses.keys()], request);
    if (!match) return createProblemResponse({ status: 404, code: 'not_found' });

    const recordedRequest = { params: match.params, ...(await parseRequest(request)) };
    history.push({ route: match.route, request: recordedRequest });
    const response = responses.get(match.route);
    return toResponse(isResponder(response) ? await response(recordedRequest) : response);
  }

  return {
    fetch: (request, { signal }) => Promise.race([handleRequest(request), rejectOnAbort(signal)]),
    on: (route, response) => void responses.set(route, response),
    fail: (route, problem) => void responses.set(route, () => createProblemResponse(problem)),
    hasRoute: (route) => responses.has(route),
    getRequests: <R extends Route>(route: R) =>
      history
        .filter((entry) => entry.route === route)
        .map((entry) => entry.request as RecordedRequest<R>),
    disconnect() {
      isConnected = false;
    },
    reconnect() {
      isConnected = true;
    },
  };
}

function matchRoute(routes: Route[], request: Request) {
  const requestLine = `${request.method} ${new URL(request.url).pathname}`;
  // "{" sorts after the letters, so /jobs/pins is tried before /jobs/{id}.
  for (const route of routes.sort()) {
    const match = new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) return { route, params: { ...match.groups } };
  }
  return undefined;
}

async function parseRequest(request: Request) {
  const { headers } = request;
  const query = { ...parseQueryString(new URL(request.url).search.slice(1)) };
  const isJson = headers.get('Content-Type') === 'application/json';
  const body: unknown = isJson ? JSON.parse(await request.text()) : undefined;
  return { headers, query, body };
}

function isResponder(response: unknown): response is (request: unknown) => unknown {
  return typeof response === 'function';
}

function toResponse(body: unknown): Response {
  if (body instanceof Response) return body;
  if (body === undefined) return new Response(null, { status: 204 });
  return new Response(JSON.stringify(body));
}

export function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}
