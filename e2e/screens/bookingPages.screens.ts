import { createUniqueEmail, waitForOutboxItem } from '../support/api';
import { getButton, getTextbox } from '../support/app';
import {
  bookByApi,
  bookInBrowser,
  createBookingType,
  getTimeOptions,
  payAtCheckout,
  selectFirstTime,
  submitClientDetails,
  listSlotStarts,
} from '../support/booking';
import { test } from '../support/fixtures';
import { connectPayments } from '../support/payments';
import { capturePublicPage } from '../support/screenshots';

test('booking page', async ({ page, demoAccount }) => {
  await page.goto((await demoAccount.api.get('/booking-page')).data.url);
  await capturePublicPage(page, 'bookingPages/index');
  await page.getByRole('heading', { name: 'Strategy session', exact: true }).click();
  await selectFirstTime(page);
  await capturePublicPage(page, 'bookingPages/calendar');
  await getButton(page, 'Continue').click();
  await getTextbox(page, 'First name').fill('Amara');
  await getTextbox(page, 'Email').fill('amara');
  await submitClientDetails(page);
  await capturePublicPage(page, 'bookingPages/details-invalid');
  await getButton(page, 'Change time').click();
  await page.route('**/slots?*', (route) => route.abort());
  await getButton(page, 'Next month').click();
  await getButton(page, 'Try again').waitFor();
  await capturePublicPage(page, 'bookingPages/calendar-error');
});

test('private link', async ({ page, account }) => {
  await connectPayments(account);
  const { bookingUrl } = await createBookingType(account, {
    priceMinor: 15_000,
    location: 'https://meet.example.com/northlight',
  });
  await bookInBrowser(page, bookingUrl);
  await getButton(page, 'Decline the card').click();
  await page.getByRole('timer').waitFor();
  await capturePublicPage(page, 'bookingPages/declined');
  await getButton(page, 'Try another card').click();
  await payAtCheckout(page);
  await capturePublicPage(page, 'bookingPages/booked');
  await page.getByRole('link', { name: 'Reschedule' }).click();
  await getTimeOptions(page).first().waitFor();
  await capturePublicPage(page, 'bookingPages/reschedule');
  await page.getByRole('link', { name: 'Keep my current time' }).click();
  await page.getByRole('link', { name: 'Cancel' }).click();
  await getButton(page, 'Cancel booking').waitFor();
  await capturePublicPage(page, 'bookingPages/cancel');
  await getButton(page, 'Cancel booking').click();
  await page.getByRole('link', { name: 'Pick a new time' }).waitFor();
  await capturePublicPage(page, 'bookingPages/cancelled');
});

test('closed states', async ({ page, account }) => {
  const { id } = await createBookingType(account, {
    name: 'Quarterly planning intensive for founders of women-led service businesses',
    locationType: 'address',
    location: 'The Old Customs House, second floor, 214 Harbor Street, Portland, ME 04101',
    cancellationCutoffMin: 7 * 24 * 60,
  });
  await page.goto((await bookByApi(id)).manageUrl);
  await capturePublicPage(page, 'bookingPages/past-cutoff');
  await page.goto((await createBookingType(account, { weeklyHours: [] })).bookingUrl);
  await capturePublicPage(page, 'bookingPages/fully-booked');
  await page.goto((await createBookingType(account, { priceMinor: 15_000 })).bookingUrl);
  await capturePublicPage(page, 'bookingPages/not-connected');
});

test('expired hold', async ({ page, account, advanceClock }) => {
  await connectPayments(account);
  const { id } = await createBookingType(account, { priceMinor: 15_000 });
  await page.goto((await bookByApi(id)).manageUrl);
  await capturePublicPage(page, 'bookingPages/held');
  await advanceClock(15 * 60);
  await page.reload();
  await advanceClock(-15 * 60);
  await capturePublicPage(page, 'bookingPages/expired');
});

test('booking emails', async ({ page, account }) => {
  await connectPayments(account);
  const { id: bookingTypeId } = await createBookingType(account, { priceMinor: 15_000 });
  const email = createUniqueEmail();
  const { data: contact } = await account.api.post('/contacts', { firstName: 'Amara', email });
  const [startAt] = await listSlotStarts(bookingTypeId);
  const body = { bookingTypeId, contactId: contact.id, startAt, paymentMethod: 'payment_link' };
  await account.api.post('/appointments', body);
  await page.setContent((await waitForOutboxItem(email, /Payment needed/)).htmlBody!);
  await capturePublicPage(page, 'bookingPages/payment-request-email');
  await bookByApi((await createBookingType(account)).id, { phone: '2025550143' });
  await page.setContent((await waitForOutboxItem(account.email, /New booking/)).htmlBody!);
  await capturePublicPage(page, 'bookingPages/owner-email');
});
