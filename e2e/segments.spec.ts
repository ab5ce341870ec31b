import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { confirmChoice, createContacts, listFirstNames, startTouch } from './support/contactList';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

test.beforeEach(({ account }) =>
  createContacts(account, {
    Ann: { tags: ['coach'] },
    Bob: { tags: ['coach'] },
    Zoë: { tags: ['coach'] },
    Dan: {},
    Eve: {},
  }),
);

test('the rule "tag is coach" counts the 3 tagged contacts', async ({ page, account }) => {
  await openApp(page, account, '/contacts?view=segments');
  await getButton(page, 'New segment').click();

  await getButton(page, 'Add a rule').click();
  await getButton(page, 'Tag').click();
  await getButton(page, 'Choose tags').click();
  await confirmChoice(page, 'coach');

  await expect(page.getByRole('status')).toHaveText(/^3\s*of 5 contacts match$/);
});

test('a search and a filter are saved as a segment', async ({ page, account }) => {
  await openApp(page, account, '/contacts');
  await page.getByRole('searchbox').fill('zoe');
  await getButton(page, 'Filter and sort').click();
  await getButton(page, 'Choose tags').click();
  await confirmChoice(page, 'coach');

  await getButton(page, 'Save as a segment').click();
  await getTextbox(page, 'Segment name').fill('Coaches');
  await getButton(page, 'Save segment').click();

  await expect(getButton(page, 'Remove Coaches')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeEmpty();
  await expect(getVisibleText(page, '1 of 5 people')).toBeVisible();
});

test('typing "zoe" narrows the list to Zoë', async ({ page, account }) => {
  await openApp(page, account, '/contacts');

  await page.getByRole('searchbox').pressSequentially('zoe');

  await expect(getButton(page, /@example\.com/)).toHaveText([/Zoë/]);
});

test('all matches but one move to another stage', async ({ page, account }) => {
  await openApp(page, account, '/contacts?tags=coach');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Select contacts').click();
  await getButton(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'Bob' }).click();

  await getButton(page, 'Stage').click();
  await getButton(page, 'Qualified').click();

  await expect.poll(() => listFirstNames(account, 'stages=qualified')).toEqual(['Ann', 'Zoë']);
});

test('swiping a card leads to an email to that contact', async ({ page, account }) => {
  await openApp(page, account, '/contacts');

  const touch = await startTouch(getButton(page, /^Eve/));
  await touch.moveTo(20);
  await touch.endTouch();
  await getButton(page, 'Email').click();

  await expect(page).toHaveURL(/\/conversation\//);
});
