import { formatDay, formatWallTime, MINUTES_PER_DAY, MINUTES_PER_HOUR, shiftDay } from './dates';
import { formatMinuteOfDay } from './timeGrid';

/** `day` is an ISO weekday. `start` and `end` are "HH:mm", and `end` can be END_OF_DAY. */
export interface HoursRange {
  day: number;
  start: string;
  end: string;
}

interface DayGroup {
  firstDay: number;
  lastDay: number;
  rangeLabels: string[];
}

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';
const REFERENCE_MONDAY = '2024-01-01';

export function createDefaultRange(day: number): HoursRange {
  return { day, start: '09:00', end: '17:00' };
}

export function listDayRanges(hours: HoursRange[], day: number): HoursRange[] {
  return hours.filter((range) => range.day === day);
}

/** Returns `hours` with the times of `ranges` on each of `days`. */
export function setDayRanges(
  hours: HoursRange[],
  days: number[],
  ranges: HoursRange[],
): HoursRange[] {
  return [
    ...hours.filter((range) => !days.includes(range.day)),
    ...days.flatMap((day) => ranges.map((range) => ({ ...range, day }))),
  ];
}

/** Returns an hour that starts an hour after `previous`, or null if the day ends before that. */
export function proposeNextRange(previous: HoursRange): HoursRange | null {
  const startMin = parseMinutes(previous.end) + MINUTES_PER_HOUR;
  if (startMin >= MINUTES_PER_DAY) return null;
  const endMin = Math.min(startMin + MINUTES_PER_HOUR, MINUTES_PER_DAY);
  return { day: previous.day, start: formatMinuteOfDay(startMin), end: formatMinuteOfDay(endMin) };
}

/** Returns the error code that the server would give for the ranges of one day. */
export function findRangeError(
  ranges: HoursRange[],
): 'end_not_after_start' | 'hours_overlap' | null {
  if (ranges.some((range) => range.end <= range.start)) return 'end_not_after_start';
  const hasOverlap = ranges.some((range, index) =>
    ranges.slice(index + 1).some((other) => range.start < other.end && other.start < range.end),
  );
  return hasOverlap ? 'hours_overlap' : null;
}

export function areHoursValid(hours: HoursRange[]): boolean {
  return ISO_WEEKDAYS.every((day) => findRangeError(listDayRanges(hours, day)) === null);
}

/** Groups consecutive open days that have the same hours. */
export function groupOpenDays(hours: HoursRange[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const day of ISO_WEEKDAYS) {
    const rangeLabels = listDayRanges(hours, day).map(
      ({ start, end }) => `${formatWallTime(start)} – ${formatWallTime(end)}`,
    );
    const previous = groups.at(-1);
    if (previous?.rangeLabels.join() === rangeLabels.join()) previous.lastDay = day;
    else groups.push({ firstDay: day, lastDay: day, rangeLabels });
  }
  return groups.filter((group) => group.rangeLabels.length > 0);
}

export function formatWeekday(day: number, pattern = 'EEEE'): string {
  return formatDay(shiftDay(REFERENCE_MONDAY, day - 1), pattern);
}

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}
