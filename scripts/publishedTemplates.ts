import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import { API_URL } from './templatePreviews';
import type { FunnelPageResponse, FunnelResponse, TokenPair } from '../services/api/generated';

/** Signs in to a new workspace that has the booking type and payment account that templates need. */
export async function createPublishingClient(): Promise<AxiosInstance> {
  const api = axios.create({ baseURL: API_URL });
  const email = `benchmark-${randomUUID()}@example.com`;
  const { data: tokens } = await api.post<TokenPair>('/dev/sessions', { email });
  api.defaults.headers.Authorization = `Bearer ${tokens.sessionToken}`;
  const { data: workspace } = await api.post<{ id: string }>('/workspaces', {
    name: 'Northlight Coaching',
    timeZone: 'America/New_York',
    currency: 'USD',
    country: 'US',
  });
  api.defaults.headers['X-Workspace-Id'] = workspace.id;
  await api.put('/payment-account', { accountId: 'benchmark' });
  const weeklyHours = [1, 2, 3, 4, 5].map((day) => ({ day, start: '09:00', end: '17:00' }));
  await api.post('/booking-types', { name: 'Discovery call', durationMin: 30, weeklyHours });
  return api;
}

/** Makes the edits that publishing requires of a template, and returns the published URL. */
export async function publishTemplate(api: AxiosInstance, templateId: string): Promise<string> {
  const { data: funnel } = await api.post<FunnelResponse>('/funnels', { templateId });
  const pagePath = `/pages/${funnel.steps[0]?.id}`;
  const { content, updatedAt } = (await api.get<FunnelPageResponse>(pagePath)).data;
  for (const block of content.blocks) {
    if (block.type === 'testimonial') block.props.isSample = false;
    if (block.type === 'button' && block.props.action === 'url') block.props.url ||= funnel.url;
  }
  await api.put(pagePath, { content, updatedAt });
  await api.post(`/funnels/${funnel.id}/publish`);
  return funnel.url;
}
