import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

import type { ApiError, ErrorCode } from '../api/generated';

export const API_URL = 'http://api.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete' | 'all';

interface RecordedRequest {
  url: URL;
  body: unknown;
}

/** Answers the requests that every signed-in screen makes. Any other request gets a 501. */
export const mockServer = setupServer(
  http.get(`${API_URL}/healthz`, () => new HttpResponse(null, { status: 204 })),
  http.get(`${API_URL}/activity/unread-count`, () => HttpResponse.json({ count: 0 })),
  http.get(`${API_URL}/me/unread-thread-counts`, () =>
    HttpResponse.json({ unreadThreadCount: 0, requestCount: 0 }),
  ),
  ...['/me/live-reminders', '/live', '/tag-suggestions'].map((path) =>
    http.get(API_URL + path, () => HttpResponse.json({ items: [] })),
  ),
  http.all('*', () => createErrorResponse(501, 'internal_error')),
);

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  details: Partial<ApiError> = {},
) {
  return HttpResponse.json({ code, message: code, ...details }, { status });
}

/** Answers a route with `createResponse`. Returns the requests that it has received. */
export function mockRoute(
  method: Method,
  path: string,
  createResponse: (request: RecordedRequest) => Response | Promise<Response>,
) {
  const requests: RecordedRequest[] = [];
  mockServer.use(
    http[method](API_URL + path, async ({ request }) => {
      const text = await request.text();
      const recordedRequest: RecordedRequest = {
        url: new URL(request.url),
        body: text ? JSON.parse(text) : undefined,
      };
      requests.push(recordedRequest);
      return createResponse(recordedRequest);
    }),
  );
  return requests;
}

/** Answers with `body`, or with 204 if there is none. */
export function mockSuccess(method: Method, path: string, body?: JsonBodyType) {
  return mockRoute(method, path, () =>
    body ? HttpResponse.json(body) : new HttpResponse(null, { status: 204 }),
  );
}

export function mockError(
  method: Method,
  path: string,
  status: number,
  code: ErrorCode,
  details?: Partial<ApiError>,
) {
  return mockRoute(method, path, () => createErrorResponse(status, code, details));
}

export function mockNetworkError(method: Method, path: string) {
  return mockRoute(method, path, () => HttpResponse.error());
}

/** Never answers, for loading and submitting states. */
export function mockPending(method: Method, path: string) {
  return mockRoute(method, path, () => new Promise(() => undefined));
}

/** Holds each response until the test calls `releaseResponses`. */
export function mockDelayed(method: Method, path: string, createResponse: () => Response) {
  let resolveRelease: (() => void) | undefined;
  const release = new Promise<void>((resolve) => (resolveRelease = resolve));
  const requests = mockRoute(method, path, () => release.then(createResponse));
  return { requests, releaseResponses: () => resolveRelease?.() };
}
