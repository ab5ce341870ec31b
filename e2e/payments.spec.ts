import { createUniqueEmail, waitForOutboxItem } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  buyPackage,
  connectPayments,
  createPackage,
  createPaidBookingType,
  fillPackageOrder,
} from './support/payments';

test('the owner connects a payment account and returns to where she was', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await getButton(page, /^Get paid/).click();

  await getTextbox(page, 'Profile ID').fill('pro_northlight');
  await getButton(page, 'Connect').click();

  await expect(getVisibleText(page, 'Payments connected')).toBeVisible();
});

test('a client buys a package with a coupon after a declined card', async ({ page, account }) => {
  await connectPayments(account);
  await account.api.post('/coupons', { code: 'SAVE', percentOff: 25 });
  const email = createUniqueEmail();
  await page.goto((await createPackage(account)).url);

  await fillPackageOrder(page, email);
  await page.getByLabel('Coupon code').fill('save');
  await page.keyboard.press('Enter');
  await page.getByText('$600').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Decline the card').click();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Pay').click();
  await page.getByRole('link', { name: 'Book your sessions' }).click();

  await expect(page.getByText('6 of 6 sessions left')).toBeVisible();
  await waitForOutboxItem(email, /Total paid: \$600/);
});

test('the owner refunds part of a payment', async ({ page, account }) => {
  await connectPayments(account);
  await buyPackage(page, (await createPackage(account)).url, createUniqueEmail());
  await openApp(page, account, '/payments');

  await getButton(page, /Ann Lee/).click();
  await getButton(page, 'Refund').click();
  await page.getByRole('radio', { name: 'Part of it' }).click();
  await getTextbox(page, 'Amount to refund').fill('49,50');
  await getButton(page, 'Refund $49.50').click();

  await expect(getVisibleText(page, 'Partly refunded')).toBeVisible();
});

test('the owner creates a package and gives it to a contact', async ({ page, account }) => {
  await createPaidBookingType(account);
  await account.api.post('/contacts', { firstName: 'Ann', email: createUniqueEmail() });
  await openApp(page, account, '/payments?tab=packages');

  await getButton(page, 'New package').click();
  await getTextbox(page, 'Name').fill('Launch sprint');
  await getTextbox(page, 'Sessions').fill('3');
  await getTextbox(page, 'Total price').fill('390');
  await getButton(page, 'Save package').click();
  await getButton(page, 'Add a client').click();
  await getButton(page, /Ann/).click();
  await page.getByRole('radio', { name: 'A gift' }).click();
  await getButton(page, 'Add package').click();

  await expect(getVisibleText(page, '3 of 3 sessions left')).toBeVisible();
});

test('the owner creates a fixed-amount coupon', async ({ page, account }) => {
  await openApp(page, account, '/payments?tab=coupons');

  await getButton(page, 'Create a coupon').click();
  await getTextbox(page, 'Code').fill('friend');
  await page.getByRole('radio', { name: 'Fixed amount' }).click();
  await getTextbox(page, 'Amount off').fill('19.99');
  await getButton(page, 'Save coupon').click();

  await expect(getButton(page, /FRIEND \$19.99 off/)).toBeVisible();
});

test('deleting an edited coupon does not ask about the edit', async ({ page, account }) => {
  await account.api.post('/coupons', { code: 'SAVE', percentOff: 25 });
  await openApp(page, account, '/payments?tab=coupons');
  await getButton(page, /SAVE/).click();
  await getTextbox(page, 'Total uses').fill('20');

  await getButton(page, 'Delete coupon').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Create a coupon')).toBeVisible();
});
