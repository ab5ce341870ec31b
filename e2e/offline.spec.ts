import type { Page } from '@playwright/test';

import { type Account, createSession, enterWorkspace } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  addNote,
  editContactField,
  openRejectedCreate,
  restartInAirplaneMode,
  waitForOfflineCopy,
} from './support/offline';
import { signInWithCode } from './support/signIn';

const ANN = { firstName: 'Ann', lastName: 'Lee', email: 'ann@example.com' };

async function openContactOffline(page: Page, account: Account): Promise<string> {
  const { id } = (await account.api.post('/contacts', ANN)).data;
  await openApp(page, account, `/contact/${id}`);
  await getVisibleText(page, 'Ann Lee').waitFor();
  await page.context().setOffline(true);
  return id;
}

test('an offline edit syncs and appears on a second device', async ({ page, browser, account }) => {
  const id = await openContactOffline(page, account);
  const secondDevice = await browser.newPage();
  await openApp(
    secondDevice,
    enterWorkspace(await createSession(account.email), account.workspaceId),
    `/contact/${id}`,
  );
  await getVisibleText(secondDevice, 'Ann Lee').waitFor();
  await editContactField(page, 'First name', 'Anna');
  await getVisibleText(page, 'You’re offline. 1 change will sync.').waitFor();

  await page.context().setOffline(false);

  await expect(getVisibleText(secondDevice, 'Anna Lee')).toBeVisible();
  await secondDevice.close();
});

test('a start in airplane mode finds a contact that was never on screen', async ({
  page,
  account,
}) => {
  await account.api.post('/contacts', {
    firstName: 'Zoë',
    lastName: 'Müller',
    phone: '2025550143',
  });
  await Promise.all(
    Array.from({ length: 55 }, (_, index) =>
      account.api.post('/contacts', { email: `lead${index}@example.com` }),
    ),
  );
  await openApp(page, account);
  await waitForOfflineCopy(page);
  await restartInAirplaneMode(page, '/contacts');

  await page.getByRole('searchbox').fill('muller zoe');

  await expect(getVisibleText(page, 'Zoë Müller')).toBeVisible();
});

test('a contact and its note made offline survive the app being killed', async ({
  page,
  context,
  account,
}) => {
  await openApp(page, account, '/contact/new');
  await getTextbox(page, 'Email').fill('rosa@example.com');
  await context.setOffline(true);
  await getButton(page, 'Add contact').click();
  await addNote(page, 'Met on the plane');
  const contactUrl = page.url();
  await page.close();
  await context.setOffline(false);

  const relaunchedApp = await context.newPage();
  await relaunchedApp.goto(contactUrl);

  const timelinePath = `/contacts/${new URL(contactUrl).pathname.split('/').at(-1)}/timeline`;
  await expect(async () =>
    expect(JSON.stringify((await account.api.get(timelinePath)).data)).toContain(
      'Met on the plane',
    ),
  ).toPass();
});

test('an offline edit is sent after signing in again', async ({ page, account }) => {
  const id = await openContactOffline(page, account);
  await editContactField(page, 'First name', 'Anna');
  await page.route(`${API_URL}/**`, (route) =>
    route.fulfill({ status: 401, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.context().setOffline(false);
  await getVisibleText(page, /^Please sign in again/).waitFor();
  await page.unrouteAll();

  await signInWithCode(page, account.email);
  await getButton(page, /Northlight Coaching/).click();

  await expect
    .poll(async () => (await account.api.get(`/contacts/${id}`)).data.firstName)
    .toBe('Anna');
});

test('the older side of a conflict can be applied from its notice', async ({ page, account }) => {
  const id = await openContactOffline(page, account);
  await editContactField(page, 'First name', 'Anna');
  await account.api.patch(`/contacts/${id}`, { firstName: 'Annie', updatedAt: new Date() });
  await page.context().setOffline(false);
  await getVisibleText(page, '1 change needs your review.').waitFor();
  await getButton(page, 'View').click();
  await expect(getVisibleText(page, /^(Annie|Anna)$/)).toHaveText(['Annie', 'Anna']);

  await getButton(page, 'Use mine').click();

  await expect
    .poll(async () => (await account.api.get(`/contacts/${id}`)).data.firstName)
    .toBe('Anna');
});

test('the note of a duplicate made offline can be added to the existing contact', async ({
  page,
  account,
}) => {
  const existingId = await openRejectedCreate(page, account);

  await getButton(page, 'Add to existing contact').click();

  await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
  const timeline = (await account.api.get(`/contacts/${existingId}/timeline`)).data;
  expect(JSON.stringify(timeline)).toContain('Met on the plane');
});
