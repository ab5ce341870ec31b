import { expect, type Page } from '@playwright/test';

import type { Account } from './api';
import { getButton, getTextbox, getVisibleText, openApp } from './app';
import { API_URL } from './environment';

export async function editContactField(page: Page, label: string, value: string) {
  await getButton(page, 'Edit contact').click();
  await getTextbox(page, label).fill(value);
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Save changes')).toBeHidden();
}

export async function addNote(page: Page, text: string) {
  await getButton(page, 'Note').click();
  await getTextbox(page, 'Note').fill(text);
  await getButton(page, 'Save note').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function waitForOfflineCopy(page: Page) {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/contacts/v')),
  );
}

/**
 * Restarts the app with the API unreachable and the device offline. `setOffline` would also block
 * the bundle, which a phone has installed.
 */
export async function restartInAirplaneMode(page: Page, path: string) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/live-updates/, (socket) => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(path);
}

/** Queues a contact and a note, then reconnects after another contact has taken the email. */
export async function openRejectedCreate(page: Page, account: Account): Promise<string> {
  const email = 'rosa@example.com';
  await openApp(page, account, '/contact/new');
  await getTextbox(page, 'Last name').fill('Marquez');
  await page.context().setOffline(true);
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Add contact').click();
  await addNote(page, 'Met on the plane');
  const existing = (await account.api.post('/contacts', { firstName: 'Rosa', email })).data;
  await page.context().setOffline(false);
  await getVisibleText(page, '1 change needs your review.').waitFor();
  await getButton(page, 'View').click();
  await getButton(page, 'Add to existing contact').waitFor();
  await expect(getVisibleText(page, 'Saved on this phone')).toBeHidden();
  return existing.id;
}
