import { createUniqueEmail, publicApi, waitForOutboxItem } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { createCampaign, getRichTextEditor, setPostalAddress } from './support/campaigns';
import { expect, test } from './support/fixtures';
import { connectSendingNumber, receiveMessage } from './support/inbox';

test('the editor shows 2 segments for 161 plain characters', async ({ page, account }) => {
  await openApp(page, account, '/campaigns/new');
  await page.getByRole('radio', { name: /^Text message/ }).click();
  await getTextbox(page, 'Campaign name').fill('Doors open Friday');
  await getButton(page, 'Start writing').click();

  await getTextbox(page, 'Message').fill('a'.repeat(161));

  await expect(getVisibleText(page, '2 segments')).toBeVisible();
});

test('a contact who replied STOP is skipped and not counted as failed', async ({
  page,
  account,
}) => {
  const { api } = account;
  await connectSendingNumber(account);
  await api.post('/contacts', { firstName: 'Ann', phone: '+13125550181', tags: ['warm'] });
  await api.post('/contacts', { firstName: 'Bea', phone: '+13125550182', tags: ['warm'] });
  await api.post('/segments', {
    name: 'Warm leads',
    match: 'all',
    rules: [{ field: 'tag', op: 'is', value: 'warm' }],
  });
  await receiveMessage(account, { channel: 'sms', from: '+13125550182', body: 'STOP' });
  await openApp(
    page,
    account,
    await createCampaign(account, { isForAllContacts: false, body: 'Doors open' }),
  );

  await getButton(page, /^Who gets it/).click();
  await page.getByRole('radio', { name: 'Warm leads' }).click();
  await getButton(page, 'Review and send').click();
  await getButton(page, 'Send to 1 person').click();

  await expect(getButton(page, '1 Sent')).toBeVisible();
  await expect(getButton(page, '0 Failed')).toBeVisible();
  await getButton(page, '1 Skipped').click();
  await expect(getButton(page, /Bea.*opted out/)).toBeVisible();
});

test('an email written in the editor arrives personalized, and its click is reported', async ({
  page,
  account,
}) => {
  const email = createUniqueEmail('ann');
  await account.api.post('/contacts', { firstName: 'Ann', email });
  await setPostalAddress(account);
  await openApp(page, account, await createCampaign(account, { channel: 'email' }));

  await getTextbox(page, 'Subject').fill('Spring group');
  await getRichTextEditor(page).pressSequentially('Hi ');
  await getButton(page, 'Personalize').click();
  await getButton(page, 'Insert').click();
  await expect(getRichTextEditor(page)).toBeFocused();
  await page.keyboard.press('Enter');
  await getButton(page, 'Link').click();
  await getTextbox(page, 'Web address').fill('example.com/spring');
  await getTextbox(page, 'Text to show').fill('Join us');
  await getButton(page, 'Save link').click();
  await getButton(page, 'Review and send').click();
  await getButton(page, 'Send to 1 person').click();

  const { body, htmlBody } = await waitForOutboxItem(email, /Spring group/);
  expect(body).toContain('Hi Ann\nJoin us (https://example.com/spring)');
  await publicApi.get(htmlBody!.match(/\/campaign-links\/[^"]+/)![0], {
    maxRedirects: 0,
    validateStatus: (status) => status === 302,
  });
  await expect(getButton(page, 'Clicked 1 person 100%')).toBeVisible();
});

test('the review links to the workspace settings when the postal address is missing', async ({
  page,
  account,
}) => {
  const path = await createCampaign(account, { channel: 'email', subject: 'Hi', body: 'Hello' });
  await openApp(page, account, `${path}/review`);

  await getButton(page, 'Set up').click();

  await expect(page).toHaveURL('/settings/workspace');
});

test('a scheduled campaign is listed on the Grow tab', async ({ page, account }) => {
  await connectSendingNumber(account);
  await openApp(page, account, await createCampaign(account, { body: 'Doors open' }));

  await page.getByRole('radio', { name: 'Schedule' }).click();
  await getButton(page, 'Review and schedule').click();
  await getButton(page, 'Schedule campaign').click();
  await getVisibleText(page, 'All set').waitFor();

  await page.goto('/marketing');
  await expect(getButton(page, /Doors open Friday.*9:00 AM/)).toBeVisible();
});

test('a draft edited offline is saved after reconnecting', async ({ page, context, account }) => {
  const path = await createCampaign(account);
  await openApp(page, account, path);
  await getTextbox(page, 'Message').waitFor();
  await context.setOffline(true);
  await getTextbox(page, 'Message').fill('Written offline');
  await getVisibleText(page, /Saved\son\sphone/).waitFor();

  await context.setOffline(false);

  await expect.poll(async () => (await account.api.get(path)).data.body).toBe('Written offline');
});
