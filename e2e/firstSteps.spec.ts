import type { Page } from '@playwright/test';

import { createUniqueEmail } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { bookInBrowser } from './support/booking';
import { expect, test } from './support/fixtures';

/** Counts the taps that the page receives. Call it before the app opens. */
async function createTapCounter(page: Page) {
  const counter = { tapCount: 0 };
  await page.exposeFunction('countTap', () => (counter.tapCount += 1));
  // Playwright stops a tap that misses a moving target at `window`, and then repeats it.
  await page.addInitScript('document.addEventListener("pointerdown", () => countTap(), true)');
  return counter;
}

async function copySharedLink(page: Page) {
  await getButton(page, 'Copy link').click();
  await getVisibleText(page, 'Copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a working booking link is 3 taps from the empty Dashboard', async ({ page, account }) => {
  const counter = await createTapCounter(page);
  await openApp(page, account);

  await getButton(page, /^Share a booking link/).click();
  await getButton(page, 'Save').click();
  const bookingUrl = await copySharedLink(page);

  expect(counter.tapCount).toBe(3);
  await test.step('a visitor books through the link', async () => {
    await bookInBrowser(page, bookingUrl);
    await expect(page.getByRole('heading', { name: 'You’re booked' })).toBeVisible();
  });
});

test('a working sign-up page is 4 taps from the empty Dashboard', async ({ page, account }) => {
  const counter = await createTapCounter(page);
  await openApp(page, account);

  await getButton(page, /^Build a funnel/).click();
  await getButton(page, 'Use Pricing guide').click();
  await getButton(page, 'Form block').waitFor();
  await getButton(page, 'Publish').click();
  const pageUrl = await copySharedLink(page);

  expect(counter.tapCount).toBe(4);
  await test.step('a visitor who signs up becomes a contact', async () => {
    const email = createUniqueEmail('lead');
    await page.goto(pageUrl);
    await getTextbox(page, 'Your email').fill(email);
    await getButton(page, 'Send me the guide').click();
    await page.getByText('You’re on the list').waitFor();
    expect((await account.api.get('/contacts')).data.items).toMatchObject([{ email }]);
  });
});
