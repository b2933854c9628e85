import { defineConfig } from '@playwright/test';
import { getLocalPorts } from './test/emulator/environment.js';
import { getLaunchOptions, PHONE_VIEWPORT } from './test/support/browserOptions.js';

export default defineConfig({
  testDir: 'test/acceptance',
  outputDir: '.build/playwright',
  reporter: 'list',
  workers: 2,
  // The timeouts only end a hung test. No test asserts a duration.
  timeout: 120_000,
  expect: { timeout: 40_000 },
  use: {
    baseURL: `http://localhost:${getLocalPorts().app}`,
    viewport: PHONE_VIEWPORT,
    // Differs from every arena's timezone, so that a time shown in the phone's zone fails a test.
    timezoneId: 'America/New_York',
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
