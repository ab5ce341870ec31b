import type { Page } from '@playwright/test';

import type { Account } from './api';
import { getButton, openApp } from './app';

export async function createFunnel({ api }: Account, templateId: string | null = 'pricing-guide') {
  const { data: funnel } = await api.post('/funnels', { templateId });
  return { funnel, pageId: funnel.steps[0].id as string };
}

export function saveBlocks({ api }: Account, pageId: string, blocks: object[], themeId = 'brand') {
  const content = { title: 'Offer', slug: 'offer', themeId, blocks };
  return api.put(`/pages/${pageId}`, { content, updatedAt: new Date(Date.now() + 1000) });
}

export async function openEditor(page: Page, account: Account, pageId: string) {
  await openApp(page, account, `/page/${pageId}`);
  await getButton(page, 'Page settings').waitFor();
}

export function getBlocks(page: Page) {
  return page.getByRole('button', { name: /^(Image|Heading|Text|Form) block/ });
}
