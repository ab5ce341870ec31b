import type { RoutePath } from '@/services/navigation';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: RoutePath;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Date;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels every scheduled notification and schedules `notifications`. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Shows `notification` now, in place of one with the same id. */
  showNotification(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  addTapListener(listener: (href: RoutePath) => void): () => void;
}
