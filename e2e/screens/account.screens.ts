import { createUniqueEmail, waitForOutboxItem } from '../support/api';
import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { capturePublicPage, captureScreen } from '../support/screenshots';
import { requestCode, signInWithCode } from '../support/signIn';

test('sign in', async ({ page }) => {
  await page.goto('/');
  await getTextbox(page, 'Email').waitFor();
  await captureScreen(page, 'account/sign-in');
  const email = createUniqueEmail();
  await requestCode(page, email);
  await getTextbox(page, 'Six-digit code').fill('000000');
  await captureScreen(page, 'account/wrong-code');
  await page.setContent((await waitForOutboxItem(email, /sign-in code/)).htmlBody!);
  await capturePublicPage(page, 'account/code-email');
});

test('expired session', async ({ page, account }) => {
  const tokens = { ...account.tokens, sessionToken: 'expired', refreshToken: 'expired' };
  await openApp(page, { ...account, tokens });
  await getVisibleText(page, /^Please sign in again\. Your drafts/).waitFor();
  await captureScreen(page, 'account/session-expired');
});

test('create workspace', async ({ page }) => {
  await page.goto('/');
  await signInWithCode(page, createUniqueEmail());
  await getButton(page, 'Create workspace').click();
  await captureScreen(page, 'account/create-workspace-invalid');
  await page.getByRole('button', { name: 'Time zone:' }).click();
  await captureScreen(page, 'account/time-zones');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'account/time-zones-no-results');
  await page.getByRole('searchbox').fill('ivoire cote');
  await page.getByRole('dialog').getByText('Abidjan time').click();
  await getButton(page, /^Time zone: Abidjan/).waitFor();
  await getButton(page, 'Account').click();
  await captureScreen(page, 'account/menu');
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
