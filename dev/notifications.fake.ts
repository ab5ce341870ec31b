import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/services/device/notifications';
import type { RoutePath } from '@/services/navigation';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  scheduled: ScheduledNotification[] = [];
  shown: LocalNotification[] = [];
  /** The route of the notification whose tap launched the app. */
  launchHref: RoutePath | null = null;
  private readonly tapListeners = new Set<(href: RoutePath) => void>();

  constructor(private readonly promptResult: NotificationPermission = 'granted') {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permission = this.promptResult;
    return this.permission;
  }

  async replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shown.push(notification);
  }

  async dismissAll(): Promise<void> {
    this.shown = [];
  }

  addTapListener(listener: (href: RoutePath) => void): () => void {
    if (this.launchHref) listener(this.launchHref);
    this.launchHref = null;
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  simulateTap(href: RoutePath): void {
    this.tapListeners.forEach((listener) => listener(href));
  }
}
