import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';
import { LAUNCH_OPTIONS } from './scripts/chromium';
import { API_COMMAND, PREPARE_COMMAND, WORKER_COMMAND } from './scripts/serverCommands';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
    storageState: {
      cookies: [],
      origins: [{ origin: APP_URL, localStorage: [{ name: 'dev/apiUrl', value: API_URL }] }],
    },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', grepInvert: /@clock/, teardown: 'clock' },
    // The server has one clock, so the tests that advance it run alone, after the others.
    { name: 'clock', testMatch: '*.spec.ts', grep: /@clock/, workers: 1 },
    { name: 'screenshots', testMatch: '*.screens.ts' },
  ],
  webServer: [
    {
      command: `${PREPARE_COMMAND} --reset && npx concurrently --raw --kill-others "${API_COMMAND} --port ${API_PORT} --log-level warning --timeout-keep-alive 120" "${WORKER_COMMAND}"`,
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
      timeout: 240_000,
    },
    { command: `npx sirv dev/dist --single --quiet --port ${APP_PORT}`, url: APP_URL },
  ],
});
