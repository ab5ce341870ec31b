import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from '../support/api';
import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { connectMailbox, connectSendingNumber, receiveMessage } from '../support/inbox';
import {
  capturePublicPage,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { addTeamMember } from '../support/team';

async function openDemoThread(page: Page, account: Account, search: string) {
  // Opening a thread would mark the shared demo conversation as read.
  await page.route(`${API_URL}/conversations/*`, (route) =>
    route.request().method() === 'PATCH' ? undefined : route.continue(),
  );
  const { data } = await account.api.get('/conversations', { params: { search } });
  await openApp(page, account, `/conversation/${data.items[0].id}`);
  await getButton(page, 'More actions').waitFor();
}

test('inbox list', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/inbox');
  await getButton(page, /^Amara/).waitFor();
  await captureScreen(page, 'inbox/list');
  await getButton(page, 'Filter conversations').click();
  await captureScreen(page, 'inbox/list-filter');
  await page.getByRole('radio', { name: /Assigned to me/ }).click();
  await captureScreen(page, 'inbox/list-filtered-empty');
  await getButton(page, 'New message').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Amara');
  await getButton(page, /^Amara/).click();
  await captureScreen(page, 'inbox/list-new-message');
});

test('inbox states', async ({ page, account }) => {
  await openApp(page, account, '/inbox');
  await getButton(page, 'Connect a channel').waitFor();
  await captureScreen(page, 'inbox/list-empty');
  await failRequests(page, '/conversations');
  await page.getByRole('radio', { name: 'Email' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'inbox/list-error');
  await stallRequests(page, '/conversations');
  await page.goto('/inbox?filter=unread');
  await getVisibleText(page, 'Unread').waitFor();
  await captureScreen(page, 'inbox/list-loading', { isLoading: true });
});

test('text thread', async ({ page, demoAccount }) => {
  await openDemoThread(page, demoAccount, 'Amara');
  await getTextbox(page, 'Message').fill('Congratulations! 2 works for me.');
  await captureScreen(page, 'inbox/thread-text');
  for (const [name, button] of Object.entries({
    replies: 'Insert a saved reply',
    booking: 'Insert a booking link',
  })) {
    await getButton(page, button).click();
    await captureScreen(page, `inbox/sheet-${name}`);
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'inbox/sheet-menu');
  await getButton(page, 'Assign').click();
  await captureScreen(page, 'inbox/sheet-assign');
  await getButton(page, 'Close').click();
  await page.context().setOffline(true);
  await getVisibleText(page, /Sending needs a connection/).waitFor();
  await captureScreen(page, 'inbox/thread-offline');
});

test('other threads', async ({ page, demoAccount }) => {
  const contacts = {
    email: 'Sofia',
    instagram: 'Priya',
    calls: 'Daniel',
    failed: 'Whitfield',
    'window-closed': 'Grace',
  };
  for (const [name, search] of Object.entries(contacts)) {
    await openDemoThread(page, demoAccount, search);
    await captureScreen(page, `inbox/thread-${name}`);
  }
});

test('thread states', async ({ page, account }) => {
  const { data: contact } = await account.api.post('/contacts', {
    firstName: 'Ann',
    phone: '+12025550171',
  });
  await openApp(page, account, `/conversation/new?contactId=${contact.id}&channel=sms`);
  await getButton(page, 'Connect it now').waitFor();
  await captureScreen(page, 'inbox/state-not-connected');
  await connectSendingNumber(account);
  await receiveMessage(account, { channel: 'sms', from: contact.phone, body: 'STOP' });
  await getVisibleText(page, /opted out/).waitFor();
  await captureScreen(page, 'inbox/state-opted-out');
});

test('long content', async ({ page, account }) => {
  await connectMailbox(account);
  let path = '';
  for (let index = 1; index <= 55; index++)
    path = await receiveMessage(account, {
      channel: 'email',
      from: 'maximiliana.featherstonehaugh@international-consulting.example.com',
      name: 'Maximiliana Featherstonehaugh-Cholmondeley',
      subject: 'A few more thoughts about the spring mastermind and the payment plan',
      body: `Message ${index}. See https://example.com/${'a'.repeat(70)} for the details.`,
    });
  await openApp(page, account, path);
  await getVisibleText(page, /Message 55/).waitFor();
  await captureScreen(page, 'inbox/state-long-content');
  await getVisibleText(page, /Message 55/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -4000);
    await expect(getVisibleText(page, /Message 1\./)).toBeVisible({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'inbox/state-older-messages');
  // A resize must not move a reader of older messages to the newest one.
  await expect(getVisibleText(page, /Message 55/)).not.toBeInViewport();
});

test('saved replies', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/settings/saved-replies');
  await getButton(page, /Welcome/).waitFor();
  await captureScreen(page, 'inbox/replies-list');
  await getButton(page, /Welcome/).click();
  await captureScreen(page, 'inbox/replies-form');
});

test('channel set-up', async ({ page, account }) => {
  await connectMailbox(account);
  for (const path of ['', '/sms', '/sms/connect', '/ig/connect', '/email']) {
    await openApp(page, account, `/settings/channels${path}`);
    await getButton(page, 'Back').waitFor();
    await captureScreen(page, `inbox/channels${path.replaceAll('/', '-')}`);
  }
  await getButton(page, 'Disconnect').click();
  await captureScreen(page, 'inbox/channels-disconnect');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Change mailbox').click();
  await page.getByLabel('App password').fill('wrong');
  await getButton(page, 'Test and connect').click();
  await captureScreen(page, 'inbox/channels-email-refused');
});

test('channel error', async ({ page, demoAccount }) => {
  await page.route(`${API_URL}/channels/ig`, async (route) => {
    const response = await route.fetch();
    const error = {
      status: 'error',
      lastErrorCode: 'access_token_expired',
      lastErrorAt: new Date(),
    };
    await route.fulfill({ response, json: { ...(await response.json()), ...error } });
  });
  await openApp(page, demoAccount, '/settings/channels/ig');
  await getButton(page, 'Reconnect').waitFor();
  await captureScreen(page, 'inbox/channels-error');
});

test('swipe, no results and failing channel', async ({ page, demoAccount }) => {
  await page.route(`${API_URL}/channels`, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { items: [{ channel: 'ig', status: 'error' }] },
    }),
  );
  await openApp(page, demoAccount, '/inbox');
  await getButton(page, 'Not now').click();
  await getButton(page, /^Priya/).hover();
  const { y, height } = (await getButton(page, /^Priya/).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 10 });
  await captureScreen(page, 'inbox/list-swipe');
  await page.reload();
  await page.getByRole('searchbox').fill('zebra');
  await getVisibleText(page, /zebra/).waitFor();
  await captureScreen(page, 'inbox/list-no-results');
});

