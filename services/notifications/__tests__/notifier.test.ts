import { FakeNotifications } from '@/dev/notifications.fake';
import { buildNotificationFeed, FEED_APPOINTMENT } from '@/jest/notificationFeed';
import type { FeedMessage, NotificationFeed } from '@/services/api/generated';

import { applyFeed, type FeedUpdate } from '../notifier';

const MESSAGE: FeedMessage = {
  id: 'message-1',
  conversationId: 'conversation-1',
  channel: 'sms',
  contactName: 'Ann Lee',
  preview: 'Hello',
  hasAttachment: false,
  needsAttention: true,
};
const FOLLOW_UP_DAY = {
  day: '2027-01-12',
  contactCount: 1,
  contactId: 'contact-1',
  contactName: 'Ann Lee',
};
const MESSAGE_FEED = { recentMessages: [MESSAGE] };

let notifications: FakeNotifications;

function receiveFeed(items: Partial<NotificationFeed>, overrides: Partial<FeedUpdate> = {}) {
  return applyFeed(notifications, {
    feed: buildNotificationFeed(items),
    storagePrefix: 'test/',
    disabledKinds: [],
    now: new Date('2027-01-11T14:00:00Z'),
    ...overrides,
  });
}

beforeEach(async () => {
  notifications = new FakeNotifications();
  await receiveFeed({});
});

it('shows nothing from the first feed of a workspace', async () => {
  await receiveFeed(MESSAGE_FEED, { storagePrefix: 'other/' });

  expect(notifications.shown).toEqual([]);
});

it('shows a message once when two feeds arrive together', async () => {
  await Promise.all([receiveFeed(MESSAGE_FEED), receiveFeed(MESSAGE_FEED)]);

  expect(notifications.shown).toMatchObject([
    { title: 'Ann Lee', body: 'Hello', href: '/conversation/conversation-1' },
  ]);
});

it('does not repeat a message after an older feed', async () => {
  await receiveFeed(MESSAGE_FEED);
  await receiveFeed({});

  await receiveFeed(MESSAGE_FEED);

  expect(notifications.shown).toHaveLength(1);
});

it('skips the conversation on screen', async () => {
  await receiveFeed(MESSAGE_FEED, { visibleConversationIds: ['conversation-1'] });

  expect(notifications.shown).toEqual([]);
});

it('skips a read message that is marked unread', async () => {
  await receiveFeed({ recentMessages: [{ ...MESSAGE, needsAttention: false }] });

  await receiveFeed(MESSAGE_FEED);

  expect(notifications.shown).toEqual([]);
});

it.each([
  [true, 'Voicemail'],
  [false, 'Missed call'],
])('describes a call with hasAttachment=%s as "%s"', async (hasAttachment, body) => {
  await receiveFeed({ recentMessages: [{ ...MESSAGE, channel: 'call', hasAttachment }] });

  expect(notifications.shown).toMatchObject([{ body }]);
});

it.each([
  ['appointments', { upcomingAppointments: [FEED_APPOINTMENT] }],
  ['followUps', { followUpDays: [FOLLOW_UP_DAY] }],
  ['bookings', { recentBookings: [FEED_APPOINTMENT] }],
  ['messages', MESSAGE_FEED],
] satisfies [FeedUpdate['disabledKinds'][number], object][])(
  'leaves out %s when switched off',
  async (kind, items) => {
    await receiveFeed(items, { disabledKinds: [kind] });

    expect([...notifications.shown, ...notifications.scheduled]).toEqual([]);
  },
);

it('schedules a follow-up at 09:00 in the workspace zone', async () => {
  await receiveFeed({ followUpDays: [FOLLOW_UP_DAY] });

  expect(notifications.scheduled).toMatchObject([
    {
      body: 'Get back to Ann Lee.',
      href: '/contact/contact-1',
      fireAt: new Date('2027-01-12T14:00:00Z'),
    },
  ]);
});

it('combines the follow-ups of one day', async () => {
  await receiveFeed({ followUpDays: [{ ...FOLLOW_UP_DAY, contactCount: 3 }] });

  expect(notifications.scheduled).toMatchObject([
    { title: '3 follow-ups due today', body: 'Get back to Ann Lee and 2 others.' },
  ]);
});

it('does not schedule a reminder whose time has passed', async () => {
  await receiveFeed({
    upcomingAppointments: [{ ...FEED_APPOINTMENT, startAt: '2027-01-11T14:05:00Z' }],
  });

  expect(notifications.scheduled).toEqual([]);
});
