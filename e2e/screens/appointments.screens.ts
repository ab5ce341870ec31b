import { waitForOutboxItem } from '../support/api';
import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import {
  createHold,
  createPaidAppointment,
  createPaidSessionType,
  getWorkspaceDay,
  getWorkspaceInstant,
} from '../support/appointments';
import { createBookingType } from '../support/booking';
import { test } from '../support/fixtures';
import {
  capturePublicPage,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('agenda', async ({ page, demoAccount }) => {
  await page.clock.setSystemTime(getWorkspaceInstant(0, '09:41'));
  await openApp(page, demoAccount, '/calendar');
  await getButton(page, /^Amara/).waitFor();
  await captureScreen(page, 'appointments/day');
  await page.getByRole('tab', { name: 'Week' }).click();
  await captureScreen(page, 'appointments/week');
  await getButton(page, /^Amara.*10–11 AM/).click();
  await captureScreen(page, 'appointments/detail-demo');
});

test('agenda with a cancellation', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, `/calendar?day=${getWorkspaceDay(1)}`);
  await getButton(page, /^Cancelled/).waitFor();
  await captureScreen(page, 'appointments/day-cancellation');
  await getButton(page, /^Cancelled/).click();
  await captureScreen(page, 'appointments/detail-cancelled');
});

test('no-show', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, `/calendar?day=${getWorkspaceDay(-2)}`);
  await getButton(page, /^Jonas/).click();
  await captureScreen(page, 'appointments/detail-no-show');
  await getButton(page, 'Book again').click();
  await page.getByRole('radio', { name: /Strategy session/ }).click();
  await captureScreen(page, 'appointments/new');
  await getButton(page, 'Next week').click();
  await page.getByRole('radio', { name: /^Thursday/ }).click();
  await getButton(page, 'Book session').click();
  await captureScreen(page, 'appointments/new-invalid');
});

test('agenda states', async ({ page, account }) => {
  await openApp(page, account, '/calendar');
  await getVisibleText(page, 'Nothing booked').waitFor();
  await captureScreen(page, 'appointments/day-empty');
  await page.getByRole('tab', { name: 'Week' }).click();
  await stallRequests(page, '/agenda');
  await getButton(page, 'Previous week').click();
  await captureScreen(page, 'appointments/week-loading', { isLoading: true });
  await failRequests(page, '/agenda');
  await getButton(page, 'Previous week').click();
  await captureScreen(page, 'appointments/week-error');
  await getButton(page, 'Today').click();
  await getVisibleText(page, 'Nothing booked').waitFor();
  await getButton(page, 'Book a client').click();
  await captureScreen(page, 'appointments/new-without-types');
});

test('appointment detail', async ({ page, account }) => {
  const { data: form } = await account.api.post('/forms', {
    name: 'Intake',
    fields: [{ key: 'goal', label: 'What would make this hour a win?', type: 'text' }],
  });
  const bookingType = await createPaidSessionType(account, {
    formId: form.id,
    location: 'https://meet.example.com/northlight',
    reminderOffsetsMin: [120, 15],
  });
  const { id, email } = await createPaidAppointment(bookingType.id, {
    timeZone: 'Europe/London',
    answers: { goal: 'A launch plan for my spring group.' },
  });
  await openApp(page, account, `/appointment/${id}`);
  await getButton(page, 'Join video call').waitFor();
  await captureScreen(page, 'appointments/detail');
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'appointments/cancel');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Add a note').click();
  await captureScreen(page, 'appointments/note');
  await getButton(page, 'Back').click();
  await getButton(page, 'Reschedule').click();
  await page.getByRole('radio', { name: '3:00 PM' }).click();
  await captureScreen(page, 'appointments/reschedule');
  const emailPage = await page.context().newPage();
  await emailPage.setContent((await waitForOutboxItem(email, /Confirmed/)).htmlBody!);
  await capturePublicPage(emailPage, 'appointments/confirmation-email');
});

test('hold with long content', async ({ page, account }) => {
  const bookingType = await createPaidSessionType(account, {
    name: 'Executive leadership and organizational transformation intensive',
    priceMinor: 123_456_789,
  });
  await createHold(bookingType.id, {
    firstName: 'Maximiliana-Alexandrina',
    lastName: 'Featherstonehaugh-Cholmondeley',
    timeZone: 'Pacific/Auckland',
  });
  await account.api.post('/time-off', {
    label: 'Dentist',
    startAt: getWorkspaceInstant(1, '12:00'),
    endAt: getWorkspaceInstant(1, '13:00'),
  });
  await openApp(page, account, '/calendar');
  await getButton(page, 'Go to a date').click();
  await page.locator('input[type=date]').fill(getWorkspaceDay(1));
  await getButton(page, 'Done').click();
  await captureScreen(page, 'appointments/day-hold');
  await getButton(page, /^Maximiliana/).click();
  await captureScreen(page, 'appointments/detail-hold');
  await getButton(page, 'Release').click();
  await captureScreen(page, 'appointments/release');
});

test('booking messages', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/settings/reminders');
  await getButton(page, /^Email reminder/).waitFor();
  await captureScreen(page, 'appointments/messages');
  await getButton(page, /^Email reminder/).click();
  await getTextbox(page, 'Subject').waitFor();
  await captureScreen(page, 'appointments/message-email');
  await getButton(page, 'Back').click();
  await getButton(page, /^Text reminder/).click();
  await getTextbox(page, 'Message').waitFor();
  await captureScreen(page, 'appointments/message-text');
  await getButton(page, 'Personalize').click();
  await captureScreen(page, 'appointments/message-personalize');
});

test('crowded agenda', async ({ page, account }) => {
  await createHold((await createBookingType(account)).id);
  await account.api.post('/time-off', {
    label: 'Writing retreat',
    startAt: getWorkspaceInstant(1, '00:00'),
    endAt: getWorkspaceInstant(2, '00:00'),
  });
  await openApp(page, account, `/calendar?view=week&day=${getWorkspaceDay(1)}`);
  await getButton(page, /Amara/).waitFor();
  await captureScreen(page, 'appointments/week-overlap');
  await getButton(page, /Amara/).click();
  await getButton(page, 'Writing retreat · All day').waitFor();
  await captureScreen(page, 'appointments/day-overlap');
  await getButton(page, /^Amara/).click();
  await getButton(page, /^Add a video link/).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'appointments/detail-offline');
});

test('bookings of a contact', async ({ page, demoAccount }) => {
  const { data } = await demoAccount.api.get('/contacts', { params: { search: 'amara' } });
  await openApp(page, demoAccount, `/contact/${data.items[0].id}`);
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await captureScreen(page, 'appointments/contact');
});

test('missing appointment', async ({ page, account }) => {
  await openApp(page, account, `/appointment/${crypto.randomUUID()}`);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'appointments/not-found');
});
