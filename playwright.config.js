import { defineConfig } from '@playwright/test';
import { chromiumLaunch } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  workers: 1,
  timeout: 420_000,
  expect: { timeout: 60_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunch,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
