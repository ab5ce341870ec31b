import { randomInt } from 'node:crypto';

import { expect } from '@playwright/test';

import { type Account, publicApi } from './api';

interface SimulatedMessage {
  channel: 'email' | 'sms' | 'ig' | 'fb' | 'call' | 'voicemail';
  from: string;
  body?: string;
  name?: string;
  subject?: string;
}

/** Delivers an inbound message, and returns the app path of its conversation. */
export async function receiveMessage({ api, workspaceId }: Account, message: SimulatedMessage) {
  await publicApi.post('/dev/inbound', { workspaceId, ...message });
  return `/conversation/${(await api.get('/conversations')).data.items[0].id}`;
}

export function connectSendingNumber(account: Account) {
  return connectPhoneNumber(account, 'sms');
}

export async function connectPhoneNumber({ api }: Account, channel: 'sms' | 'call') {
  // A parallel test can take the same number first.
  await expect(async () => {
    const { items } = (await api.get(`/channels/${channel}/numbers`)).data;
    await api.put(`/channels/${channel}`, { number: items[randomInt(items.length)] });
  }).toPass();
}

export async function connectMailbox({ api, email }: Account) {
  await api.put('/channels/email', {
    address: email,
    username: email,
    password: 'app-password',
    smtpHost: 'smtp.example.com',
    smtpPort: 587,
    smtpSecurity: 'starttls',
    imapHost: 'imap.example.com',
    imapPort: 993,
    imapSecurity: 'tls',
  });
}
