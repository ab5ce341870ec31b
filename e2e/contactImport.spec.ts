import { readFile } from 'node:fs/promises';

import type { Account } from './support/api';
import { getButton, getVisibleText, openApp, selectOption } from './support/app';
import { expect, test } from './support/fixtures';
import {
  buildCsvFile,
  chooseImportFile,
  completeImport,
  getSamplePath,
  importContactFile,
} from './support/imports';

async function listContacts({ api }: Account) {
  return (await api.get('/contacts')).data.items;
}

test('a CSV row with a known email merges and adds its tag', async ({ page, account }) => {
  const { data: contact } = await account.api.post('/contacts', { email: 'user@example.com' });
  await openApp(page, account, '/import');

  await importContactFile(
    page,
    buildCsvFile(['email,tags', 'user@example.com,vip', 'new@example.com,']),
  );

  await expect(getVisibleText(page, '1 imported, 1 merged, 0 rejected')).toBeVisible();
  expect((await account.api.get(`/contacts/${contact.id}`)).data.tags).toEqual(['vip']);
});

test('the chosen column, stage and date order are imported', async ({ page, account }) => {
  await openApp(page, account, '/import');
  await chooseImportFile(
    page,
    buildCsvFile(['Email,Met at,Stage,Added', 'ann@example.com,Retreat,Keen,01/02/2024']),
  );

  await page.getByRole('radio', { name: /February 1/ }).click();
  await getButton(page, '1 left out').click();
  await getButton(page, 'Met at: Leave out').click();
  await page.getByRole('radio', { name: 'Source' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await selectOption(page, 'Import Keen as', 'Qualified');
  await completeImport(page);

  expect(await listContacts(account)).toMatchObject([
    { source: 'Retreat', stage: 'qualified', createdAt: '2024-02-01T05:00:00Z' },
  ]);
});

test('rejected rows are shared with their reasons', async ({ page, account }) => {
  await openApp(page, account, '/import');
  await importContactFile(page, getSamplePath('linkedin.csv'));

  const download = page.waitForEvent('download');
  await getButton(page, 'Share rejected rows').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '6,"No email, phone or social account",Priya,Raman',
  );
});

test('undo removes the imported contacts', async ({ page, account }) => {
  await openApp(page, account, '/import');
  await importContactFile(page, getSamplePath('highlevel.csv'));

  await getButton(page, 'Undo import').click();
  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, '2 contacts removed')).toBeVisible();
  expect(await listContacts(account)).toEqual([]);
});

test('exporting everyone shares a CSV file', async ({ page, account }) => {
  await account.api.post('/contacts', { firstName: 'Zoë', email: 'zoe@example.com' });
  await openApp(page, account, '/contacts');
  await getVisibleText(page, 'Zoë').waitFor();
  await getButton(page, 'More actions').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export everyone').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Zoë,,zoe@example.com');
});
