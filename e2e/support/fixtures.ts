import { test as base, expect } from '@playwright/test';

import { type Account, createAccount, getDemoAccount, publicApi } from './api';

interface Fixtures {
  /** A new user with an empty workspace. */
  account: Account;
  /** The owner of the demo workspace, which every test shares. Do not change its data. */
  demoAccount: Account;
  /** Advances the clock of the API and the worker until the test ends. Tag the test `@clock`. */
  advanceClock: (seconds: number) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors, 'uncaught exceptions in the page').toEqual([]);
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
