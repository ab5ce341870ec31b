import type { AgendaResponse, AppointmentSummary, BusyTime, Slot } from '@/services/api/generated';
import { getLocalDay, type Instant, MINUTES_PER_HOUR } from '@/utils/dates';
import { getMinuteOfDay } from '@/utils/timeGrid';

export type AgendaEntry = AppointmentSummary | BusyTime;

const DEFAULT_FOCUS_MINUTE = 9 * MINUTES_PER_HOUR;
const MAX_MINUTES_BEFORE_NEXT_SESSION = 3 * MINUTES_PER_HOUR;

export function isAppointment(entry: AgendaEntry): entry is AppointmentSummary {
  return 'contact' in entry;
}

/** Returns everything that occupies time. */
export function listEntries({ appointments, busyTimes }: AgendaResponse): AgendaEntry[] {
  return [...appointments.filter(({ status }) => status !== 'cancelled'), ...busyTimes];
}

/** Returns the appointments that start on one of `days` and are not cancelled. */
export function listSessions(
  appointments: AppointmentSummary[],
  days: string[],
  timeZone: string,
): AppointmentSummary[] {
  return appointments.filter(
    ({ status, startAt }) =>
      status !== 'cancelled' && days.includes(getLocalDay(startAt, timeZone)),
  );
}

/** Returns the minute at which the grid opens: near the next session today, or the earliest one. */
export function getFocusMinute(
  sessions: Slot[],
  days: string[],
  now: Date,
  timeZone: string,
): number {
  const getMinute = (instant: Instant): number =>
    getMinuteOfDay(instant, getLocalDay(instant, timeZone), timeZone);
  const isToday = days.length === 1 && days[0] === getLocalDay(now, timeZone);
  const nextSession = sessions.find(({ endAt }) => new Date(endAt) > now);
  if (isToday && nextSession) {
    const startMinute = getMinute(nextSession.startAt);
    return Math.min(
      Math.max(getMinute(now), startMinute - MAX_MINUTES_BEFORE_NEXT_SESSION),
      startMinute,
    );
  }
  if (sessions.length > 0) return Math.min(...sessions.map(({ startAt }) => getMinute(startAt)));
  return isToday ? getMinute(now) : DEFAULT_FOCUS_MINUTE;
}
