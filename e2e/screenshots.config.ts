import { defineConfig } from '@playwright/test';

import testConfig, { buildWebServers } from './playwright.config';
import { VIEWPORTS } from './support/environment';

export default defineConfig({
  ...testConfig,
  testDir: 'screenshots',
  webServer: buildWebServers({ isSeeded: true }),
  timeout: 600_000,
  use: { ...testConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'phone', use: { viewport: VIEWPORTS.phone } },
    { name: 'tablet', use: { viewport: VIEWPORTS.tabletLandscape } },
  ],
});
