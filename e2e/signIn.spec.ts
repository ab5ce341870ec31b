import { createUniqueEmail } from './support/api';
import { getButton, getTextbox, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { requestCode, signInWithCode } from './support/signIn';

test('a returning user picks a workspace after signing in', async ({ page, account }) => {
  await page.goto('/');
  await signInWithCode(page, account.email);

  await getButton(page, /Northlight Coaching/).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a wrong code is explained under the field', async ({ page }) => {
  await page.goto('/');
  await requestCode(page, createUniqueEmail());

  await getTextbox(page, 'Six-digit code').fill('000000');

  await expect(getVisibleText(page, /That code isn’t right/)).toBeVisible();
});

test.describe('on a device set to the United Kingdom', () => {
  test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

  test('a new workspace proposes the region of the device', async ({ page }) => {
    await page.goto('/');

    await signInWithCode(page, createUniqueEmail());

    await expect(getVisibleText(page, 'London time, United Kingdom')).toBeVisible();
    await expect(getVisibleText(page, 'British Pound (GBP)')).toBeVisible();
    await expect(getVisibleText(page, 'United Kingdom')).toBeVisible();
  });
});
