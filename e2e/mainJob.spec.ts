import { formatInTimeZone } from 'date-fns-tz';

import { createUniqueEmail, waitForOutboxItem } from './support/api';
import { getButton, getVisibleText, openApp } from './support/app';
import {
  bookByApi,
  bookInBrowser,
  createBookingType,
  listSlotStarts,
  payAtCheckout,
} from './support/booking';
import { expect, test } from './support/fixtures';
import { getSamplePath, importContactFile } from './support/imports';
import { connectPayments } from './support/payments';
import { signInWithCode, submitWorkspaceForm } from './support/signIn';

const QUESTION = 'What would make this hour a win?';

test('a new workspace shows setup cards and has no funnels or contacts', async ({ page }) => {
  await page.goto('/');
  await signInWithCode(page, createUniqueEmail());

  await submitWorkspaceForm(page);

  await expect(getVisibleText(page, 'Import contacts')).toBeVisible();
  await expect(getVisibleText(page, 'Build a funnel')).toBeVisible();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(getVisibleText(page, '0 people')).toBeVisible();
  await page.getByRole('tab', { name: 'Grow' }).click();
  await getButton(page, /^Funnels/).click();
  await expect(getVisibleText(page, 'Publish your first page')).toBeVisible();
});

test('an imported contact’s paid booking reaches the open app without a refresh', async ({
  page,
  browser,
  account,
}) => {
  await connectPayments(account);
  const { data: form } = await account.api.post('/forms', {
    name: 'Intake',
    fields: [{ key: 'goal', label: QUESTION, type: 'text', required: true }],
  });
  const bookingType = await createBookingType(account, { priceMinor: 15_000, formId: form.id });
  const [startAt] = await listSlotStarts(bookingType.id);
  await openApp(page, account, '/import');
  await importContactFile(page, getSamplePath('highlevel.csv'));
  await page.goto(
    `/calendar?view=day&day=${formatInTimeZone(startAt, 'America/New_York', 'yyyy-MM-dd')}`,
  );

  await test.step('the client books and pays', async () => {
    const clientPage = await browser.newPage();
    await bookInBrowser(clientPage, bookingType.bookingUrl, {
      email: 'daniel@example.com',
      answers: { [QUESTION]: 'A launch plan' },
    });
    await payAtCheckout(clientPage);
    await clientPage.close();
  });
  await test.step('the agenda has the appointment with its answers and payment', async () => {
    await getButton(page, /Daniel Reyes/).click();
    await expect(getVisibleText(page, 'A launch plan')).toBeVisible();
    await expect(getVisibleText(page, '$150 paid')).toBeVisible();
  });
  await test.step('the timeline has the payment', async () => {
    await getButton(page, /Daniel Reyes/).click();
    await expect(getVisibleText(page, 'Paid $150')).toBeVisible();
  });
  await test.step('revenue includes it', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Reschedule').waitFor();
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(getButton(page, /Revenue, last 30 days/)).toContainText('$150');
  });
});

test('the worker sends the confirmation and the reminder with no app open @clock', async ({
  account,
  advanceClock,
}) => {
  const email = createUniqueEmail('client');
  const { id } = await createBookingType(account, { minNoticeMin: 180, reminderOffsetsMin: [60] });
  const { startAt } = await bookByApi(id, { email });
  await waitForOutboxItem(email, /^Confirmed/);

  await advanceClock((Date.parse(startAt) - Date.now()) / 1000 - 59 * 60);

  expect((await waitForOutboxItem(email, /^Reminder/)).body).toContain('Strategy session');
});
