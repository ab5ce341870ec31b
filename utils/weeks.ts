import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { formatDay, getZonedInstant, shiftDay } from './dates';

export const DAYS_PER_WEEK = 7;

export function getMonday(day: string): string {
  return shiftDay(day, 1 - getISODay(parseISO(day)));
}

export function listWeekDays(day: string): string[] {
  const monday = getMonday(day);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDay(monday, index));
}

/** Returns the instants at which the week of `day` begins and ends in `timeZone`. */
export function getWeekRange(day: string, timeZone: string): { from: string; to: string } {
  const monday = getMonday(day);
  return {
    from: getZonedInstant(monday, '00:00', timeZone).toISOString(),
    to: getZonedInstant(shiftDay(monday, DAYS_PER_WEEK), '00:00', timeZone).toISOString(),
  };
}

/** Returns "Jan 11 – 17", or "Mar 29 – Apr 4" across two months. */
export function formatWeek(day: string): string {
  const monday = getMonday(day);
  const sunday = shiftDay(monday, DAYS_PER_WEEK - 1);
  const isOneMonth = formatDay(monday, 'M') === formatDay(sunday, 'M');
  return `${formatDay(monday, 'MMM d')} – ${formatDay(sunday, isOneMonth ? 'd' : 'MMM d')}`;
}
