import { useQuery } from '@tanstack/react-query';
import { isFuture } from 'date-fns/isFuture';
import { subMinutes } from 'date-fns/subMinutes';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { AppointmentSummary } from '@/services/api/generated';
import { listAppointmentsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ScheduledNotification } from '@/services/device/notifications';
import { formatTime } from '@/utils/dates';

import { useNotificationPermission } from './useNotificationPermission';

export const NOTIFICATION_OFFSET_MINUTES = 10;

/** Keeps a local notification scheduled before each upcoming appointment, and opens a tapped one. */
export function useAppointmentNotifications(): void {
  const { notifications } = useAdapters();
  const { timeZone } = useWorkspace();
  const isGranted = useNotificationPermission().permission === 'granted';
  const { data: upcoming } = useQuery({
    ...listAppointmentsOptions({ query: { period: 'upcoming' } }),
    enabled: isGranted,
  });

  useEffect(() => notifications.addTapListener((href) => router.push(href)), [notifications]);

  useEffect(() => {
    if (!isGranted || !upcoming) return;
    void notifications.replaceSchedule(
      upcoming.items
        .filter((appointment) => appointment.status === 'booked')
        .map((appointment) => buildNotification(appointment, timeZone))
        .filter((notification) => isFuture(notification.fireAt)),
    );
  }, [isGranted, notifications, timeZone, upcoming]);

  // Clients' names must not appear on this device after sign-out or a change of workspace.
  useEffect(() => () => void notifications.replaceSchedule([]), [notifications]);
}

function buildNotification(
  { id, name, startAt, contact }: AppointmentSummary,
  timeZone: string,
): ScheduledNotification {
  return {
    id,
    title: t('appointments:alerts.notificationTitle', {
      name: contact.displayName,
      count: NOTIFICATION_OFFSET_MINUTES,
    }),
    body: t('appointments:alerts.notificationBody', {
      session: name,
      time: formatTime(startAt, timeZone),
    }),
    href: `/appointment/${id}`,
    fireAt: subMinutes(startAt, NOTIFICATION_OFFSET_MINUTES),
  };
}
