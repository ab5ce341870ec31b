import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { CLIENT_PHONE, connectCallingNumber, openClient, receiveCall } from './support/calls';
import { expect, test } from './support/fixtures';
import { receiveMessage } from './support/inbox';

test('a call and its note appear on the timeline', async ({ page, account }) => {
  await connectCallingNumber(account);
  await openClient(page, account);

  await getButton(page, 'Call').click();
  await page.getByRole('timer').waitFor();
  await getButton(page, 'End call').click();
  await page.getByRole('radio', { name: 'Interested', exact: true }).click();
  await getTextbox(page, 'Note').fill('Wants the spring group.');
  await page.getByRole('radio', { name: 'In a week' }).click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, /Call: Interested\s+Wants the spring group/)).toBeVisible();
  await expect(getVisibleText(page, 'You called')).toBeVisible();
  await expect(getVisibleText(page, /^Follow up on/)).toBeVisible();
});

test('an unanswered incoming call is kept as a missed call', async ({ page, account }) => {
  await connectCallingNumber(account);
  await openClient(page, account);
  await receiveCall(page);
  await page.getByRole('dialog', { name: 'Call with Amara Lindqvist' }).waitFor();

  await page.evaluate(() => devAdapters.voice.simulateRemoteEnd('noAnswer'));
  await getButton(page, 'View').click();

  await expect(getVisibleText(page, 'Missed call')).toBeVisible();
});

test('the Call button leads an owner to connect a number', async ({ page, account }) => {
  await openClient(page, account);

  await getButton(page, 'Call').click();
  await getButton(page, 'Connect a business number').click();
  await getButton(page, 'Connect').click();
  // A parallel test can take the same number first.
  await expect(async () => {
    await getButton(page, 'Use this number').click();
    await expect(getButton(page, 'Test connection')).toBeVisible();
  }).toPass();
  await getButton(page, 'Test connection').click();

  await expect(getVisibleText(page, 'The connection works')).toBeVisible();
});

test('a voicemail plays inline with progress', async ({ page, account }) => {
  const path = await receiveMessage(account, { channel: 'voicemail', from: CLIENT_PHONE });
  await openApp(page, account, path);

  await getButton(page, 'Play voicemail').click();

  await expect(page.getByRole('progressbar', { name: 'Voicemail progress' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await expect(getButton(page, 'Pause voicemail')).toBeVisible();
});
