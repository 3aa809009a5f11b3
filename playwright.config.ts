import { defineConfig } from '@playwright/test';
import { E2E_ENVIRONMENT } from './dev/scripts/environment';
import { findChromium } from './dev/scripts/prerequisites';
import { PHONE_VIEWPORTS } from './e2e/support/screenshots';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  globalSetup: ['./e2e/support/adopt-server-clock.ts', './e2e/support/build-preview.ts'],
  projects: [
    { name: 'flows', testMatch: '**/*.@(spec|test).ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.screens.ts', timeout: 240_000 },
    { name: 'readme', testMatch: 'screenshots/readme-images.ts' },
  ],
  use: {
    baseURL: E2E_ENVIRONMENT.previewUrl,
    viewport: PHONE_VIEWPORTS[390],
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run --silent dev:e2e',
    url: `${E2E_ENVIRONMENT.apiUrl}/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
