import { subMinutes } from 'date-fns/subMinutes';
import { t } from 'i18next';

import type { FeedAppointment, FeedFollowUpDay, FeedMessage } from '@/services/api/generated';
import type { LocalNotification, ScheduledNotification } from '@/services/device/notifications';
import { formatDateTime, formatTime, getZonedInstant } from '@/utils/dates';

export const NOTIFICATION_OFFSET_MINUTES = 10;
export const FOLLOW_UP_TIME = '09:00';
export const DUE_FOLLOW_UPS_HREF = '/contacts?view=all&followUpDue=true';

export function buildAppointmentNotification(
  { id, name, contactName, startAt }: FeedAppointment,
  timeZone: string,
): ScheduledNotification {
  return {
    id: `appointment-${id}`,
    title: t('device:alerts.appointmentTitle', {
      name: contactName,
      count: NOTIFICATION_OFFSET_MINUTES,
    }),
    body: t('device:alerts.sessionTime', { session: name, time: formatTime(startAt, timeZone) }),
    href: `/appointment/${id}`,
    fireAt: subMinutes(startAt, NOTIFICATION_OFFSET_MINUTES),
  };
}

export function buildFollowUpNotification(
  { day, contactCount, contactId, contactName }: FeedFollowUpDay,
  timeZone: string,
): ScheduledNotification {
  return {
    id: `follow-up-${day}`,
    title: t('device:alerts.followUpTitle', { count: contactCount }),
    body: t('device:alerts.followUpBody', { name: contactName, count: contactCount - 1 }),
    href: contactCount === 1 ? `/contact/${contactId}` : DUE_FOLLOW_UPS_HREF,
    fireAt: getZonedInstant(day, FOLLOW_UP_TIME, timeZone),
  };
}

export function buildBookingNotification(
  { id, name, contactName, startAt }: FeedAppointment,
  timeZone: string,
): LocalNotification {
  return {
    id: `booking-${id}`,
    title: t('device:alerts.bookingTitle', { name: contactName }),
    body: t('device:alerts.sessionTime', {
      session: name,
      time: formatDateTime(startAt, timeZone),
    }),
    href: `/appointment/${id}`,
  };
}

export function buildMessageNotification(message: FeedMessage): LocalNotification {
  return {
    id: `conversation-${message.conversationId}`,
    title: message.contactName,
    body: describeMessage(message),
    href: `/conversation/${message.conversationId}`,
  };
}

function describeMessage({ channel, preview, hasAttachment }: FeedMessage): string {
  if (channel === 'call') return t(hasAttachment ? 'inbox:call.voicemail' : 'inbox:call.missed');
  return preview || t('inbox:preview.attachment');
}
