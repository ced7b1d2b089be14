import type { Page } from '@playwright/test';

import type { ErrorCode } from '../../apps/mobile/src/api/generated';
import { API_URL } from './environment';

/** Equal to the constant in the app's baseApi.ts, which Node cannot import. */
const REQUEST_TIMEOUT_MS = 20_000;

function matchPath(path: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === path;
}

/** Runs in the page. A held request would otherwise time out during a slow capture. */
function disableTimers(disabledDelayMs: number) {
  const startTimer = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs?: number, ...parameters: unknown[]) =>
      delayMs === disabledDelayMs ? 0 : startTimer(handler, delayMs, ...parameters),
  });
}

/** Leaves requests to an API path unanswered, for loading and submitting states. */
export async function holdRequests(page: Page, path: string) {
  await page.addInitScript(disableTimers, REQUEST_TIMEOUT_MS);
  await page.evaluate(disableTimers, REQUEST_TIMEOUT_MS);
  await page.route(matchPath(path), () => undefined);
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
