import { formatInTimeZone } from 'date-fns-tz';

import { getButton, getTextbox, getVisibleText, openApp, selectOption } from './support/app';
import { bookByApi, createBookingType, listSlotStarts } from './support/booking';
import { BUSY_EVERY_DAY_FEED, setDateTimeField, storeCalendarFeed } from './support/calendars';
import { expect, test } from './support/fixtures';

test('saving the default booking type gives a link that can be booked', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/calendar?view=types');

  await getButton(page, 'Create a booking type').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Copy link').click();

  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('radio', { name: '4:00 PM' })).toBeVisible();
});

test('a schedule with copied hours and a buffer is saved', async ({ page, account }) => {
  const { id } = await createBookingType(account, {
    weeklyHours: [{ day: 1, start: '09:00', end: '17:00' }],
  });
  await openApp(page, account, '/calendar?view=hours');

  await getButton(page, 'Strategy session').click();
  await getButton(page, 'Add hours on Monday').click();
  await setDateTimeField(page, 'Monday end', '00:00');
  await getButton(page, 'Copy Monday’s hours').click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await getButton(page, 'Copy hours').click();
  await selectOption(page, 'Buffer after each session', '15 minutes');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Changes saved')).toBeVisible();
  expect((await account.api.get(`/booking-types/${id}`)).data).toMatchObject({
    bufferMin: 15,
    weeklyHours: [1, 7].flatMap((day) => [
      { day, start: '09:00', end: '17:00' },
      { day, start: '18:00', end: '24:00' },
    ]),
  });
});

test('time off lists the appointment that it overlaps and closes the day', async ({
  page,
  account,
}) => {
  const { id } = await createBookingType(account);
  const { startAt } = await bookByApi(id, { startAt: (await listSlotStarts(id))[20] });
  const day = formatInTimeZone(startAt, 'America/New_York', 'yyyy-MM-dd');
  await openApp(page, account, '/time-off');

  await getButton(page, 'Add time off').first().click();
  await setDateTimeField(page, 'Start date', day);
  await expect(getVisibleText(page, 'Daniel Reyes')).toBeVisible();
  await getTextbox(page, 'Label').fill('Conference');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Conference/)).toBeVisible();
  expect((await listSlotStarts(id)).filter((start) => start.startsWith(day))).toEqual([]);
});

test('a connected calendar blocks its busy times', async ({ page, account }) => {
  const { id } = await createBookingType(account);
  await openApp(page, account, '/settings/calendars');

  await getButton(page, 'Connect a calendar').first().click();
  await getTextbox(page, 'Private calendar address').fill(
    await storeCalendarFeed(BUSY_EVERY_DAY_FEED),
  );
  await getButton(page, 'Connect').click();

  await expect(getButton(page, 'Sync now')).toBeVisible();
  expect(await listSlotStarts(id)).toEqual([]);
});
