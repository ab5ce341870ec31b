import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { type Account, createUniqueEmail, waitForOutboxItem } from './support/api';
import { getButton, getTextbox } from './support/app';
import {
  bookByApi,
  bookInBrowser,
  createBookingType,
  fillClientDetails,
  getTimeOptions,
  payAtCheckout,
  selectFirstTime,
  submitClientDetails,
} from './support/booking';
import { expect, test } from './support/fixtures';
import { connectPayments } from './support/payments';

async function createPaidType(account: Account) {
  await connectPayments(account);
  return createBookingType(account, { durationMin: 30, priceMinor: 15_000 });
}

function expectTitle(page: Page, title: string) {
  return expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}

/** Opens a day that has all its times, whatever the hour of the test run. */
async function openNextMonth(page: Page, bookingUrl: string) {
  await page.goto(bookingUrl);
  await getButton(page, 'Next month').click();
}

async function openDetailsStep(page: Page, bookingUrl: string) {
  await openNextMonth(page, bookingUrl);
  const startAt = await selectFirstTime(page);
  await getButton(page, 'Continue').click();
  return startAt;
}

test('a client whose card is declined pays with another', async ({ page, account }) => {
  const { email } = await bookInBrowser(page, (await createPaidType(account)).bookingUrl);

  await getButton(page, 'Decline the card').click();
  await expectTitle(page, 'Your card was declined');
  await expect(page.getByRole('timer')).toHaveText(/^1[34]:\d\d$/);
  await expectNoAxeViolations(page);
  await getButton(page, 'Try another card').click();
  await payAtCheckout(page);

  await expect(page.getByText('$150 paid')).toBeVisible();
  await expectNoAxeViolations(page);
  await waitForOutboxItem(email, /Strategy session/);
});

test('a client reschedules, then cancels for a refund', async ({ page, account }) => {
  await bookInBrowser(page, (await createPaidType(account)).bookingUrl);
  await payAtCheckout(page);

  await page.getByRole('link', { name: 'Reschedule' }).click();
  await page.waitForLoadState();
  await getButton(page, 'Next month').click();
  await page.getByRole('radio', { name: '3:30 PM' }).check();
  await getButton(page, 'Confirm new time').click();
  await expectTitle(page, 'Your new time is booked');
  await expect(page.getByText(/^3:30 PM New York time/)).toBeVisible();
  await page.getByRole('link', { name: 'Cancel' }).click();
  await expect(page.getByText('You’ll get a refund of $150.')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Cancel booking').click();

  await expectTitle(page, 'This booking is cancelled');
  await expect
    .poll(async () => (await account.api.get('/payments')).data.items[0].status)
    .toBe('refunded');
});

test('an unpaid slot is offered again after 15 minutes @clock', async ({
  page,
  account,
  advanceClock,
}) => {
  const { bookingUrl } = await createPaidType(account);
  await openDetailsStep(page, bookingUrl);
  await fillClientDetails(page);
  await submitClientDetails(page);
  await getButton(page, 'Pay').waitFor();
  await openNextMonth(page, bookingUrl);
  await expect(getTimeOptions(page).first()).toHaveAccessibleName('9:30 AM');

  await advanceClock(15 * 60);

  await openNextMonth(page, bookingUrl);
  await expect(getTimeOptions(page).first()).toHaveAccessibleName('9:00 AM');
});

test('answers are kept when the slot was just taken', async ({ page, account }) => {
  const { data: form } = await account.api.post('/forms', {
    name: 'Intake',
    fields: [
      { key: 'email', label: 'Your email', type: 'email', required: true, contactField: 'email' },
      { key: 'goal', label: 'Your goal', type: 'text', required: true },
    ],
  });
  const { id, bookingUrl } = await createBookingType(account, { formId: form.id });
  const startAt = await openDetailsStep(page, bookingUrl);
  await fillClientDetails(page);
  await getTextbox(page, 'Your goal').fill('A launch plan');
  await bookByApi(id, { startAt, answers: { email: 'daniel@example.com', goal: 'Pricing' } });

  await submitClientDetails(page);

  await expect(page.getByText('That time was just taken.')).toBeVisible();
  await selectFirstTime(page);
  await getButton(page, 'Continue').click();
  await expect(getTextbox(page, 'Your goal')).toHaveValue('A launch plan');
  await submitClientDetails(page);
  await expectTitle(page, 'You’re booked');
});

test('the chosen time zone is used through to the confirmation', async ({ page, account }) => {
  await openDetailsStep(page, (await createBookingType(account)).bookingUrl);
  await fillClientDetails(page);

  await getButton(page, 'Change time').click();
  await page.getByLabel('Time zone').selectOption('America/Los_Angeles');
  await expect(page.getByRole('radio', { name: '6:00 AM' })).toBeChecked();
  await getButton(page, 'Continue').click();
  await submitClientDetails(page);

  await expectTitle(page, 'You’re booked');
  await expect(page.getByText(/^6:00 AM Los Angeles time/)).toBeVisible();
});

test('a coupon lowers the price at the checkout', async ({ page, account }) => {
  await account.api.post('/coupons', { code: 'SPRING', percentOff: 20 });
  await openDetailsStep(page, (await createPaidType(account)).bookingUrl);
  await fillClientDetails(page);

  await page.getByLabel('Coupon code').fill('spring');
  await getButton(page, 'Apply').click();
  await expect(page.getByText('−$30')).toBeVisible();
  await submitClientDetails(page);

  await expectTitle(page, '$120');
});

test('a package link books against the balance', async ({ page, account }) => {
  const { api } = account;
  const bookingTypeId = (await createPaidType(account)).id;
  const offer = { name: 'Five sessions', bookingTypeId, sessionCount: 5, priceMinor: 60_000 };
  const { data: purchase } = await api.post('/package-purchases', {
    packageId: (await api.post('/packages', offer)).data.id,
    contactId: (await api.post('/contacts', { firstName: 'Amara', email: createUniqueEmail() }))
      .data.id,
  });
  await page.goto(purchase.url);

  await page.getByRole('link', { name: 'Book a session' }).click();
  await selectFirstTime(page);
  await getButton(page, 'Continue').click();
  await submitClientDetails(page);

  await expect(page.getByText('Booked with your package')).toBeVisible();
});

test('a client books with the keyboard alone', async ({ page, account }) => {
  await openNextMonth(page, (await createBookingType(account)).bookingUrl);
  await getTimeOptions(page).first().waitFor();
  await expectNoAxeViolations(page);

  // The second day, past the time zone, then the second time.
  for (const key of ['Tab', 'ArrowRight', 'Tab', 'Tab', 'ArrowRight', 'Enter'])
    await page.keyboard.press(key);
  await page.keyboard.press('Tab');
  await page.keyboard.type('Amara\n');
  await expect(getTextbox(page, 'Email')).toHaveAccessibleDescription('Please fill this in.');
  await expectNoAxeViolations(page);
  await page.keyboard.type(`${createUniqueEmail()}\n`);

  await expectTitle(page, 'You’re booked');
  await expect(page.getByText(/^10:00 AM New York time/)).toBeVisible();
});
