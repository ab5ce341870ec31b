import { createUniqueEmail } from '../support/api';
import { getButton, getTextbox, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { requestCode, signInWithCode } from '../support/signIn';

test('sign in', async ({ page }) => {
  await page.goto('/');
  await getTextbox(page, 'Email').waitFor();
  await captureScreen(page, 'account/sign-in');
  await requestCode(page, createUniqueEmail());
  await getTextbox(page, 'Six-digit code').fill('000000');
  await captureScreen(page, 'account/wrong-code');
});

test('create workspace', async ({ page }) => {
  await page.goto('/');
  await signInWithCode(page, createUniqueEmail());
  await getButton(page, 'Create workspace').click();
  await captureScreen(page, 'account/create-workspace-invalid');
  await page.getByRole('button', { name: 'Time zone:' }).click();
  await captureScreen(page, 'account/time-zones');
});

test('workspace picker', async ({ page, account }) => {
  await page.goto('/');
  await signInWithCode(page, account.email);
  await getButton(page, /Northlight/).waitFor();
  await captureScreen(page, 'account/workspace-picker');
});

test('unknown link', async ({ page, account }) => {
  await openApp(page, account, '/unknown');
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'account/not-found');
});
