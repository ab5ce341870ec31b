import { getButton, getVisibleText, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('search', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount);
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search/empty');
  for (const [name, search] of Object.entries({
    'no-results': 'zzzz',
    content: 'pric',
    person: 'amara',
  })) {
    await page.getByRole('searchbox').fill(search);
    await captureScreen(page, `search/${name}`);
  }
  await page.getByRole('radio', { name: 'Courses' }).click();
  await captureScreen(page, 'search/other-scopes');
  await page.getByRole('radio', { name: 'All' }).click();
  await getButton(page, /Amara Lindqvist/)
    .first()
    .click();
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').clear();
  await captureScreen(page, 'search/recent');
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('daniel');
  await getVisibleText(page, /Only contacts/).waitFor();
  await captureScreen(page, 'search/offline');
});
