import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const EXPORTED_PREVIEW_URL = 'http://127.0.0.1:8090';

/** PREVIEW_URL selects a running preview, such as `npm run dev`, instead of a new export. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningPreviewUrl ?? EXPORTED_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 0 },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : { command: 'npm run preview', url: EXPORTED_PREVIEW_URL, timeout: 600_000 },
});
