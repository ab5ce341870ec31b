import { test as base, type ConsoleMessage, expect } from '@playwright/test';

import { type Account, createAccount, getDemoAccount, publicApi } from './api';
import { emulatePhoneInsets } from './screenshots';

interface Fixtures {
  /** A new user with an empty workspace. */
  account: Account;
  /** The owner of the demo workspace, which every test shares. Do not change its data. */
  demoAccount: Account;
  /** Advances the clock of the API and the worker until the test ends. Tag the test `@clock`. */
  advanceClock: (seconds: number) => Promise<void>;
}

function isScriptWarning(message: ConsoleMessage) {
  // expo-notifications warns when a browser imports it, although the preview never calls it.
  if (message.text().startsWith('[expo-notifications]')) return false;
  // The browser's own log entries, such as a response with status 404, have no arguments.
  return ['error', 'warning'].includes(message.type()) && message.args().length > 0;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide, { project }) => {
    if (project.name === 'screenshots') await emulatePhoneInsets(page);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      if (isScriptWarning(message)) errors.push(message.text());
    });
    await provide(page);
    expect(errors, 'uncaught exceptions and console warnings in the page').toEqual([]);
  },
  account: async ({}, provide) => provide(await createAccount()),
  demoAccount: async ({}, provide) => provide(await getDemoAccount()),
  advanceClock: async ({}, provide) => {
    let totalSeconds = 0;
    await provide(async (seconds) => {
      totalSeconds += Math.round(seconds);
      await publicApi.post('/dev/clock', { advanceSeconds: Math.round(seconds) });
    });
    await publicApi.post('/dev/clock', { advanceSeconds: -totalSeconds });
  },
});

export { expect };
