import { expect } from '@playwright/test';

import { type Account, createUniqueEmail } from './api';
import { createFunnel } from './funnels';

export const WAIT_ONE_DAY = { type: 'wait', config: { durationMin: 24 * 60 } };
export const SEND_EMAIL = {
  type: 'send_email',
  config: { subject: 'Your guide, {first_name}', body: '<p>Start on page four.</p>' },
};

export async function createAutomation({ api }: Account, steps: object[], fields: object = {}) {
  const body = {
    name: 'Welcome',
    trigger: { type: 'form_submitted' },
    steps,
    enabled: true,
    ...fields,
  };
  return (await api.post<{ id: string }>('/automations', body)).data;
}

export async function createLead({ api }: Account, firstName = 'Ann') {
  const body = { firstName, lastName: 'Lee', email: createUniqueEmail(), phone: '+12025550188' };
  return (await api.post<{ id: string; email: string }>('/contacts', body)).data;
}

/** Waits until the newest run of the automation has `status`, and returns it. */
export async function waitForRun({ api }: Account, automationId: string, status: string) {
  const findRun = async () =>
    (await api.get('/automation-runs', { params: { automationId } })).data.items[0];
  await expect.poll(findRun).toMatchObject({ status });
  return findRun();
}

/** Publishes a funnel whose page has an email form, and returns its URL. */
export async function publishSignUpPage(account: Account): Promise<string> {
  const { funnel } = await createFunnel(account);
  await account.api.post(`/funnels/${funnel.id}/publish`);
  return funnel.url;
}

/** Returns the email address that was submitted. */
export async function submitSignUpForm(page: Page, url: string) {
  const email = createUniqueEmail('lead');
  await page.goto(url);
  await page.getByLabel('Your email').fill(email);
  await page.getByLabel('Your email').press('Enter');
  await page.getByRole('status').waitFor();
  return email;
}
