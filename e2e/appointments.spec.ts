import { createUniqueEmail, waitForOutboxItem } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import {
  createPaidAppointment,
  createPaidSessionType,
  getWorkspaceDay,
} from './support/appointments';
import { expect, test } from './support/fixtures';

test('a paid booking appears in the open agenda with its answers and payment', async ({
  page,
  account,
}) => {
  const { data: form } = await account.api.post('/forms', {
    name: 'Intake',
    fields: [{ key: 'goal', label: 'Your goal', type: 'text' }],
  });
  const bookingType = await createPaidSessionType(account, { formId: form.id });
  await openApp(page, account, `/calendar?day=${getWorkspaceDay(1)}`);
  await getVisibleText(page, 'Nothing booked').waitFor();

  await createPaidAppointment(bookingType.id, { answers: { goal: 'A launch plan' } });

  await getButton(page, /^Amara Lindqvist.*Paid$/).click();
  await expect(getVisibleText(page, 'A launch plan')).toBeVisible();
  await expect(getVisibleText(page, '$150 paid')).toBeVisible();
});

test('swiping to tomorrow and tapping a free time books a contact', async ({ page, account }) => {
  await createPaidSessionType(account);
  const email = createUniqueEmail('daniel');
  await account.api.post('/contacts', { firstName: 'Daniel', email });
  await openApp(page, account, '/calendar');
  await getVisibleText(page, 'Nothing booked').waitFor();

  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 8 });
  await page.mouse.up();
  await getButton(page, /^Book \w+ at 11:00 AM$/).click();
  await getButton(page, 'Choose a contact').click();
  await getButton(page, /Daniel/).click();
  await getButton(page, /^Book .* · 11:00 AM$/).click();

  await expect(getVisibleText(page, '$150 not paid')).toBeVisible();
  expect((await waitForOutboxItem(email, /Payment needed/)).body).toContain('11:00 AM');
});

test('rescheduling emails the new time', async ({ page, account }) => {
  const { id, email } = await createPaidAppointment((await createPaidSessionType(account)).id);
  await openApp(page, account, `/appointment/${id}`);

  await getButton(page, 'Reschedule').click();
  await page.getByRole('radio', { name: '3:00 PM' }).click();
  await getButton(page, /^Move to/).click();

  await expect(getVisibleText(page, /^\w+, \w+ \d+ · 3:00 PM$/)).toBeVisible();
  expect((await waitForOutboxItem(email, /Rescheduled/)).body).toContain('3:00 PM');
});

test('cancelling refunds the payment', async ({ page, account }) => {
  const { id } = await createPaidAppointment((await createPaidSessionType(account)).id);
  await openApp(page, account, `/appointment/${id}`);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel session').click();

  await expect(getVisibleText(page, '$150 refunded')).toBeVisible();
});

test(
  'the worker sends the edited reminder with the app closed',
  { tag: '@clock' },
  async ({ page, account, advanceClock }) => {
    const { email, startAt } = await createPaidAppointment(
      (await createPaidSessionType(account)).id,
    );
    await openApp(page, account, '/settings/reminders/reminder');
    await getTextbox(page, 'Message').fill('Bring your notes, {first_name}');
    await getButton(page, 'Save').click();
    await getVisibleText(page, 'Wording saved').waitFor();
    await page.close();

    await advanceClock((Date.parse(startAt) - Date.now()) / 1000 - 59 * 60);

    expect((await waitForOutboxItem(email, /Reminder/)).body).toContain('Bring your notes, Amara');
  },
);
