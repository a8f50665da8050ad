import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/testing/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/start-preview.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Differs from the company's, so that any use of the device's timezone shows.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
