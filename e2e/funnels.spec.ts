import { expectNoAxeViolations } from './support/accessibility';
import { publicApi } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { holdAndMove } from './support/dragging';
import { expect, test } from './support/fixtures';
import { createFunnel, getBlocks, openEditor, saveBlocks } from './support/funnels';
import { connectPayments } from './support/payments';

const HEADLINE_BLOCK = 'Heading block Price your work with confidence';

test('a template opens in the editor and its funnel is listed as a draft', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/funnels');
  await getButton(page, 'New funnel').click();
  await getButton(page, 'Use Pricing guide').click();
  await expect(getButton(page, HEADLINE_BLOCK)).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Add a step').waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Pricing guide.*1 step.*Draft/)).toBeVisible();
});

test('publishing is refused with a slug error for "Sale Page!"', async ({ page, account }) => {
  await openEditor(page, account, (await createFunnel(account)).pageId);
  await getButton(page, 'Page settings').click();
  await getTextbox(page, 'Slug').fill('Sale Page!');
  await getButton(page, 'Done').click();

  await getButton(page, 'Publish').click();
  await getButton(page, /The slug needs 1 to 60 lowercase letters/).click();

  await expect(getTextbox(page, 'Slug')).toHaveValue('Sale Page!');
});

test('a pending domain is named in the refusal and the funnel stays a draft', async ({
  page,
  account,
}) => {
  const { funnel } = await createFunnel(account);
  await account.api.post('/domains', { hostname: 'learn.coach.example' });
  await openApp(page, account, `/funnels/${funnel.id}`);
  await getButton(page, /Not published/).click();
  await page.getByRole('radio', { name: /learn.coach.example/ }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Publish').click();

  await expect(getButton(page, /learn.coach.example isn’t verified yet/)).toBeVisible();
  expect((await account.api.get(`/funnels/${funnel.id}`)).data.status).toBe('draft');
});

test('a pasted URL becomes a verified domain once its records exist', async ({ page, account }) => {
  await openApp(page, account, '/settings/domains');
  await getButton(page, 'Add a domain').click();
  await getTextbox(page, 'Domain').fill(`https://${account.workspaceId}.example/about`);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Copy the TXT value').waitFor();
  const [domain] = (await account.api.get('/domains')).data.items;
  await publicApi.put('/dev/dns-records', domain.dnsRecords);

  await getButton(page, 'Check now').click();

  await expect(page.getByRole('dialog').getByText('Ready for your funnels')).toBeVisible();
});

test('a reordered template is published and a submission reaches the timeline', async ({
  page,
  account,
  browser,
}) => {
  await openApp(page, account, '/funnels/new');
  await getButton(page, 'Preview Pricing guide').click();
  await getButton(page, 'Use this template').click();
  await holdAndMove(page, getButton(page, HEADLINE_BLOCK), 110);
  await page.mouse.up();
  await expect(getBlocks(page).first()).toHaveAccessibleName(HEADLINE_BLOCK);
  await getButton(page, 'Publish').click();
  const url = await page.getByRole('dialog').getByText(/^http/).innerText();
  await getButton(page, 'Close').click();

  await getButton(page, HEADLINE_BLOCK).click();
  await getTextbox(page, 'Your heading').fill('A later edit');
  await expect(getVisibleText(page, 'Unpublished edits')).toBeVisible();

  const visitor = await browser.newPage({ javaScriptEnabled: false });
  await visitor.goto(url);
  await expect(visitor.locator('.block').first()).toHaveText('Price your work with confidence');
  await visitor.getByLabel('Your email').fill('ann@example.com');
  await visitor.getByLabel('Your email').press('Enter');
  await expect(visitor.getByRole('status')).toContainText('You’re on the list');
  await visitor.close();

  const [contact] = (await account.api.get('/contacts')).data.items;
  await page.goto(`/contact/${contact.id}`);
  await expect(getVisibleText(page, 'Answered Pricing guide sign-up')).toBeVisible();
});

test('dragging a block’s handle to the edge scrolls the canvas', async ({ page, account }) => {
  await openEditor(page, account, (await createFunnel(account)).pageId);
  await getButton(page, 'Image block').click();

  await holdAndMove(page, page.getByRole('img', { name: 'Drag to move this block' }), 500);
  await expect(getButton(page, /^Button block/)).toBeInViewport();
  await page.mouse.up();

  await expect(getBlocks(page).first()).toHaveAccessibleName(HEADLINE_BLOCK);
});

test('a new block keeps its input focused through an autosave', async ({ page, account }) => {
  await openEditor(page, account, (await createFunnel(account, null)).pageId);
  await getButton(page, 'Start with a heading').click();

  await getTextbox(page, 'Your heading').pressSequentially('Hello there');
  await getVisibleText(page, 'Draft saved').waitFor();
  await page.keyboard.type('!');

  await expect(getButton(page, 'Heading block Hello there!')).toBeVisible();
});

test('an offline edit syncs after the editor is closed', async ({ page, account, context }) => {
  const { pageId } = await createFunnel(account);
  await openEditor(page, account, pageId);
  await context.setOffline(true);
  await getButton(page, HEADLINE_BLOCK).click();
  await getTextbox(page, 'Your heading').fill('Written on a plane');
  await expect(getVisibleText(page, 'Saved on this phone')).toBeVisible();
  await getButton(page, 'Back').click();

  await context.setOffline(false);

  await expect
    .poll(async () => (await account.api.get(`/pages/${pageId}/preview`)).data.html)
    .toContain('Written on a plane');
});

test('a visitor pays at an accessible checkout block and is tagged', async ({ page, account }) => {
  await connectPayments(account);
  const { funnel, pageId } = await createFunnel(account, null);
  const offer = { kind: 'product', name: 'Workbook', priceMinor: 4900 };
  await saveBlocks(account, pageId, [
    { type: 'heading', props: { text: 'The pricing workbook' } },
    { type: 'checkout', props: { offer, buttonLabel: 'Buy', tags: ['buyer'] } },
  ]);
  await account.api.post(`/funnels/${funnel.id}/publish`);
  await page.goto(funnel.url);
  await expectNoAxeViolations(page);

  await getTextbox(page, 'Full name').fill('Ann Lee');
  await getTextbox(page, 'Email').fill('ann@example.com');
  await getButton(page, 'Buy').click();
  await getButton(page, 'Pay').click();

  await expect
    .poll(async () => (await account.api.get('/contacts')).data.items[0].tags)
    .toEqual(['buyer']);
});
