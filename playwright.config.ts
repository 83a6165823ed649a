import { defineConfig } from '@playwright/test';

import { APP_URL, buildWebServers, DATABASE_SUFFIX, findChromium } from './e2e/support/environment';
import type { Appearance } from './e2e/support/screenshots';

const VIEWPORTS: Record<string, { width: number; height: number }> = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  430: { width: 430, height: 932 },
};

export default defineConfig<Appearance>({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Number(process.env.E2E_WORKERS ?? 2),
  forbidOnly: true,
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: VIEWPORTS[process.env.SCREEN_WIDTH ?? '390'],
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    // Differs from the clinics' zone, so that a time shown in the phone's zone fails a test.
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    {
      name: 'screenshots-light-en',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, colorScheme: 'light', language: 'en' },
    },
    {
      name: 'screenshots-dark-tr',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, colorScheme: 'dark', language: 'tr', locale: 'tr-TR' },
    },
  ],
  webServer: buildWebServers(`--database-suffix ${DATABASE_SUFFIX} --reset`),
});
