import type { Account } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp, selectOption } from './support/app';
import { expect, test } from './support/fixtures';

async function createContact(account: Account, overrides: object = {}): Promise<string> {
  const defaults = { firstName: 'Ann', lastName: 'Lee', email: 'ann@example.com' };
  return (await account.api.post('/contacts', { ...defaults, ...overrides })).data.id;
}

async function fetchContact(account: Account, id: string) {
  return (await account.api.get(`/contacts/${id}`)).data;
}

test('adds a tagged contact from the address book', async ({ page, account }) => {
  await openApp(page, account, '/contact/new');

  await getButton(page, 'Fill from your phone’s contacts').click();
  await getButton(page, 'Add a tag').click();
  await page.getByRole('searchbox').fill('retreat');
  await getButton(page, 'Create “retreat”').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add contact').click();

  await expect(getVisibleText(page, 'Tagged retreat')).toBeVisible();
  expect((await account.api.get('/contacts')).data.items).toMatchObject([
    { displayName: 'Rosa Delgado', phone: '+12025550188', tags: ['retreat'] },
  ]);
});

test('fills in a new custom field', async ({ page, account }) => {
  await openApp(page, account, `/contact/${await createContact(account)}`);
  await page.getByRole('tab', { name: 'Details' }).click();
  await getButton(page, 'Manage').click();
  await getButton(page, 'New field').click();
  await getTextbox(page, 'Field name').fill('Program');
  await page.getByRole('radio', { name: 'Choice' }).click();
  await getTextbox(page, 'Choices').fill('One to one\nMastermind');
  await getButton(page, 'Save').click();
  await getButton(page, /^Program/).waitFor();
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit contact').click();
  await selectOption(page, 'Program', 'Mastermind');
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, 'Save changes')).toBeHidden();
  await expect(getVisibleText(page, 'Mastermind')).toBeVisible();
});

test('opens the email conversation from the header', async ({ page, account }) => {
  await openApp(page, account, `/contact/${await createContact(account)}`);

  await getButton(page, 'Email').click();

  await expect(page).toHaveURL(/\/conversation\//);
  await expect(getVisibleText(page, 'Ann Lee')).toBeVisible();
});

test('undoes a stage change', async ({ page, account }) => {
  await openApp(page, account, `/contact/${await createContact(account)}`);
  await page.getByRole('radio', { name: 'Qualified' }).click();

  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, 'Moved to New')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'New' })).toBeChecked();
});

test('edits a note from the timeline', async ({ page, account }) => {
  await openApp(page, account, `/contact/${await createContact(account)}`);
  await getButton(page, 'Note').click();
  await getTextbox(page, 'Note').fill('Likes mornings');
  await getButton(page, 'Save note').click();

  await getButton(page, 'Edit note').click();
  await page.getByRole('dialog', { name: 'Edit note' }).getByRole('textbox').fill('Likes evenings');
  await getButton(page, 'Save note').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'Likes evenings')).toBeVisible();
});

test('merges a contact into its suggested duplicate', async ({ page, account }) => {
  const sourceId = await createContact(account, {
    email: null,
    phone: '2025550143',
    tags: ['vip'],
  });
  const targetId = await createContact(account);
  await openApp(page, account, `/contact/${sourceId}`);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Merge').click();
  await getButton(page, /Same name/).click();
  await page.getByRole('radio', { name: /ann@example.com/ }).click();
  await getButton(page, 'Merge contacts').click();
  await getButton(page, 'Merge').click();

  await expect(getVisibleText(page, 'Merged with Ann Lee')).toBeVisible();
  expect(await fetchContact(account, targetId)).toMatchObject({
    phone: '+12025550143',
    tags: ['vip'],
  });
});

test('restores a deleted contact', async ({ page, account }) => {
  const id = await createContact(account);
  await openApp(page, account, `/contact/${id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete this contact?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await getVisibleText(page, 'Contact deleted').waitFor();
  await page.goto('/contact/deleted');

  await getButton(page, 'Restore').click();

  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible();
  expect((await fetchContact(account, id)).deletedAt).toBeNull();
});
