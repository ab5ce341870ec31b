import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { createFunnel } from '../support/funnels';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

test('funnels', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/funnels');
  await getButton(page, /Free pricing guide/).waitFor();
  await captureScreen(page, 'funnels/list');
  await getButton(page, /Free pricing guide/).click();
  await getButton(page, 'Add a step').waitFor();
  await captureScreen(page, 'funnels/detail');
  await getButton(page, 'Actions for step 1').click();
  await captureScreen(page, 'funnels/step-menu');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'funnels/delete-step');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel').waitFor({ state: 'detached' });
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'funnels/menu');
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'funnels/settings');
});

test('empty and failed list', async ({ page, account }) => {
  await openApp(page, account, '/funnels');
  await getButton(page, 'Pick a template').waitFor();
  await captureScreen(page, 'funnels/list-empty');
  await failRequests(page, '/funnels');
  await page.getByRole('radio', { name: 'Live' }).click();
  await captureScreen(page, 'funnels/list-error');
  await stallRequests(page, '/templates');
  await getButton(page, 'New funnel').click();
  await captureScreen(page, 'funnels/templates-loading', { isLoading: true });
});

test('templates, long content and problems', async ({ page, account }) => {
  const { funnel } = await createFunnel(account, 'brand-studio');
  const hostname = 'masterclass.a-rather-long-coaching-business.example';
  const { data: domain } = await account.api.post('/domains', { hostname });
  const name = 'The complete spring launch for established wellness practitioners';
  await account.api.put(`/funnels/${funnel.id}`, { ...funnel, name, domainId: domain.id });
  await openApp(page, account, `/funnels/${funnel.id}`);
  await getButton(page, 'Add a step').click();
  await getButton(page, 'Preview Masterclass').waitFor();
  await captureScreen(page, 'funnels/templates');
  await getButton(page, 'Preview Masterclass').click();
  await captureScreen(page, 'funnels/template-preview');
  await getButton(page, 'Use this template').click();
  await getButton(page, 'Page settings').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Actions for step 2').waitFor();
  await captureScreen(page, 'funnels/detail-long');
  await getButton(page, 'Publish').click();
  await getVisibleText(page, /things to fix first/).waitFor();
  await captureScreen(page, 'funnels/problems');
  await getButton(page, /Testimonial, step 1/).click();
  await getTextbox(page, 'Their words').waitFor();
  await captureScreen(page, 'funnels/problem-block');
});

test('domains', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/settings/domains');
  await getButton(page, /learn.northlight/).waitFor();
  await captureScreen(page, 'domains/list');
  await getButton(page, /learn.northlight/).click();
  await captureScreen(page, 'domains/records');
  await getButton(page, 'Remove').click();
  await captureScreen(page, 'domains/remove');
});

test('first domain', async ({ page, account }) => {
  await openApp(page, account, '/settings/domains');
  await getButton(page, 'Connect a domain').waitFor();
  await captureScreen(page, 'domains/empty');
  await getButton(page, 'Connect a domain').click();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'domains/add-invalid');
});
