import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox } from './app';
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
