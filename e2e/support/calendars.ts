import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { publicApi } from './api';
import { getButton } from './app';

export const BUSY_EVERY_DAY_FEED = [
  'BEGIN:VCALENDAR',
  'BEGIN:VEVENT',
  'UID:busy@example.com',
  'DTSTART;VALUE=DATE:20240101',
  'RRULE:FREQ=DAILY',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

/** Makes the fake calendar fetcher serve `content`, and returns its URL. */
export async function storeCalendarFeed(
  content: string,
  url = `https://calendar.example.com/${randomUUID()}.ics`,
) {
  await publicApi.put('/dev/calendars', { url, content });
  return url;
}

/** Sets the DateTimeField called `label` to "yyyy-MM-dd" or "HH:mm". */
export async function setDateTimeField(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label}:`))
    .last()
    .click();
  const picker = page.getByLabel(/^(date|time) picker$/);
  await picker.fill(value);
  await getButton(page, 'Done').click();
  await picker.waitFor({ state: 'detached' });
}
