import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Account } from './api';
import { getButton, openApp } from './app';
import type { FakeVoice } from '../../dev/voice.fake';

declare global {
  const devAdapters: { voice: FakeVoice };
}

export const CLIENT_PHONE = '+12025550143';

export async function connectCallingNumber({ api }: Account) {
  // A parallel test can take the same number first.
  await expect(async () => {
    const { items } = (await api.get('/channels/call/numbers')).data;
    await api.put('/channels/call', { number: items[randomInt(items.length)] });
  }).toPass();
}

/** Creates a contact that has CLIENT_PHONE, and opens its screen. */
export async function openClient(page: Page, account: Account, lastName = 'Lindqvist') {
  const body = { firstName: 'Amara', lastName, phone: CLIENT_PHONE };
  const { data: contact } = await account.api.post('/contacts', body);
  await openApp(page, account, `/contact/${contact.id}`);
  await getButton(page, 'Call').waitFor();
}

export function configureVoice(
  page: Page,
  settings: Partial<Pick<FakeVoice, 'outcome' | 'promptResult' | 'ringDurationMs'>>,
) {
  return page.evaluate((values) => void Object.assign(devAdapters.voice, values), settings);
}

export async function receiveCall(page: Page, phone: string | null = CLIENT_PHONE) {
  await page.waitForFunction(() => devAdapters.voice.lineOptions !== null);
  await page.evaluate((caller) => devAdapters.voice.simulateIncomingCall(caller), phone);
  await getButton(page, 'Answer').waitFor();
}
