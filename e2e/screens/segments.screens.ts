import { getButton, getVisibleText, openApp } from '../support/app';
import { createContacts, getLeadCard, liftLeadCard, startTouch } from '../support/contactList';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

test.use({ hasTouch: true });

test('contact list', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/contacts');
  const card = getButton(page, /@example\.com/).nth(1);
  await card.waitFor();
  await captureScreen(page, 'segments/list');
  const touch = await startTouch(card);
  await touch.moveTo(20);
  await touch.endTouch();
  await captureScreen(page, 'segments/list-swipe');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'segments/list-menu');
  await getButton(page, 'Select contacts').click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'segments/list-selection');
  await getButton(page, 'Stop selecting').click();
  await page.getByRole('searchbox').fill('xyzzy');
  await getVisibleText(page, /No matches/).waitFor();
  await captureScreen(page, 'segments/list-no-results');
});

test('contact filter', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/contacts?tags=webinar&stages=new');
  await getButton(page, 'Remove webinar').waitFor();
  await captureScreen(page, 'segments/filter-applied');
  await getButton(page, 'Filter and sort').click();
  await captureScreen(page, 'segments/filter-sheet');
  await getButton(page, 'Save as a segment').click();
  await captureScreen(page, 'segments/filter-save');
});

test('lead board', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/contacts?view=board');
  const card = getLeadCard(page, 'New', '(?!Move)').nth(1);
  await card.waitFor();
  await captureScreen(page, 'segments/board');
  await getButton(page, /^Move/).first().click();
  await captureScreen(page, 'segments/board-menu');
  await getButton(page, 'Close').click();
  const touch = await liftLeadCard(card);
  await touch.moveTo(page.viewportSize()!.width - 58, 460);
  await captureScreen(page, 'segments/board-drag');
});

test('segment builder', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/contacts?view=segments');
  await getButton(page, /^Warm leads/).waitFor();
  await captureScreen(page, 'segments/segments');
  await getButton(page, /^Warm leads/).click();
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'segments/builder');
  for (const [name, buttonName] of Object.entries({
    contacts: 'See contacts',
    operators: 'Condition: after',
    options: 'Customer',
    fields: 'Add a rule',
  })) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `segments/builder-${name}`);
    await getButton(page, name === 'fields' ? 'Last name' : 'Close').click();
  }
  await getButton(page, 'Save segment').click();
  await captureScreen(page, 'segments/builder-invalid');
  await getButton(page, 'Delete segment').click();
  await captureScreen(page, 'segments/builder-delete');
});

test('empty views', async ({ page, account }) => {
  await openApp(page, account, '/contacts');
  for (const name of ['All', 'Board', 'Segments']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await captureScreen(page, `segments/empty-${name.toLowerCase()}`);
  }
  await getButton(page, 'New segment').click();
  await captureScreen(page, 'segments/empty-builder');
});

test('long content, online and offline', async ({ page, account, context }) => {
  const name = 'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley';
  const tags = Array.from({ length: 20 }, (_, index) => `spring mastermind waiting list ${index}`);
  await createContacts(account, {
    Ann: {},
    [name]: { tags, email: `${'maximiliana'.repeat(5)}@example.com` },
  });
  await openApp(page, account, '/contacts');
  await getButton(page, /^Ann/).waitFor();
  await captureScreen(page, 'segments/long-list');
  await page.getByRole('tab', { name: 'Board' }).click();
  await getVisibleText(page, '2 open leads').waitFor();
  await getButton(page, 'Move Ann to').click();
  await context.setOffline(true);
  await getButton(page, 'Contacted').click();
  await captureScreen(page, 'segments/offline-board');
  await page.getByRole('tab', { name: 'All', exact: true }).click();
  await captureScreen(page, 'segments/offline-list');
});

test('no matches for a filter or a board search', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/contacts?tags=vip&stages=lost');
  await getButton(page, 'Clear filters').waitFor();
  await captureScreen(page, 'segments/filter-no-results');
  await page.getByRole('tab', { name: 'Board' }).click();
  await getButton(page, 'Search the board').click();
  await page.getByRole('searchbox').fill('priya@example.com');
  await getVisibleText(page, '1 open lead').waitFor();
  await captureScreen(page, 'segments/board-search');
});

test('long rules, online and offline', async ({ page, account, context }) => {
  const { data: segment } = await account.api.post('/segments', {
    name: 'Everyone from the spring retreat who has not enrolled yet',
    rules: [
      { field: 'search', op: 'not_contains', value: '@example.org' },
      { field: 'enrolledInCourse', op: 'is_not' },
      { field: 'lastActivityAt', op: 'not_in_last_days', value: 60 },
    ],
  });
  await openApp(page, account, `/segment/${segment.id}`);
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'segments/long-builder');
  await context.setOffline(true);
  await getButton(page, 'Remove rule 1').click();
  await getVisibleText(page, 'The count needs a connection.').waitFor();
  await captureScreen(page, 'segments/offline-builder');
});

for (const view of ['all', 'board']) {
  test(`${view} view loading`, async ({ page, demoAccount }) => {
    await stallRequests(page, '/contacts');
    await openApp(page, demoAccount, `/contacts?view=${view}`);
    await getButton(page, 'Add a contact').waitFor();
    await captureScreen(page, `segments/loading-${view}`, { isLoading: true });
  });

  test(`${view} view error`, async ({ page, demoAccount }) => {
    await failRequests(page, '/contacts');
    await openApp(page, demoAccount, `/contacts?view=${view}`);
    await getButton(page, 'Try again').first().waitFor();
    await captureScreen(page, `segments/error-${view}`);
  });
}
