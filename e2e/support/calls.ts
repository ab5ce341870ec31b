import type { Page } from '@playwright/test';

import type { Account } from './api';
import { getButton, openApp } from './app';
import { connectPhoneNumber } from './inbox';
import type { FakeVoice } from '../../dev/voice.fake';

declare global {
  const devAdapters: { voice: FakeVoice };
}

export const CLIENT_PHONE = '+12025550143';

export function connectCallingNumber(account: Account) {
  return connectPhoneNumber(account, 'call');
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
