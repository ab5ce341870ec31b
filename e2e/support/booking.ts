import type { Page } from '@playwright/test';

import { type Account, createUniqueEmail, publicApi } from './api';
import { getButton, getTextbox } from './app';

const DAY_MS = 86_400_000;

/** Creates a free 60-minute type that is open from 09:00 to 17:00 every day. */
export async function createBookingType({ api }: Account, fields: object = {}) {
  const { data } = await api.post<{ id: string; name: string; bookingUrl: string }>(
    '/booking-types',
    {
      name: 'Strategy session',
      durationMin: 60,
      minNoticeMin: 60,
      horizonDays: 120,
      weeklyHours: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, start: '09:00', end: '17:00' })),
      ...fields,
    },
  );
  return data;
}

export async function listSlotStarts(bookingTypeId: string): Promise<string[]> {
  const params = { from: new Date(), to: new Date(Date.now() + 14 * DAY_MS) };
  const { data } = await publicApi.get(`/public/booking-types/${bookingTypeId}/slots`, { params });
  return data.items.map((slot: { startAt: string }) => slot.startAt);
}

/** Books the first slot, or `fields.startAt`, without a browser. */
export async function bookByApi(bookingTypeId: string, fields: object = {}) {
  const [startAt] = await listSlotStarts(bookingTypeId);
  const { data } = await publicApi.post<{ id: string; startAt: string; manageUrl: string }>(
    `/public/booking-types/${bookingTypeId}/appointments`,
    { startAt, firstName: 'Daniel', lastName: 'Reyes', email: createUniqueEmail(), ...fields },
  );
  return data;
}

export function getTimeOptions(page: Page) {
  return page.getByRole('radiogroup', { name: 'Time' }).getByRole('radio');
}

/** Selects the first time of the selected day, and returns its ISO start. */
export async function selectFirstTime(page: Page) {
  const option = getTimeOptions(page).first();
  await option.check();
  return option.inputValue();
}

export async function fillClientDetails(page: Page, email = createUniqueEmail('client')) {
  await getTextbox(page, 'First name').fill('Amara');
  await getTextbox(page, /^Last name/).fill('Lindqvist');
  await getTextbox(page, 'Email').fill(email);
  return email;
}

export function submitClientDetails(page: Page) {
  return getButton(page, /^(Confirm booking|Continue to payment)$/).click();
}

/**
 * Books the first slot as Amara Lindqvist. `answers` maps the label of a text question to its
 * answer. A priced type ends on the fake checkout, and a free one on the confirmation.
 */
export async function bookInBrowser(
  page: Page,
  bookingUrl: string,
  options: { email?: string; answers?: Record<string, string> } = {},
) {
  await page.goto(bookingUrl);
  const startAt = await selectFirstTime(page);
  await getButton(page, 'Continue').click();
  const email = await fillClientDetails(page, options.email);
  for (const [label, answer] of Object.entries(options.answers ?? {}))
    await page.getByLabel(label).fill(answer);
  await submitClientDetails(page);
  await page.waitForURL((url) => !url.pathname.startsWith('/book/'));
  return { email, startAt };
}

export async function payAtCheckout(page: Page) {
  await getButton(page, 'Pay').click();
  await page.getByRole('heading', { name: 'You’re booked' }).waitFor();
}
