import { getFixedT } from 'i18next';

import {
  formatHoldRemainder,
  formatTimeRange,
  getClientName,
} from '@/components/appointments/appointmentLabels';
import { buildTimeOffValues, formatTimeOffRange } from '@/components/availability/timeOffValues';
import type { IconName } from '@/components/common/Icon';
import type { AppointmentSummary, BusyTime } from '@/services/api/generated';
import type { RoutePath } from '@/services/navigation';
import type { Tone } from '@/utils/theme';

import { type AgendaEntry, isAppointment } from './agendaEntries';

const t = getFixedT(null, 'appointments');

interface EntryAppearance {
  tone: Tone;
  title: string;
  /** For the narrow columns of the week view. */
  shortTitle: string;
  /** The second line, where the block is tall enough. */
  subtitle: string;
  /** Replaces `subtitle` where the entry's position does not show its time. */
  schedule: string;
  tag?: { label: string; shortLabel?: string; icon?: IconName };
  /** Replaces a missing tag where there is no second line. */
  category?: string;
  href: RoutePath;
}

export function getEntryAppearance(
  entry: AgendaEntry,
  now: Date,
  timeZone: string,
): EntryAppearance {
  return isAppointment(entry)
    ? getAppointmentAppearance(entry, formatTimeRange(entry, timeZone), now)
    : getBusyAppearance(entry, timeZone);
}

/** Returns the accessible name of an entry. */
export function describeEntry({ title, subtitle, tag }: EntryAppearance): string {
  return [title, subtitle, tag?.label].filter(Boolean).join(', ');
}

function getAppointmentAppearance(
  appointment: AppointmentSummary,
  timeRange: string,
  now: Date,
): EntryAppearance {
  const { id, name, contact, color, status, holdExpiresAt, paymentState } = appointment;
  const appearance: EntryAppearance = {
    tone: color,
    title: contact.displayName,
    shortTitle: getClientName(appointment),
    subtitle: `${name} · ${timeRange}`,
    schedule: `${timeRange} · ${name}`,
    category: name,
    href: `/appointment/${id}`,
  };
  if (holdExpiresAt)
    return {
      ...appearance,
      tone: 'amber',
      subtitle: formatHoldRemainder(holdExpiresAt, now),
      tag: {
        label: t('status.pending_payment'),
        shortLabel: t('paymentState.unpaid'),
        icon: 'hourglass-outline',
      },
    };
  if (status === 'no_show')
    return {
      ...appearance,
      tone: 'red',
      tag: { label: t('status.no_show'), icon: 'close-circle' },
    };
  if (paymentState === 'paid' || paymentState === 'package')
    return {
      ...appearance,
      tag: { label: t(`paymentState.${paymentState}`), icon: 'checkmark-circle' },
    };
  return appearance;
}

function getBusyAppearance(busyTime: BusyTime, timeZone: string): EntryAppearance {
  const { id, source, label } = busyTime;
  const schedule = formatBusySchedule(busyTime, timeZone);
  const isTimeOff = source === 'time_off';
  const title = t(isTimeOff ? 'calendar.timeOff' : 'calendar.busy');
  return {
    tone: 'slate',
    title,
    shortTitle: isTimeOff ? t('calendar.timeOffShort') : title,
    subtitle: schedule,
    schedule,
    tag: label ? { label } : undefined,
    href: isTimeOff ? `/time-off/${id}` : '/settings/calendars',
  };
}

function formatBusySchedule(busyTime: BusyTime, timeZone: string): string {
  const { isAllDay, startDay, endDay } = buildTimeOffValues(busyTime, timeZone);
  if (isAllDay) return t('calendar.allDay');
  return startDay === endDay
    ? formatTimeRange(busyTime, timeZone)
    : formatTimeOffRange(busyTime, timeZone);
}
