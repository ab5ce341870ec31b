import type { Page } from '@playwright/test';

import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { bookByApi, createBookingType } from '../support/booking';
import { BUSY_EVERY_DAY_FEED, setDateTimeField, storeCalendarFeed } from '../support/calendars';
import { test } from '../support/fixtures';
import { captureScreen, failRequests } from '../support/screenshots';

async function captureSection(page: Page, heading: string, name: string) {
  await page
    .getByRole('heading', { name: heading })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, `bookingTypes/${name}`);
}

test('booking types', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/calendar?view=hours');
  await getVisibleText(page, /Writing retreat$/).waitFor();
  await captureScreen(page, 'bookingTypes/hours');
  await page.getByRole('tab', { name: 'Booking types' }).click();
  await captureScreen(page, 'bookingTypes/list');
  await getButton(page, /^Strategy session/).click();
  await getButton(page, 'Share booking link').waitFor();
  await captureScreen(page, 'bookingTypes/detail');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'bookingTypes/form');
  await captureSection(page, 'Price and questions', 'form-hours');
  await captureSection(page, 'Times clients will see', 'form-limits');
  await captureSection(page, 'Cancellation policy', 'form-policy');
  await setDateTimeField(page, 'Monday start', '11:00');
  await getButton(page, 'Copy Monday’s hours').click();
  await captureSection(page, 'Weekly hours', 'copy-hours');
});

test('first booking type', async ({ page, account }) => {
  await openApp(page, account, '/calendar?view=types');
  await getButton(page, 'Create a booking type').waitFor();
  await captureScreen(page, 'bookingTypes/empty');
  await getButton(page, 'Create a booking type').click();
  await getTextbox(page, 'Name').fill(
    'Quarterly planning intensive for founders of service businesses',
  );
  await getTextbox(page, 'Price').fill('1250000');
  await getButton(page, 'Save').click();
  await getButton(page, 'Copy link').waitFor();
  await captureScreen(page, 'bookingTypes/share');
  await getButton(page, 'Close').click();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'bookingTypes/actions');
  await getButton(page, 'Archive').click();
  await captureScreen(page, 'bookingTypes/archive');
  await getButton(page, 'Archive').click();
  await getButton(page, 'Restore').waitFor();
  await captureScreen(page, 'bookingTypes/archived');
  await failRequests(page, '/booking-types');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'bookingTypes/error');
});

test('time off', async ({ page, account }) => {
  const { startAt } = await bookByApi((await createBookingType(account)).id);
  await openApp(page, account, '/time-off');
  await getVisibleText(page, 'No time off planned').waitFor();
  await captureScreen(page, 'bookingTypes/time-off-empty');
  await getButton(page, 'Add time off').first().click();
  await setDateTimeField(page, 'Start date', startAt.slice(0, 10));
  await captureScreen(page, 'bookingTypes/time-off-overlap');
  await page.getByRole('radio', { name: 'Some hours' }).click();
  await getTextbox(page, 'Label').fill('Dentist');
  await getButton(page, 'Save').click();
  await getButton(page, /^Dentist/).waitFor();
  await captureScreen(page, 'bookingTypes/time-off');
  await getButton(page, /^Dentist/).click();
  await getTextbox(page, 'Label').fill('Dentist and errands');
  await captureScreen(page, 'bookingTypes/time-off-hours');
  await getButton(page, 'Remove time off').click();
  await captureScreen(page, 'bookingTypes/time-off-remove');
  await getButton(page, 'Remove').click();
  await getVisibleText(page, 'No time off planned').waitFor();
});

test('other calendars', async ({ page, account }) => {
  await openApp(page, account, '/settings/calendars');
  await getVisibleText(page, 'Never get double-booked').waitFor();
  await captureScreen(page, 'bookingTypes/calendars-empty');
  const url = await storeCalendarFeed(BUSY_EVERY_DAY_FEED);
  await account.api.post('/external-calendars', { name: 'Family', url });
  await storeCalendarFeed('<html></html>', url);
  await getButton(page, 'Sync now').click();
  await page.getByRole('switch').click();
  await getButton(page, /^Copy link/).waitFor();
  await captureScreen(page, 'bookingTypes/calendars');
  await getButton(page, 'Connect a calendar').click();
  await getButton(page, 'Connect').click();
  await captureScreen(page, 'bookingTypes/calendar-form');
});
