import type { NotificationFeed } from '@/services/api/generated';

export const FEED_APPOINTMENT = {
  id: 'appointment-1',
  name: 'Strategy session',
  contactName: 'Amara Lindqvist',
  startAt: '2099-01-13T15:00:00Z',
};

export function buildNotificationFeed(overrides: Partial<NotificationFeed> = {}): NotificationFeed {
  return {
    timeZone: 'America/New_York',
    upcomingAppointments: [],
    followUpDays: [],
    recentBookings: [],
    recentMessages: [],
    ...overrides,
  };
}
