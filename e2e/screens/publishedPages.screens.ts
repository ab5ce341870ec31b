import { publicApi } from '../support/api';
import { getButton, getTextbox } from '../support/app';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createFunnel, saveBlocks } from '../support/funnels';
import { connectPayments } from '../support/payments';
import { capturePublicPage } from '../support/screenshots';

async function listTemplates(cursor?: string): Promise<{ id: string }[]> {
  const { items, nextCursor } = (await publicApi.get('/templates', { params: { cursor } })).data;
  return nextCursor ? [...items, ...(await listTemplates(nextCursor))] : items;
}

test('every template', async ({ page }) => {
  test.slow();
  for (const { id } of await listTemplates()) {
    await page.goto(`${API_URL}/templates/${id}/preview`);
    await capturePublicPage(page, `templates/${id}`);
  }
});

test('sign-up page', async ({ page, account }) => {
  const { funnel } = await createFunnel(account);
  await account.api.post(`/funnels/${funnel.id}/publish`);
  await page.goto(funnel.url);
  await getTextbox(page, 'Your email').fill('ann@example');
  await page.keyboard.press('Enter');
  await page.getByText('Please enter an email address').waitFor();
  await capturePublicPage(page, 'pages/form-invalid');
  await getTextbox(page, 'Your email').fill('ann@example.com');
  await page.keyboard.press('Enter');
  await page.getByRole('status').waitFor();
  await capturePublicPage(page, 'pages/form-sent');
  await account.api.post(`/funnels/${funnel.id}/unpublish`);
  await page.goto(funnel.url);
  await capturePublicPage(page, 'pages/not-found');
});

test('checkout with long content and an unknown coupon', async ({ page, account }) => {
  await connectPayments(account);
  const { funnel, pageId } = await createFunnel(account, null);
  const name = 'The complete twelve-month mentorship for established wellness practitioners';
  const offer = { kind: 'product', name, priceMinor: 123_456_789 };
  await saveBlocks(account, pageId, [
    { type: 'heading', props: { text: 'Transformational *entrepreneurship*', size: 'huge' } },
    { type: 'checkout', props: { offer, buttonLabel: 'Reserve my place in the next cohort' } },
  ]);
  await account.api.post(`/funnels/${funnel.id}/publish`);
  await page.goto(funnel.url);
  await getTextbox(page, 'Full name').fill('Ann Lee');
  await getTextbox(page, 'Email').fill('ann@example.com');
  await page.getByText('Have a coupon?').click();
  await getTextbox(page, 'Coupon code').fill('SPRING');
  await getButton(page, /^Reserve/).click();
  await page.locator('[aria-invalid]').waitFor();
  await capturePublicPage(page, 'pages/checkout-invalid');
});
