import { getButton, getVisibleText, openApp } from '../support/app';
import {
  addPasskey,
  addVirtualAuthenticator,
  configureFake,
  enableNotifications,
  setAppVisibility,
  signOutFromSettings,
  submitPasskey,
} from '../support/device';
import { test } from '../support/fixtures';
import { captureScreen, emulatePhoneInsets, failRequests } from '../support/screenshots';

test('passkeys', async ({ page, account }) => {
  await openApp(page, account, '/settings/security');
  const clearAuthenticator = await addVirtualAuthenticator(page);
  await getButton(page, 'Add a passkey').waitFor();
  await captureScreen(page, 'device/security-empty');
  await addPasskey(page, 'The old tablet that lives in the studio’s reception drawer');
  await clearAuthenticator();
  await addPasskey(page, 'My phone');
  await captureScreen(page, 'device/security');
  await submitPasskey(page, 'Work phone');
  await getVisibleText(page, /already has a passkey/).waitFor();
  await getVisibleText(page, 'Passkey added').waitFor({ state: 'hidden' });
  await captureScreen(page, 'device/passkey-duplicate');
  await getButton(page, 'Close').click();
  await getButton(page, 'Remove My phone').click();
  await captureScreen(page, 'device/passkey-remove');
  await getButton(page, 'Remove').click();
  await getVisibleText(page, 'Passkey removed').waitFor();
  await signOutFromSettings(page);
  await getButton(page, 'Sign in with a passkey').click();
  await getVisibleText(page, /doesn’t work any more/).waitFor();
  // With the authenticator's DevTools session attached, a page load resets the insets.
  await emulatePhoneInsets(page);
  await captureScreen(page, 'device/passkey-refused');
});

test('passkeys failing to load', async ({ page, account }) => {
  await failRequests(page, '/auth/passkey/credentials');
  await openApp(page, account, '/settings/security');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'device/security-error');
});

test('app lock', async ({ page, account }) => {
  await openApp(page, account, '/settings/security');
  await page.getByRole('switch', { name: 'Lock Larkline' }).click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await configureFake(page, 'biometrics', { recognizesUser: false });
  await setAppVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 120_000);
  await setAppVisibility(page, 'visible');
  await getButton(page, 'Unlock').waitFor();
  await captureScreen(page, 'device/locked');
});

test('notifications', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/inbox');
  await getVisibleText(page, 'Message alerts').waitFor();
  await captureScreen(page, 'device/notifications-prompt');
  await page.goto('/settings/notifications');
  await getButton(page, 'Turn on notifications').waitFor();
  await captureScreen(page, 'device/notifications-undetermined');
  await enableNotifications(page);
  await page.getByRole('switch', { name: 'Follow-ups' }).click();
  await captureScreen(page, 'device/notifications');
  await configureFake(page, 'notifications', { permission: 'denied' });
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
  await getButton(page, 'Open phone settings').waitFor();
  await captureScreen(page, 'device/notifications-denied');
});

test('plan', async ({ page, account }) => {
  await openApp(page, account, '/settings/plan');
  await getButton(page, /^Subscribe/).waitFor();
  await captureScreen(page, 'device/plan');
  await getButton(page, 'Restore purchases').click();
  await captureScreen(page, 'device/plan-nothing-to-restore');
  for (const outcome of ['fail', 'cancel', 'succeed'] as const) {
    await configureFake(page, 'billing', { outcome });
    await getButton(page, /^Subscribe/).click();
    await captureScreen(page, `device/plan-${outcome}`);
  }
});
