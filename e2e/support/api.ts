import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import axios from 'axios';

import { API_URL } from './environment';
import { DEMO_OWNER_EMAIL } from '../../dev/logins';

/** An unauthenticated client, for public and /dev routes. */
export const publicApi = axios.create({ baseURL: API_URL });

export type Account = Awaited<ReturnType<typeof createAccount>>;

export function createUniqueEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createSession(email: string) {
  const { data: tokens } = await publicApi.post('/dev/sessions', { email });
  const api = axios.create({
    baseURL: API_URL,
    headers: { Authorization: `Bearer ${tokens.sessionToken}` },
  });
  return { email, tokens, api };
}

export function enterWorkspace(
  session: Awaited<ReturnType<typeof createSession>>,
  workspaceId: string,
) {
  session.api.defaults.headers['X-Workspace-Id'] = workspaceId;
  return { ...session, workspaceId };
}

/** Creates a user who owns an empty workspace. `api` calls the server as that user. */
export async function createAccount() {
  const session = await createSession(createUniqueEmail('owner'));
  await session.api.patch('/me', { displayName: 'Maya Ellison' });
  const { data: workspace } = await session.api.post('/workspaces', {
    name: 'Northlight Coaching',
    timeZone: 'America/New_York',
    currency: 'USD',
    country: 'US',
  });
  return enterWorkspace(session, workspace.id);
}

export async function getDemoAccount() {
  const session = await createSession(DEMO_OWNER_EMAIL);
  return enterWorkspace(session, (await session.api.get('/workspaces')).data.items[0].id);
}

interface OutboxItem {
  channel: string;
  subject: string | null;
  body: string;
  htmlBody: string | null;
}

async function listOutboxItems(to: string): Promise<OutboxItem[]> {
  return (await publicApi.get('/dev/outbox', { params: { to } })).data.items;
}

/** Waits for the newest message to `to` whose subject or body matches `pattern`. */
export async function waitForOutboxItem(to: string, pattern: RegExp) {
  const findItem = async () =>
    (await listOutboxItems(to)).find((item) => pattern.test(`${item.subject}\n${item.body}`));
  await expect
    .poll(findItem, { message: `outbox item to=${to} matching ${pattern}` })
    .toBeDefined();
  return (await findItem())!;
}
