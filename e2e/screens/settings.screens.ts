import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const ROW_BY_SCREEN = { profile: /^Maya/, workspace: /^Workspace/, brand: /^Brand/ };

test('settings', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/settings');
  await getButton(page, /^Maya/).waitFor();
  await captureScreen(page, 'settings/index');
  for (const [name, row] of Object.entries(ROW_BY_SCREEN)) {
    await getButton(page, row).click();
    await captureScreen(page, `settings/${name}`);
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings/sign-out');
});

test('help and deletion', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/settings');
  for (const [name, row] of Object.entries({
    'delete-workspace': 'Delete workspace',
    'delete-account-blocked': 'Delete account',
  })) {
    await getButton(page, row).click();
    await captureScreen(page, `settings/${name}`);
    await getButton(page, 'Back').click();
  }
  await captureScreen(page, 'settings/account');
  await getButton(page, /^Help/).click();
  await getButton(page, /^Live chat/).waitFor();
  await captureScreen(page, 'settings/help');
});

test('export and account deletion', async ({ page, account }) => {
  await openApp(page, account, '/settings/export');
  await getButton(page, 'Start export').waitFor();
  await captureScreen(page, 'settings/export');
  await getButton(page, 'Start export').click();
  await getButton(page, /^Download/).waitFor();
  await captureScreen(page, 'settings/export-ready');
  for (const status of ['building', 'failed']) {
    await page.route('**/workspace/exports/latest', (route) =>
      route.fulfill({ json: { export: { status, progressPercent: 60 } } }),
    );
    await page.reload();
    await getVisibleText(page, 'Files').waitFor();
    await captureScreen(page, `settings/export-${status}`);
  }
  await page.goto('/settings/delete-account');
  await getTextbox(page, /to confirm/).fill('delete');
  await getButton(page, 'Delete my account forever').click();
  await captureScreen(page, 'settings/delete-account');
});

test('invalid brand color', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await getButton(page, /^Brand/).click();
  await getTextbox(page, 'Color code').fill('plum');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings/brand-invalid');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'settings/discard-changes');
});
