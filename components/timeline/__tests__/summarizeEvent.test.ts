import type { TimelineEvent, TimelineMessage } from '@/services/api/generated';

import { summarizeEvent } from '../summarizeEvent';

const REGION = {
  country: 'US',
  timeZone: 'America/New_York',
  currency: 'USD',
  currencyExponent: 2,
};
const TEXT_MESSAGE: TimelineMessage = {
  conversationId: null,
  channel: 'sms',
  direction: 'out',
  status: 'sent',
  subject: null,
  body: 'See you soon',
  durationSec: null,
};

function buildSummary(event: Partial<TimelineEvent> & Pick<TimelineEvent, 'type'>) {
  const defaults = { id: 1, subjectId: 'subject-1', data: {}, occurredAt: '2027-01-11T14:00:00Z' };
  return summarizeEvent({ ...defaults, ...event }, 'contact-1', REGION);
}

it('shows a booking in the workspace time zone', () => {
  const summary = buildSummary({ type: 'booking_made', data: { startAt: '2027-01-12T15:00:00Z' } });

  expect(summary.detail).toBe('Tue, Jan 12 · 10:00 AM');
});

it('shows a payment in major units', () => {
  const summary = buildSummary({ type: 'payment_succeeded', data: { amountMinor: 90050 } });

  expect(summary.title).toBe('Paid $900.50');
});

it('counts more than two tags in the title', () => {
  const summary = buildSummary({ type: 'tag_added', tagNames: ['coach', 'retreat', 'vip'] });
  expect(summary).toMatchObject({ title: 'Added 3 tags', detail: 'coach, retreat, vip' });
});

it('marks a failed message', () => {
  const summary = buildSummary({ type: 'message', message: { ...TEXT_MESSAGE, status: 'failed' } });

  expect(summary.badge).toEqual({ label: 'Not sent', tone: 'red' });
});

it('links a message without a conversation by contact and channel', () => {
  const summary = buildSummary({ type: 'message', message: TEXT_MESSAGE });

  expect(summary.href).toBe('/conversation/new?contactId=contact-1&channel=sms');
});

it('does not attribute an automated message to the user', () => {
  const summary = buildSummary({ type: 'message', message: TEXT_MESSAGE });

  expect(summary.title).toBe('Automatic text');
});
