import AsyncStorage from '@react-native-async-storage/async-storage';

import { getNotificationFeed, type NotificationFeed } from '@/services/api/generated';
import type { Notifications } from '@/services/device/notifications';

import {
  buildAppointmentNotification,
  buildBookingNotification,
  buildFollowUpNotification,
  buildMessageNotification,
} from './content';
import { type NotificationKind, readDisabledKinds } from './preferences';

const KNOWN_IDS_STORAGE_NAME = 'knownNotificationIds';
// Several times the size of a feed, so that an older copy of one repeats nothing.
const MAX_KNOWN_ID_COUNT = 500;

export interface FeedUpdate {
  feed: NotificationFeed;
  storagePrefix: string;
  disabledKinds: NotificationKind[];
  /** The threads on screen, which need no notification. */
  visibleConversationIds?: string[];
  now: Date;
}

// The open app and the background task share this queue, so neither repeats the other's work.
let lastOperation: Promise<void> = Promise.resolve();

function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

/** Shows the feed's new bookings and messages, and schedules its appointments and follow-ups. */
export function applyFeed(notifications: Notifications, update: FeedUpdate): Promise<void> {
  return enqueueOperation(async () => {
    await showNewItems(notifications, update);
    await scheduleReminders(notifications, update);
  });
}

/** Does the same without a mounted app. */
export async function fetchAndApplyFeed(
  notifications: Notifications,
  storagePrefix: string,
): Promise<void> {
  if ((await notifications.getPermission()) !== 'granted') return;
  const { data: feed } = await getNotificationFeed();
  const disabledKinds = await readDisabledKinds(storagePrefix);
  await applyFeed(notifications, { feed, storagePrefix, disabledKinds, now: new Date() });
}

export function clearNotifications(notifications: Notifications): Promise<void> {
  return enqueueOperation(async () => {
    await notifications.replaceSchedule([]);
    await notifications.dismissAll();
  });
}

async function showNewItems(
  notifications: Notifications,
  { feed, storagePrefix, disabledKinds, visibleConversationIds = [] }: FeedUpdate,
): Promise<void> {
  const itemIds = [...feed.recentBookings, ...feed.recentMessages].map(({ id }) => id);
  const newIds = await recordKnownIds(storagePrefix, itemIds);
  const bookings = disabledKinds.includes('bookings') ? [] : feed.recentBookings;
  const messages = disabledKinds.includes('messages') ? [] : feed.recentMessages;
  const newestFirst = [
    ...bookings
      .filter(({ id }) => newIds.includes(id))
      .map((booking) => buildBookingNotification(booking, feed.timeZone)),
    ...messages
      .filter(({ id, needsAttention }) => needsAttention && newIds.includes(id))
      .filter(({ conversationId }) => !visibleConversationIds.includes(conversationId))
      .map(buildMessageNotification),
  ];
  for (const notification of newestFirst.reverse()) {
    await notifications.showNotification(notification);
  }
}

/** Stores `ids` and returns the new ones. The first call returns none, so a backlog is not shown. */
async function recordKnownIds(storagePrefix: string, ids: string[]): Promise<string[]> {
  const key = storagePrefix + KNOWN_IDS_STORAGE_NAME;
  const json = await AsyncStorage.getItem(key);
  const knownIds = json ? (JSON.parse(json) as string[]) : ids;
  const retainedIds = [...new Set([...ids, ...knownIds])].slice(0, MAX_KNOWN_ID_COUNT);
  await AsyncStorage.setItem(key, JSON.stringify(retainedIds));
  return ids.filter((id) => !knownIds.includes(id));
}

function scheduleReminders(
  notifications: Notifications,
  { feed, disabledKinds, now }: FeedUpdate,
): Promise<void> {
  const appointments = disabledKinds.includes('appointments') ? [] : feed.upcomingAppointments;
  const followUpDays = disabledKinds.includes('followUps') ? [] : feed.followUpDays;
  const reminders = [
    ...appointments.map((appointment) => buildAppointmentNotification(appointment, feed.timeZone)),
    ...followUpDays.map((day) => buildFollowUpNotification(day, feed.timeZone)),
  ];
  return notifications.replaceSchedule(reminders.filter(({ fireAt }) => fireAt > now));
}