test('assigned, loading and missing thread', async ({ page, account }) => {
  await connectSendingNumber(account);
  const path = await receiveMessage(account, {
    channel: 'sms',
    from: '+12025550171',
    body: 'Is Friday free?',
  });
  const [assignee] = (await account.api.get('/conversations/assignees')).data.items;
  const apiPath = path.replace('conversation', 'conversations');
  await account.api.patch(apiPath, { assigneeId: assignee.id, isDone: true });
  await stallRequests(page, `${apiPath}/messages`);
  await openApp(page, account, path);
  await getVisibleText(page, /^Assigned to/).waitFor();
  await captureScreen(page, 'inbox/thread-loading', { isLoading: true });
  await page.goto(`/conversation/${randomUUID()}`);
  await getButton(page, 'Back').waitFor();
  await captureScreen(page, 'inbox/thread-not-found');
});

test('empty and invalid saved replies', async ({ page, account }) => {
  await openApp(page, account, '/settings/saved-replies');
  await getButton(page, 'Add a saved reply').waitFor();
  await captureScreen(page, 'inbox/replies-empty');
  await getButton(page, 'Add a saved reply').click();
  await getButton(page, 'Save reply').click();
  await captureScreen(page, 'inbox/replies-invalid');
});

test('channels of a team member', async ({ page, account }) => {
  await openApp(page, await addTeamMember(account), '/settings/channels');
  await getVisibleText(page, /^Only an owner/).waitFor();
  await captureScreen(page, 'inbox/channels-team-member');
});

test('inbound simulator', async ({ page }) => {
  await page.goto(`${API_URL}/dev?to=nobody`);
  await page.getByText('Simulate an incoming message or call').click();
  await capturePublicPage(page, 'inbox/simulator');
});
