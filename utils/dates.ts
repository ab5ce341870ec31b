// date-fns-tz needs only Intl.DateTimeFormat#formatToParts, which Hermes implements.
// @date-fns/tz would need the FormatJS polyfills and their time zone data.
import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { t } from 'i18next';

/** A Date or an ISO timestamp. A "day" in this module is a calendar date as "yyyy-MM-dd". */
export type Instant = Date | string;

export const DAY_PATTERN = 'yyyy-MM-dd';
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

// The function of this name in date-fns-tz adds all of date-fns to the bundle.
function formatInTimeZone(instant: Instant, timeZone: string, pattern: string): string {
  return format(toZonedTime(instant, timeZone), pattern);
}

export function getLocalDay(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, DAY_PATTERN);
}

/** Returns the time ("HH:mm") that clocks in `timeZone` show at `instant`. */
export function getWallTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}

/** Returns the instant at which clocks in `timeZone` show `time` ("HH:mm") on `day`. */
export function getZonedInstant(day: string, time: string, timeZone: string): Date {
  return fromZonedTime(`${day}T${time}:00`, timeZone);
}

export function shiftDay(day: string, dayCount: number): string {
  return format(addDays(parseISO(day), dayCount), DAY_PATTERN);
}

export function formatDay(day: string, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(day), pattern);
}

/** Returns "2:30 PM" for "14:30". */
export function formatWallTime(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm a');
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'h:mm a');
}

/** Returns "Jan 12", with the year if it is not the year of `now`. */
export function formatDate(instant: Instant, timeZone: string, now: Instant = new Date()): string {
  const isSameYear =
    formatInTimeZone(instant, timeZone, 'yyyy') === formatInTimeZone(now, timeZone, 'yyyy');
  return formatInTimeZone(instant, timeZone, isSameYear ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "Tue, Jan 12 · 10:00 AM". */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'EEE, MMM d · h:mm a');
}

/** Returns "4 min", "2 h" or "3 d", and the date after a week. */
export function formatAge(instant: Instant, timeZone: string, now: Instant): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return t('age.now');
  if (minutes < MINUTES_PER_HOUR) return t('age.minutes', { count: minutes });
  if (minutes < MINUTES_PER_DAY)
    return t('age.hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
  if (minutes < 7 * MINUTES_PER_DAY)
    return t('age.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
  return formatDate(instant, timeZone, now);
}

/** Returns `minutes` in the largest unit that divides it: "1 day", "2 hours", "90 minutes". */
export function formatDuration(minutes: number): string {
  if (minutes > 0 && minutes % MINUTES_PER_DAY === 0)
    return t('duration.days', { count: minutes / MINUTES_PER_DAY });
  if (minutes > 0 && minutes % MINUTES_PER_HOUR === 0)
    return t('duration.hours', { count: minutes / MINUTES_PER_HOUR });
  return t('duration.minutes', { count: minutes });
}

/** Returns "New York" for America/New_York. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function formatTimeZone(timeZone: string): string {
  return t('timeZone', { city: getTimeZoneCity(timeZone) });
}
