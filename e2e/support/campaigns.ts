import type { Page } from '@playwright/test';

import type { Account } from './api';

/** Creates a draft for all contacts, and returns its path in both the API and the app. */
export async function createCampaign({ api }: Account, overrides: object = {}) {
  const defaults = { name: 'Doors open Friday', channel: 'sms', isForAllContacts: true };
  const { data } = await api.post('/campaigns', { ...defaults, ...overrides });
  return `/campaigns/${data.id}`;
}

export function getRichTextEditor(page: Page) {
  return page.locator('[contenteditable="true"]');
}

export async function setPostalAddress({ api }: Account): Promise<void> {
  const { data: workspace } = await api.get('/workspace');
  await api.put('/workspace', { ...workspace, postalAddress: '214 Harbor Street' });
}
