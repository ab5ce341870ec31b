import { randomUUID } from 'node:crypto';

import { publicApi } from '../support/api';
import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { createFunnel, saveBlocks } from '../support/funnels';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';
import { addTeamMember } from '../support/team';

test('funnels', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/funnels');
  await getButton(page, /Free pricing guide/).waitFor();
  await captureScreen(page, 'funnels/list');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreen(page, 'funnels/list-no-results');
  await page.getByRole('radio', { name: 'All' }).click();
  await getButton(page, /Free pricing guide/).click();
  await getButton(page, 'Add a step').waitFor();
  await captureScreen(page, 'funnels/detail');
  await getButton(page, 'Add a step').scrollIntoViewIfNeeded();
  await captureScreen(page, 'funnels/steps');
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
  await getTextbox(page, 'Path').fill('My Guide');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'funnels/settings-invalid');
});

test('large figures and a deleted funnel', async ({ page, account }) => {
  const { funnel, pageId } = await createFunnel(account);
  await account.api.post(`/funnels/${funnel.id}/publish`);
  await saveBlocks(account, pageId, []);
  await account.api.post(`/funnels/${funnel.id}/pages`, {});
  const total = {
    visitCount: 1_234_567,
    leadCount: 345_678,
    bookingCount: 12_345,
    revenueMinor: 123_456_789,
  };
  await page.route('**/statistics?*', (route) =>
    route.fulfill({
      json: { total, figuresByPageId: { [pageId]: total } },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await openApp(page, account, `/funnels/${funnel.id}`);
  await getButton(page, 'Add a step').waitFor();
  await captureScreen(page, 'funnels/detail-large-figures');
  await page.goto(`/funnels/${randomUUID()}`);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'funnels/not-found');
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
  await captureScreen(page, 'domains/add');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'domains/add-invalid');
});

test('failed domain as a team member', async ({ page, account }) => {
  const hostname = 'workshops.another-rather-long-coaching-business.example';
  const { data: domain } = await account.api.post('/domains', { hostname });
  const wrongRecords = domain.dnsRecords.map((record: object) => ({ ...record, value: 'wrong' }));
  await publicApi.put('/dev/dns-records', wrongRecords);
  await account.api.post(`/domains/${domain.id}/check`);
  await openApp(page, await addTeamMember(account), '/settings/domains');
  await getButton(page, /^workshops/).waitFor();
  await captureScreen(page, 'domains/team-member');
  await getButton(page, /^workshops/).click();
  await captureScreen(page, 'domains/failed');
});
