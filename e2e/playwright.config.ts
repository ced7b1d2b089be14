import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  API_ADDRESS,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_NAME,
  findChromium,
  VIEWPORTS,
} from './support/environment';

export function buildWebServers({
  isSeeded,
}: {
  isSeeded: boolean;
}): PlaywrightTestConfig['webServer'] {
  return [
    {
      command: `go run ./dev -scratch-database ${DATABASE_NAME} -seed=${String(isSeeded)}`,
      cwd: '../apps/server',
      // Passkeys are bound to the origin of the page that creates them.
      env: {
        HTTP_ADDRESS: API_ADDRESS,
        PUBLIC_BASE_URL: APP_URL,
        PASSKEY_ORIGINS: APP_URL,
        REDIS_URL: '',
      },
      url: `${API_URL}/readyz`,
      stderr: process.env.E2E_SERVER_LOG ? 'pipe' : 'ignore',
      timeout: 600_000,
    },
    {
      command: `sirv apps/mobile/dev/dist --single --quiet --etag --port ${APP_PORT}`,
      cwd: '..',
      url: APP_URL,
    },
  ];
}

export default defineConfig({
  testDir: 'tests',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'phone', use: { viewport: VIEWPORTS.phone } },
    { name: 'tablet', use: { viewport: VIEWPORTS.tabletLandscape }, grep: /acceptance check/ },
  ],
  webServer: buildWebServers({ isSeeded: false }),
});
