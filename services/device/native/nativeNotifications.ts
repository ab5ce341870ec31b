import * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '@/services/device/notifications';
import type { RoutePath } from '@/services/navigation';

const CHANNEL_ID = 'default';
// iOS keeps only the 64 soonest scheduled notifications.
const MAX_SCHEDULED_COUNT = 64;

ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('appName'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  { id, title, body, href }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { href }, sound: true },
    trigger,
  });
}

export const nativeNotifications: Notifications = {
  async getPermission() {
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    // Android 13 shows the prompt only after a channel exists.
    await createAndroidChannel();
    return (await ExpoNotifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async replaceSchedule(notifications) {
    await createAndroidChannel();
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    const soonestFirst = [...notifications].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
    for (const notification of soonestFirst.slice(0, MAX_SCHEDULED_COUNT)) {
      await scheduleNotification(notification, {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: notification.fireAt,
        channelId: CHANNEL_ID,
      });
    }
  },

  async showNotification(notification) {
    await createAndroidChannel();
    await scheduleNotification(
      notification,
      Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    );
  },

  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),

  addTapListener(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== 'string') return;
      ExpoNotifications.clearLastNotificationResponse();
      listener(href as RoutePath);
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
