import type { Page } from '@playwright/test';

import type { Account } from '../support/api';
import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

async function findContactId(account: Account, firstName: string): Promise<string> {
  const params = { search: `${firstName}@example.com` };
  return (await account.api.get('/contacts', { params })).data.items[0].id;
}

async function openContact(page: Page, account: Account, firstName: string) {
  await openApp(page, account, `/contact/${await findContactId(account, firstName)}`);
  await getButton(page, 'Edit contact').waitFor();
}

async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 600);
  await page.mouse.wheel(0, distance);
}

test('contact tabs', async ({ page, demoAccount }) => {
  await openContact(page, demoAccount, 'amara');
  await captureScreen(page, 'contact/timeline');
  await scrollDown(page, 5000);
  await captureScreen(page, 'contact/timeline-end');
  for (const name of ['Details', 'Bookings', 'Payments']) {
    await page.getByRole('tab', { name }).click();
    await captureScreen(page, `contact/tab-${name.toLowerCase()}`);
  }
});

test('contact sheets', async ({ page, demoAccount }) => {
  await openContact(page, demoAccount, 'lena');
  await captureScreen(page, 'contact/timeline-customer');
  const buttonNames = {
    menu: 'More actions',
    tags: 'Add a tag',
    note: 'Note',
    filter: /^Filter timeline/,
  };
  for (const [name, buttonName] of Object.entries(buttonNames)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `contact/sheet-${name}`);
    await getButton(page, 'Close').click();
  }
  await chooseMenuAction(page, 'Follow up');
  await captureScreen(page, 'contact/sheet-follow-up');
});

test('deletion with a paid appointment', async ({ page, demoAccount }) => {
  await openContact(page, demoAccount, 'grace');
  await captureScreen(page, 'contact/timeline-booking');
  await chooseMenuAction(page, 'Delete');
  await captureScreen(page, 'contact/sheet-delete');
});

test('opted-out contact', async ({ page, demoAccount }) => {
  await openContact(page, demoAccount, 'noor');
  await getButton(page, /^Filter timeline/).click();
  await getButton(page, 'Notes').click();
  await captureScreen(page, 'contact/state-empty');
  await page.getByRole('tab', { name: 'Details' }).click();
  await scrollDown(page, 380);
  await captureScreen(page, 'contact/opt-outs');
  await page.getByRole('switch', { name: 'Marketing email' }).click();
  await captureScreen(page, 'contact/sheet-opt-in');
});

test('offline contact', async ({ page, demoAccount }) => {
  await openContact(page, demoAccount, 'priya');
  await getButton(page, /^Messaged you/)
    .first()
    .waitFor();
  await page.context().setOffline(true);
  await getVisibleText(page, /^You’re offline/).waitFor();
  await captureScreen(page, 'contact/follow-up-due');
  await getButton(page, 'Call').click();
  await captureScreen(page, 'contact/sheet-offline');
  await getButton(page, 'Add a note').click();
  await getTextbox(page, 'Note').fill('Call her back after landing.');
  await getButton(page, 'Save note').click();
  await captureScreen(page, 'contact/state-offline');
});

test('timeline loading and error', async ({ page, demoAccount }) => {
  const path = `/contacts/${await findContactId(demoAccount, 'tom')}/timeline`;
  await stallRequests(page, path);
  await openContact(page, demoAccount, 'tom');
  await captureScreen(page, 'contact/state-loading', { isLoading: true });
  await failRequests(page, path);
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'contact/state-error');
});

test('contact with long content', async ({ page, account }) => {
  await account.api.post('/contacts', {
    firstName: 'Maximiliana Alexandrina',
    lastName: 'Featherstonehaugh-Cholmondeley',
    email: 'maximiliana@example.com',
    stage: 'lost',
    tags: Array.from({ length: 20 }, (_, index) => `spring retreat ${index + 1}`),
  });
  await openContact(page, account, 'maximiliana');
  await captureScreen(page, 'contact/state-long');
  await getButton(page, 'Text').click();
  await captureScreen(page, 'contact/state-no-phone');
});

