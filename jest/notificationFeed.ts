import type { NotificationFeed } from '@/services/api/generated';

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
