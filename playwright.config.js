import { defineConfig } from '@playwright/test';
import { chromiumLaunch } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  workers: 1,
  timeout: 420_000,
  expect: { timeout: 60_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunch,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
