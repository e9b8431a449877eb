import { defineConfig } from '@playwright/test';
import { systemChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './server/test/support/start-demo-host.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Long enough for two busy cores.
  timeout: 180_000,
  expect: { timeout: 20_000, toPass: { intervals: [100] } },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: systemChromium() },
  },
});