test('contact form', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/contact/new');
  await getButton(page, 'Add contact').waitFor();
  await captureScreen(page, 'contact/form-new');
  await getTextbox(page, 'Email').fill('daniel@example.com');
  await getTextbox(page, 'Phone').fill('20255');
  await getButton(page, 'Add contact').click();
  await getButton(page, 'View').waitFor();
  await captureScreen(page, 'contact/form-invalid');
  await page.goto(`/contact/${await findContactId(demoAccount, 'amara')}/edit`);
  await getButton(page, 'Save changes').waitFor();
  await scrollDown(page, 5000);
  await captureScreen(page, 'contact/form-edit');
});

test('merge', async ({ page, demoAccount }) => {
  await openContact(page, demoAccount, 'grace');
  await chooseMenuAction(page, 'Merge');
  await getButton(page, /Same phone/).waitFor();
  await captureScreen(page, 'contact/merge-pick');
  await getButton(page, /Same phone/).click();
  await captureScreen(page, 'contact/merge-review');
  await getButton(page, 'Merge contacts').click();
  await captureScreen(page, 'contact/merge-confirm');
});

test('tag, custom field and deleted lists', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/contact/deleted');
  await getButton(page, 'Restore all').waitFor();
  await captureScreen(page, 'contact/list-deleted');
  await page.goto('/settings/custom-fields');
  await getButton(page, /^Program/).waitFor();
  await captureScreen(page, 'contact/list-fields');
  await getButton(page, /^Program/).click();
  await captureScreen(page, 'contact/list-fields-edit');
  await page.goto('/contacts');
  await page.getByRole('tab', { name: 'Tags' }).click();
  await getButton(page, 'Actions for mastermind').click();
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'contact/list-tags-rename');
});

test('empty tag, custom field and deleted lists', async ({ page, account }) => {
  await openApp(page, account, '/contact/deleted');
  await getVisibleText(page, 'Nothing to restore').waitFor();
  await captureScreen(page, 'contact/empty-deleted');
  await page.goto('/settings/custom-fields');
  await getButton(page, 'Add a field').waitFor();
  await captureScreen(page, 'contact/empty-fields');
  await page.goto('/contacts');
  await page.getByRole('tab', { name: 'Tags' }).click();
  await captureScreen(page, 'contact/empty-tags');
});

test('contact with only a long email and a large total', async ({ page, account }) => {
  const email = 'maximiliana.featherstonehaugh@subdomain.example.com';
  const { id } = (await account.api.post('/contacts', { email })).data;
  const json = {
    totalPaidMinor: 123_456_789,
    packageBalance: { remainingCount: 118, sessionCount: 120 },
  };
  await page.route(`${API_URL}/contacts/${id}/overview`, (route) => route.fulfill({ json }));
  await openApp(page, account, `/contact/${id}`);
  await page.getByRole('tab', { name: 'Details' }).click();
  await captureScreen(page, 'contact/state-long-email');
  await account.api.delete(`/contacts/${id}`);
  await getButton(page, 'Edit contact').waitFor({ state: 'hidden' });
  await captureScreen(page, 'contact/state-not-found');
});

test('note, new tag and automations', async ({ page, demoAccount }) => {
  await openContact(page, demoAccount, 'amara');
  await page.getByRole('tab', { name: 'Details' }).click();
  await getVisibleText(page, 'Total paid').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contact/automations');
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await getButton(page, 'Add a tag').click();
  await page.getByRole('searchbox').fill('web');
  await captureScreen(page, 'contact/sheet-tags-create');
  await getButton(page, 'Close').click();
  await getButton(page, /^Filter timeline/).click();
  await getButton(page, 'Notes').click();
  await getButton(page, 'Edit note').first().click();
  await captureScreen(page, 'contact/sheet-note-edit');
});

test('tag and custom field sheets', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/contacts?view=tags');
  await getButton(page, 'New tag').waitFor();
  await captureScreen(page, 'contact/list-tags');
  await getButton(page, 'Actions for mastermind').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'contact/list-tags-delete');
  await page.goto('/settings/custom-fields');
  await getButton(page, 'New field').click();
  await page.getByRole('radio', { name: 'Choice' }).click();
  await captureScreen(page, 'contact/list-fields-new');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'contact/list-fields-invalid');
});
