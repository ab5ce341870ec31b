import type { Locator, Page } from '@playwright/test';

import type { Account } from './api';
import { getButton } from './app';

const MOVE_STEP_COUNT = 8;

/** Creates one contact for each key of `fieldsByName`, oldest first. */
export async function createContacts({ api }: Account, fieldsByName: Record<string, object>) {
  for (const [index, [firstName, fields]] of Object.entries(fieldsByName).entries())
    await api.post('/contacts', { firstName, email: `contact${index}@example.com`, ...fields });
}

export async function listFirstNames({ api }: Account, queryString: string): Promise<string[]> {
  const { data } = await api.get(`/contacts?sort=name&${queryString}`);
  return data.items.map((contact: { firstName: string }) => contact.firstName);
}

/** Checks `name` in the topmost sheet and confirms it. */
export async function confirmChoice(page: Page, name: string) {
  const checkbox = page.getByRole('checkbox', { name });
  const sheet = page.getByRole('dialog').filter({ has: checkbox });
  await sheet.locator(checkbox).click();
  await sheet.locator(getButton(page, 'Done')).click();
  await sheet.waitFor({ state: 'detached' });
}

export function getLeadCard(page: Page, stageName: string, contactName: string) {
  return page
    .getByRole('group', { name: stageName })
    .locator(getButton(page, new RegExp(`^${contactName}`)));
}

/** Puts a finger down on the center of `target`, and returns the means to move and lift it. */
export async function startTouch(target: Locator) {
  const devTools = await target.page().context().newCDPSession(target.page());
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  return {
    async moveTo(x: number, y = point.y) {
      for (let remainingCount = MOVE_STEP_COUNT; remainingCount > 0; remainingCount--) {
        point.x += (x - point.x) / remainingCount;
        point.y += (y - point.y) / remainingCount;
        await devTools.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [point],
        });
      }
    },
    endTouch: () =>
      devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Holds a finger on a board card until it lifts, which disables its button. */
export async function liftLeadCard(card: Locator) {
  const touch = await startTouch(card);
  await card.and(card.page().getByRole('button', { disabled: true })).waitFor();
  return touch;
}
