import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.js',
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
});
