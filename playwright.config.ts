import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';
import type { PreviewOptions } from './test/e2e/fixtures';

const EXPORT_URL = 'http://localhost:8090';
/** Set to a running preview, such as http://localhost:8081, to skip the production export. */
const PREVIEW_URL = process.env.PREVIEW_URL;

const STATE_FILES = 'states/*.ts';

export default defineConfig<PreviewOptions>({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL ?? EXPORT_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'test', testMatch: ['*.spec.ts', STATE_FILES] },
    {
      name: 'screenshots-phone',
      testMatch: STATE_FILES,
      use: { screenshotDirectory: 'screenshots/phone', deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-narrow',
      testMatch: STATE_FILES,
      use: { screenshotDirectory: 'screenshots/narrow', viewport: { width: 320, height: 640 } },
    },
    {
      name: 'screenshots-large-font',
      testMatch: STATE_FILES,
      use: { screenshotDirectory: 'screenshots/large-font', fontScale: 2 },
    },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: 'expo export --platform web && serve dist --single --listen tcp://localhost:8090',
        cwd: 'dev',
        env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
        url: EXPORT_URL,
        timeout: 300_000,
      },
});
