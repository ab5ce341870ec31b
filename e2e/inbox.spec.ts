import { createUniqueEmail, waitForOutboxItem } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { connectMailbox, connectSendingNumber, receiveMessage } from './support/inbox';

const TEXT = { channel: 'sms', from: '+12025550171', body: 'Is Friday free?' } as const;

test('a text arrives live and its reply is delivered', async ({ page, account }) => {
  await connectSendingNumber(account);
  await openApp(page, account, '/inbox');
  await getVisibleText(page, 'You’re all caught up').waitFor();

  await receiveMessage(account, TEXT);
  await getButton(page, /1 unread, Is Friday free/).click();
  await getTextbox(page, 'Message').fill('Yes, at 2.');
  await getButton(page, 'Send').click();

  await expect(getVisibleText(page, /Maya · .* · Delivered/)).toBeVisible();
});

test('a STOP text replaces the composer with the reason', async ({ page, account }) => {
  await connectSendingNumber(account);
  await openApp(page, account, await receiveMessage(account, TEXT));
  await getTextbox(page, 'Message').waitFor();

  await receiveMessage(account, { ...TEXT, body: 'STOP' });

  await expect(getVisibleText(page, /has opted out of texts/)).toBeVisible();
});

test('a draft survives a restart', async ({ page, account }) => {
  await connectSendingNumber(account);
  await openApp(page, account, await receiveMessage(account, TEXT));
  await getTextbox(page, 'Message').fill('Let me check');

  await page.reload();

  await expect(getTextbox(page, 'Message')).toHaveValue('Let me check');
});

test('an opened conversation can be marked unread again', async ({ page, account }) => {
  await receiveMessage(account, TEXT);
  await openApp(page, account, '/inbox');
  await getButton(page, /Is Friday free/).click();
  await expect
    .poll(async () => (await account.api.get('/conversations/unread-count')).data.count)
    .toBe(0);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Mark unread').click();

  await expect(getButton(page, /1 unread, Is Friday free/)).toBeVisible();
});

test('a new email is written from a saved reply', async ({ page, account }) => {
  const email = createUniqueEmail('ann');
  await connectMailbox(account);
  await account.api.post('/contacts', { firstName: 'Ann', email });
  await account.api.post('/saved-replies', { title: 'Welcome', body: 'Lovely to meet you!' });
  await openApp(page, account, '/inbox');

  await getButton(page, 'New message').click();
  await getButton(page, /Ann/).click();
  await getTextbox(page, 'Subject').fill('Hello Ann');
  await getButton(page, 'Insert a saved reply').click();
  await getButton(page, /Welcome/).click();
  await getButton(page, 'Send').click();

  expect((await waitForOutboxItem(email, /Hello Ann/)).body).toBe('Lovely to meet you!');
});

test('the owner connects a mailbox', async ({ page, account }) => {
  await openApp(page, account, '/settings/channels/email');

  await getButton(page, 'Connect').click();
  await getTextbox(page, 'Email address').fill('hello@example.com');
  await page.getByLabel('App password').fill('app-password');
  await getButton(page, 'Test and connect').click();

  await expect(getButton(page, 'Disconnect')).toBeVisible();
});

test('a deleted saved reply can be restored', async ({ page, account }) => {
  await openApp(page, account, '/settings/saved-replies');
  await getButton(page, 'Add a saved reply').click();
  await getTextbox(page, 'Name').fill('Welcome');
  await getTextbox(page, 'Reply text').fill('Lovely to meet you!');
  await getButton(page, 'Save reply').click();
  await getButton(page, /Welcome/).click();
  await getButton(page, 'Delete reply').click();
  await getButton(page, 'Add a saved reply').waitFor();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, /Welcome/)).toBeVisible();
});
