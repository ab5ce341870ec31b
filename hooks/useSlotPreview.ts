import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkspace } from '@/context/WorkspaceContext';
import { previewSlots, type Slot, type SlotPreviewRequest } from '@/services/api/generated';
import { getLocalDay } from '@/utils/dates';

export type BookingSchedule = Omit<SlotPreviewRequest, 'bookingTypeId'>;

export interface PreviewDay {
  day: string;
  startTimes: string[];
}

/** Returns the first two weeks of slots for a schedule that need not be saved. */
export function useSlotPreview(
  schedule: BookingSchedule,
  bookingTypeId?: string,
): UseQueryResult<PreviewDay[]> {
  const { timeZone } = useWorkspace();
  // The fields are listed so that typing in any other field of a form causes no request.
  const body: SlotPreviewRequest = {
    bookingTypeId,
    durationMin: schedule.durationMin,
    bufferMin: schedule.bufferMin,
    startIntervalMin: schedule.startIntervalMin,
    weeklyHours: schedule.weeklyHours,
    minNoticeMin: schedule.minNoticeMin,
    horizonDays: schedule.horizonDays,
    dailyLimit: schedule.dailyLimit,
  };
  return useQuery({
    queryKey: [{ _id: 'previewSlots', tags: ['bookings'], body, timeZone }],
    queryFn: async ({ signal }) =>
      groupSlotsByDay((await previewSlots({ body, signal })).data.items, timeZone),
    placeholderData: keepPreviousData,
  });
}

function groupSlotsByDay(slots: Slot[], timeZone: string): PreviewDay[] {
  const days: PreviewDay[] = [];
  for (const { startAt } of slots) {
    const day = getLocalDay(startAt, timeZone);
    const previous = days.at(-1);
    if (previous?.day === day) previous.startTimes.push(startAt);
    else days.push({ day, startTimes: [startAt] });
  }
  return days;
}
