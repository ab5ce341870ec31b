import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from '../nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);

it('schedules only the 64 soonest notifications', async () => {
  const soonestFirst = Array.from({ length: 70 }, (_, index) => ({
    id: String(index),
    title: '',
    body: '',
    href: '/',
    fireAt: new Date(index),
  }));

  await nativeNotifications.replaceSchedule([...soonestFirst].reverse());

  const scheduledIds = expoNotifications.scheduleNotificationAsync.mock.calls.map(
    ([request]) => request.identifier,
  );
  expect(scheduledIds).toEqual(soonestFirst.slice(0, 64).map(({ id }) => id));
});

it('reports a permission that cannot be requested again as denied', async () => {
  expoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await nativeNotifications.getPermission()).toBe('denied');
});

it('reports the tap that launched the app', () => {
  const listener = jest.fn();
  expoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { href: '/appointment/1' } } } },
  });

  nativeNotifications.addTapListener(listener);

  expect(listener).toHaveBeenCalledWith('/appointment/1');
});

it('shows a notification at once, with its route', async () => {
  await nativeNotifications.showNotification({ id: '1', title: 'Ann', body: 'Hi', href: '/inbox' });

  expect(expoNotifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      content: { data: { href: '/inbox' } },
      trigger: Platform.OS === 'android' ? { channelId: 'default' } : null,
    },
  ]);
});
