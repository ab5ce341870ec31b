import { getLocalDay, shiftDay } from './dates';
import { DAYS_PER_WEEK, getWeekRange } from './weeks';

export interface OpenDay {
  day: string;
  startTimes: string[];
}

/** Returns the week of `day` and the next one, in which a picker looks for the next open day. */
export function getSlotRange(day: string, timeZone: string): { from: string; to: string } {
  return {
    from: getWeekRange(day, timeZone).from,
    to: getWeekRange(shiftDay(day, DAYS_PER_WEEK), timeZone).to,
  };
}

/** `slots` must be in ascending order. */
export function groupSlotsByDay(slots: { startAt: string }[], timeZone: string): OpenDay[] {
  const days: OpenDay[] = [];
  for (const { startAt } of slots) {
    const day = getLocalDay(startAt, timeZone);
    const previous = days.at(-1);
    if (previous?.day === day) previous.startTimes.push(startAt);
    else days.push({ day, startTimes: [startAt] });
  }
  return days;
}
