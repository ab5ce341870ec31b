import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { enUS } from 'date-fns/locale/en-US';
import { getFixedT } from 'i18next';

import type { AppointmentDetail, AppointmentSummary, Slot } from '@/services/api/generated';
import {
  formatDateTime,
  formatDay,
  formatTime,
  getLocalDay,
  getTimeZoneCity,
  MINUTES_PER_HOUR,
} from '@/utils/dates';

const t = getFixedT(null, 'appointments');

export function getClientName({ contact }: Pick<AppointmentSummary, 'contact'>): string {
  return contact.firstName || contact.displayName;
}

/** Returns "First session", then "2nd session" and so on. */
export function formatSessionNumber(count: number): string {
  return t('detail.sessionNumber', { count, position: enUS.localize.ordinalNumber(count) });
}

/** Returns the year of `startAt`, or null if it is the year of `now`. */
export function formatOtherYear(
  startAt: string,
  timeZone: string,
  now = new Date(),
): string | null {
  const year = formatDay(getLocalDay(startAt, timeZone), 'yyyy');
  return getLocalDay(now, timeZone).startsWith(year) ? null : year;
}

/** Returns "10–11 AM", or "11:30 AM–12 PM" across noon. */
export function formatTimeRange({ startAt, endAt }: Slot, timeZone: string): string {
  const start = formatTime(startAt, timeZone).replace(':00', '');
  const end = formatTime(endAt, timeZone).replace(':00', '');
  const endPeriod = end.slice(end.indexOf(' '));
  return `${start.replace(endPeriod, '')}–${end}`;
}

export function formatHoldRemainder(expiresAt: string, now: Date): string {
  const minutes = differenceInMinutes(expiresAt, now, { roundingMethod: 'ceil' });
  if (minutes <= 0) return t('hold.ended');
  if (minutes < MINUTES_PER_HOUR) return t('hold.minutes', { count: minutes });
  return t('hold.hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
}

/** Returns "3:00 PM for Amara in London", or null if the client's clock shows the same time. */
export function formatClientTime(
  appointment: Pick<AppointmentDetail, 'startAt' | 'clientTimeZone' | 'contact'>,
  timeZone: string,
): string | null {
  const { startAt, clientTimeZone } = appointment;
  if (formatDateTime(startAt, clientTimeZone) === formatDateTime(startAt, timeZone)) return null;
  const clientDay = getLocalDay(startAt, clientTimeZone);
  const weekday = clientDay === getLocalDay(startAt, timeZone) ? '' : formatDay(clientDay, 'EEE ');
  return t('detail.clientTime', {
    time: weekday + formatTime(startAt, clientTimeZone),
    name: getClientName(appointment),
    city: getTimeZoneCity(clientTimeZone),
  });
}
