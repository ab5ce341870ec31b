import MockAdapter from 'axios-mock-adapter';

import { browserAdapters } from '@/dev/browser';
import { FakeNotifications } from '@/dev/notifications.fake';
import { buildNotificationFeed, FEED_APPOINTMENT } from '@/jest/notificationFeed';
import { createTestSession, InMemoryTokenStore } from '@/jest/testSession';
import { client } from '@/services/api/generated/client.gen';

import { startAppRuntime } from '../appRuntime';

/** Starts the runtime on a device that has a stored session and the notification permission. */
async function startRuntime() {
  await createTestSession();
  const notifications = new FakeNotifications();
  await notifications.requestPermission();
  const crashReporter = { setUserId: jest.fn(), recordError: jest.fn() };
  const runtime = startAppRuntime({
    ...browserAdapters,
    apiUrl: '',
    crashReporter,
    notifications,
    tokenStore: new InMemoryTokenStore(),
  });
  const server = new MockAdapter(client.getConfig().axios!);
  server
    .onGet('/notification-feed')
    .reply(200, buildNotificationFeed({ upcomingAppointments: [FEED_APPOINTMENT] }));
  return { ...runtime, crashReporter, notifications };
}

it('schedules reminders without a mounted app', async () => {
  const { syncNotifications, notifications } = await startRuntime();

  await syncNotifications();

  expect(notifications.scheduled).toHaveLength(1);
});

it('cancels reminders at sign-out', async () => {
  const { syncNotifications, notifications, sessionStore } = await startRuntime();
  await syncNotifications();

  await sessionStore.signOut();

  expect(notifications.scheduled).toEqual([]);
});

it('gives the crash reporter the user id until sign-out', async () => {
  const { syncNotifications, crashReporter, sessionStore } = await startRuntime();
  await syncNotifications();

  await sessionStore.signOut();

  expect(crashReporter.setUserId.mock.calls).toEqual([['user-1'], [null]]);
});
