import type { Page } from '@playwright/test';

import type { ErrorCode } from '../../apps/mobile/src/api/generated';
import { API_URL } from './environment';

function matchPath(path: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === path;
}

/** Leaves requests to an API path unanswered, for loading and submitting states. */
export function holdRequests(page: Page, path: string) {
  return page.route(matchPath(path), () => undefined);
}

/** Answers requests to an API path with an error. */
export function failRequests(
  page: Page,
  path: string,
  status = 500,
  code: ErrorCode = 'internal_error',
) {
  return page.route(matchPath(path), (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}
