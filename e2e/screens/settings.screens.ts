import { getButton, openApp } from '../support/app';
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
