import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createUniqueEmail, waitForOutboxItem } from '../support/api';
import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { createCampaign, getRichTextEditor, setPostalAddress } from '../support/campaigns';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { connectSendingNumber } from '../support/inbox';
import { capturePublicPage, captureScreen, failRequests } from '../support/screenshots';

const RETREAT_EMAIL = {
  channel: 'email',
  subject: 'Three days by the sea',
  body: '<h2>Come away with us</h2><p>Hi {first_name|there},</p><br><p>I’m taking <b>eight clients</b> to the coast.</p><ul><li>Plan your year</li><li>Set your prices</li></ul><p><a href="https://example.com">Save me a room</a></p>',
};

/** Changes the campaign at `path` in responses, for states that are too brief or slow to reach. */
function overrideCampaign(page: Page, path: string, overrides: object) {
  return page.route(`${API_URL}${path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}

test('demo campaigns', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/campaigns');
  await getButton(page, /Time to raise/).waitFor();
  await captureScreen(page, 'campaigns/list');
  await getButton(page, /Time to raise/).click();
  await captureScreen(page, 'campaigns/report');
  await getButton(page, '2 Failed').click();
  await captureScreen(page, 'campaigns/recipients');
  await page.goBack();
  await getButton(page, 'See the email').click();
  await captureScreen(page, 'campaigns/preview');
  await page.goto('/campaigns');
  await getButton(page, /Doors open Friday/).click();
  await captureScreen(page, 'campaigns/scheduled');
  await getButton(page, 'Don’t send').click();
  await captureScreen(page, 'campaigns/cancel');
});

test('email editor', async ({ page, account }) => {
  await account.api.post('/contacts', { firstName: 'Amara', email: 'amara@example.com' });
  const path = await createCampaign(account, RETREAT_EMAIL);
  await openApp(page, account, path);
  await getRichTextEditor(page).getByText('eight clients').click();
  await captureScreen(page, 'campaigns/editor-email');
  await getButton(page, 'Link').click();
  await captureScreen(page, 'campaigns/editor-link');
  await getButton(page, 'Close').click();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'campaigns/editor-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Review and send').click();
  await getButton(page, 'Set up').waitFor();
  await captureScreen(page, 'campaigns/review');
});

test('text editor', async ({ page, account }) => {
  await account.api.post('/contacts', { firstName: 'Amara', phone: '+12025550141' });
  await account.api.post('/segments', {
    name: 'Warm leads',
    match: 'all',
    rules: [{ field: 'stage', op: 'is', value: 'new' }],
  });
  await openApp(page, account, await createCampaign(account, { isForAllContacts: false }));
  await getButton(page, 'Review and send').click();
  await captureScreen(page, 'campaigns/editor-invalid');
  await getButton(page, /^Who gets it/).click();
  await captureScreen(page, 'campaigns/editor-audience');
  await page.getByRole('radio', { name: 'Warm leads' }).click();
  await getTextbox(page, 'Message').fill(
    'Hi {first_name|there}, doors to the spring group open Friday at 9. There are 12 seats, and past clients pick first. Reply with any questions. Text STOP to unsubscribe at any time.',
  );
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await getVisibleText(page, /Draft\ssaved/).waitFor();
  await captureScreen(page, 'campaigns/editor-text');
  await getButton(page, 'Personalize').click();
  await captureScreen(page, 'campaigns/editor-personalize');
  await getButton(page, 'Close').click();
  await getButton(page, /9:00 AM/).click();
  await captureScreen(page, 'campaigns/editor-time');
  await getButton(page, 'Done').click();
  await getButton(page, 'Send me a test').click();
  await captureScreen(page, 'campaigns/test');
});

test('sending and overdue', async ({ page, account }) => {
  const path = await createCampaign(account, {
    name: 'A last call for everyone who asked about the spring mastermind',
    body: 'Last call 🎉 Doors to the spring mastermind close tonight at nine. Reply STOP to opt out.',
  });
  const now = new Date().toISOString();
  await overrideCampaign(page, path, {
    status: 'sending',
    startedAt: now,
    sentCount: 1_204_310,
    pendingCount: 640_200,
    failedCount: 312,
    skippedCount: 48_020,
  });
  await openApp(page, account, path);
  await getButton(page, 'Stop sending').waitFor();
  await captureScreen(page, 'campaigns/state-sending');
  await overrideCampaign(page, path, { status: 'scheduled', scheduledAt: now, isOverdue: true });
  await page.reload();
  await getButton(page, 'Send now').waitFor();
  await captureScreen(page, 'campaigns/state-overdue');
});

test('empty and error', async ({ page, account }) => {
  await openApp(page, account, '/campaigns');
  await getButton(page, 'Create a campaign').waitFor();
  await captureScreen(page, 'campaigns/state-empty');
  await failRequests(page, '/campaigns');
  await page.getByRole('radio', { name: 'Sent' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'campaigns/state-error');
  await getButton(page, 'New campaign').click();
  await captureScreen(page, 'campaigns/new');
});

test('failed messages', async ({ page, account }) => {
  const path = await createCampaign(account, { body: 'Doors open Friday. Reply STOP to opt out.' });
  await overrideCampaign(page, path, {
    status: 'sent',
    startedAt: new Date().toISOString(),
    sentCount: 1_204_310,
    unsubscribedCount: 12_480,
    failedCount: 19,
    retryableCount: 3,
    unconfirmedCount: 16,
  });
  await openApp(page, account, path);
  await getButton(page, 'Send again').waitFor();
  await captureScreen(page, 'campaigns/resend');
  await getButton(page, 'Send again').click();
  await captureScreen(page, 'campaigns/resend-confirm');
  await getButton(page, 'Cancel').click();
  await getButton(page, '0 Skipped').click();
  await captureScreen(page, 'campaigns/recipients-empty');
});

test('offline, deletion and not found', async ({ page, account }) => {
  await connectSendingNumber(account);
  await account.api.post('/contacts', { firstName: 'Amara', phone: '+12025550141' });
  const path = await createCampaign(account, { body: 'Doors open Friday at nine.' });
  await openApp(page, account, path);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'campaigns/delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Review and send').click();
  await getVisibleText(page, 'Northlight Coaching').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'campaigns/review-offline');
  await page.context().setOffline(false);
  await page.goto(`/campaigns/${randomUUID()}`);
  await getButton(page, 'Back').waitFor();
  await captureScreen(page, 'campaigns/state-not-found');
});

test('email and unsubscribe page', async ({ page, account }) => {
  const email = createUniqueEmail('amara');
  await account.api.post('/contacts', { firstName: 'Amara', email });
  await setPostalAddress(account);
  await account.api.post(`${await createCampaign(account, RETREAT_EMAIL)}/send`);
  await page.setContent((await waitForOutboxItem(email, /Three days/)).htmlBody!);
  await capturePublicPage(page, 'campaigns/email');
  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await getButton(page, 'Unsubscribe').waitFor();
  await capturePublicPage(page, 'campaigns/unsubscribe');
  await getButton(page, 'Unsubscribe').click();
  await getButton(page, 'Subscribe again').waitFor();
  await capturePublicPage(page, 'campaigns/unsubscribed');
  await getButton(page, 'Subscribe again').click();
  await page.getByText('Welcome back').waitFor();
  await capturePublicPage(page, 'campaigns/resubscribed');
  await page.goto(`${API_URL}/unsubscribe/expired`);
  await capturePublicPage(page, 'campaigns/unsubscribe-invalid');
});
