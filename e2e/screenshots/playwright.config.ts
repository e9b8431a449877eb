import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig(base, {
  testDir: '.',
  testMatch: 'readme.ts',
  // It starts the sample demo itself.
  globalSetup: undefined,
  use: { deviceScaleFactor: 2 },
});
