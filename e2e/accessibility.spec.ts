import { listSeriousViolations } from './support/accessibility';
import { getVisibleText, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const LOADED_TEXT_BY_PATH = {
  '/': 'Revenue, last 30 days',
  '/contacts': /@example\.com/,
  '/calendar?view=week': /\d sessions?/,
  '/inbox': 'Daniel Reyes',
  '/marketing': 'Funnels',
  '/contact/new': 'First name',
};

test('the tabs and the contact form have no serious axe violation', async ({
  page,
  demoAccount,
}) => {
  for (const [path, loadedText] of Object.entries(LOADED_TEXT_BY_PATH)) {
    await openApp(page, demoAccount, path);
    await getVisibleText(page, loadedText).first().waitFor();

    expect.soft(await listSeriousViolations(page), path).toEqual([]);
  }
});
