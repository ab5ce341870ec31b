import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox } from './app';
import type { FakeBilling } from '../../dev/billing.fake';
import type { FakeBiometrics } from '../../dev/biometrics.fake';
import type { FakeNotifications } from '../../dev/notifications.fake';

interface DevAdapters {
  billing: FakeBilling;
  biometrics: FakeBiometrics;
  notifications: FakeNotifications;
}

/** Set by dev/index.tsx. */
declare const devAdapters: DevAdapters;

export async function configureFake<Name extends keyof DevAdapters>(
  page: Page,
  name: Name,
  fields: Partial<DevAdapters[Name]>,
) {
  const change: { name: keyof DevAdapters; fields: object } = { name, fields };
  await page.evaluate((fake) => void Object.assign(devAdapters[fake.name], fake.fields), change);
}

export function listShownNotifications(page: Page) {
  return page.evaluate(() => devAdapters.notifications.shown);
}

export function tapNotification(page: Page, href: string) {
  return page.evaluate((target) => devAdapters.notifications.simulateTap(target), href);
}

/** Grants the permission on the Notifications screen, and waits for the first feed. */
export async function enableNotifications(page: Page) {
  const firstFeed = page.waitForResponse('**/notification-feed');
  await getButton(page, 'Turn on notifications').click();
  await firstFeed;
}

/** Returns a function that deletes the authenticator's passkeys. */
export async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return () => devTools.send('WebAuthn.clearCredentials', { authenticatorId });
}

export async function submitPasskey(page: Page, name: string) {
  await getButton(page, 'Add a passkey').click();
  await expect(getButton(page, 'Continue')).toBeInViewport({ ratio: 1 });
  await getTextbox(page, 'Name').fill(name);
  await getButton(page, 'Continue').click();
}

export async function addPasskey(page: Page, name: string) {
  await submitPasskey(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, `Remove ${name}`).waitFor();
}

export async function signOutFromSettings(page: Page) {
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

export function setAppVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
