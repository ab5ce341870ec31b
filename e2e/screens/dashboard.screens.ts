import { getButton, getVisibleText, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

test('dashboard and Grow tab', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount);
  await getVisibleText(page, 'Revenue, last 30 days').waitFor();
  await captureScreen(page, 'dashboard/home');
  await page.getByRole('tab', { name: 'Grow' }).click();
  await captureScreen(page, 'dashboard/grow');
  await getButton(page, 'Create').click();
  await captureScreen(page, 'dashboard/grow-create');
});

test('empty workspace', async ({ page, account }) => {
  await openApp(page, account);
  await getVisibleText(page, 'Import contacts').waitFor();
  await captureScreen(page, 'dashboard/home-empty');
  await page.getByRole('tab', { name: 'Grow' }).click();
  await captureScreen(page, 'dashboard/grow-empty');
});

test('loading', async ({ page, account }) => {
  await stallRequests(page, '/dashboard');
  await openApp(page, account);
  await getButton(page, 'Settings').waitFor();
  await captureScreen(page, 'dashboard/home-loading', { isLoading: true });
});

test('error', async ({ page, account }) => {
  await failRequests(page, '/dashboard');
  await openApp(page, account);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'dashboard/home-error');
});
