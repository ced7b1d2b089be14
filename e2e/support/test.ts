import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { API_URL, APP_URL } from './environment';
import type { Member } from './member';

/** Chromium itself logs each refused or failed request, which tests cause on purpose. */
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to .* failed/;

/** Opens the app on a new device: signed in as `member`, or signed out for null. */
type OpenApp = (
  member: Member | null,
  path?: string,
  preparePage?: (page: Page) => Promise<unknown>,
) => Promise<Page>;

/** Serializes a slice as redux-persist does: an object of JSON strings. */
function serializeSlice(state: object): string {
  return JSON.stringify(
    Object.fromEntries(Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

function buildLocalStorage(member: Member | null) {
  const values = {
    'goodturn.apiUrl': API_URL,
    'persist:preferences': serializeSlice({ appearance: 'system' }),
    ...(member && {
      'goodturn.token': member.token,
      'persist:session': serializeSlice({ account: member.account }),
    }),
  };
  return Object.entries(values).map(([name, value]) => ({ name, value }));
}

/** Every test fails if the app logs an error or throws. */
export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provideFixture(async (member, path = '/', preparePage) => {
      const context = await browser.newContext({
        colorScheme: 'dark',
        storageState: {
          cookies: [],
          origins: [{ origin: APP_URL, localStorage: buildLocalStorage(member) }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
          consoleErrors.push(message.text());
      });
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});
