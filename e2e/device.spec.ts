import { getButton, getVisibleText, openApp } from './support/app';
import { createHold } from './support/appointments';
import { createBookingType } from './support/booking';
import {
  addPasskey,
  addVirtualAuthenticator,
  enableNotifications,
  listShownNotifications,
  signOutFromSettings,
  tapNotification,
} from './support/device';
import { expect, test } from './support/fixtures';
import { receiveMessage } from './support/inbox';

test.describe('with a passkey', () => {
  test.beforeEach(async ({ page, account }) => {
    await openApp(page, account, '/settings/security');
    await addVirtualAuthenticator(page);
    await addPasskey(page, 'Work phone');
  });

  test('the user signs in without a code', async ({ page }) => {
    await signOutFromSettings(page);

    await getButton(page, 'Sign in with a passkey').click();

    await expect(getVisibleText(page, 'Northlight Coaching')).toBeVisible();
  });

  test('signing in is refused after its removal', async ({ page }) => {
    await getButton(page, 'Remove Work phone').click();
    await getButton(page, 'Remove').click();
    await getVisibleText(page, 'Passkey removed').waitFor();
    await signOutFromSettings(page);

    await getButton(page, 'Sign in with a passkey').click();

    await expect(getVisibleText(page, /^That passkey doesn’t work any more/)).toBeVisible();
  });
});

test.describe('with notifications on', () => {
  test.beforeEach(async ({ page, account }) => {
    await openApp(page, account, '/settings/notifications');
    await enableNotifications(page);
  });

  test('the notification of a new booking opens its appointment', async ({ page, account }) => {
    await createHold((await createBookingType(account)).id);
    await expect
      .poll(() => listShownNotifications(page))
      .toMatchObject([{ title: 'New booking from Amara Lindqvist' }]);

    await tapNotification(page, (await listShownNotifications(page))[0]!.href);

    await expect(getButton(page, 'Reschedule')).toBeVisible();
  });

  test('only a thread that is not on screen notifies', async ({ page, account }) => {
    const receiveText = (from: string, body: string) =>
      receiveMessage(account, { channel: 'sms', from, body });
    const listShownBodies = async () =>
      (await listShownNotifications(page)).map(({ body }) => body);
    const href = await receiveText('+12025550143', 'First');
    await expect.poll(listShownBodies).toEqual(['First']);
    await tapNotification(page, href);
    await getVisibleText(page, 'First').waitFor();

    await receiveText('+12025550143', 'Same thread');
    await receiveText('+12025550144', 'Other thread');

    await expect.poll(listShownBodies).toEqual(['First', 'Other thread']);
  });

  test('the notification of several follow-ups opens the due contacts', async ({ page }) => {
    await tapNotification(page, '/contacts?view=all&followUpDue=true');

    await expect(getButton(page, /^Remove Follow-up/)).toBeVisible();
  });
});
