import { addHours } from 'date-fns/addHours';

import type { TimeOffFields } from '@/services/api/generated';
import {
  formatDate,
  formatTime,
  getLocalDay,
  getWallTime,
  getZonedInstant,
  shiftDay,
} from '@/utils/dates';
import { START_OF_DAY } from '@/utils/weeklyHours';

export type TimeOffRange = Pick<TimeOffFields, 'startAt' | 'endAt'>;

/** A range as the form shows it, in the workspace zone. With `isAllDay`, `endDay` is inclusive. */
export interface TimeOffValues {
  isAllDay: boolean;
  startDay: string;
  startTime: string;
  endDay: string;
  endTime: string;
}

export function createAllDayValues(startDay: string, endDay = startDay): TimeOffValues {
  return { isAllDay: true, startDay, startTime: '12:00', endDay, endTime: '13:00' };
}

export function createOneHourValues(day: string, time: string, timeZone: string): TimeOffValues {
  const start = getZonedInstant(day, time, timeZone);
  return buildTimeOffValues(
    { startAt: start.toISOString(), endAt: addHours(start, 1).toISOString() },
    timeZone,
  );
}

export function buildTimeOffValues(
  { startAt, endAt }: TimeOffRange,
  timeZone: string,
): TimeOffValues {
  const startDay = getLocalDay(startAt, timeZone);
  const endDay = getLocalDay(endAt, timeZone);
  const startTime = getWallTime(startAt, timeZone);
  const endTime = getWallTime(endAt, timeZone);
  if (startTime === START_OF_DAY && endTime === START_OF_DAY)
    return createAllDayValues(startDay, shiftDay(endDay, -1));
  return { isAllDay: false, startDay, startTime, endDay, endTime };
}

export function buildTimeOffRange(values: TimeOffValues, timeZone: string): TimeOffRange {
  const { isAllDay, startDay, startTime, endDay, endTime } = values;
  const start = getZonedInstant(startDay, isAllDay ? START_OF_DAY : startTime, timeZone);
  const end = isAllDay
    ? getZonedInstant(shiftDay(endDay, 1), START_OF_DAY, timeZone)
    : getZonedInstant(endDay, endTime, timeZone);
  return { startAt: start.toISOString(), endAt: end.toISOString() };
}

/** Returns "Jan 26", "Jan 26 – Jan 28" or "Jan 26, 1:00 PM – 2:00 PM". */
export function formatTimeOffRange(
  range: TimeOffRange,
  timeZone: string,
  now = new Date(),
): string {
  const { isAllDay, startDay, endDay, endTime } = buildTimeOffValues(range, timeZone);
  const firstDate = formatDate(range.startAt, timeZone, now);
  const lastDate = formatDate(getZonedInstant(endDay, endTime, timeZone), timeZone, now);
  if (isAllDay) return startDay === endDay ? firstDate : `${firstDate} – ${lastDate}`;
  const start = `${firstDate}, ${formatTime(range.startAt, timeZone)}`;
  const end = formatTime(range.endAt, timeZone);
  return startDay === endDay ? `${start} – ${end}` : `${start} – ${lastDate}, ${end}`;
}
