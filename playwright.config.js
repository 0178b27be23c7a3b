import { defineConfig } from '@playwright/test';
import { findChromium } from '#testing/findChromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.js',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'UTC',
    locale: 'en-AU',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
});
