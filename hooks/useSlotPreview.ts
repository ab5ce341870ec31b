import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkspace } from '@/context/WorkspaceContext';
import { previewSlots, type SlotPreviewRequest } from '@/services/api/generated';
import { groupSlotsByDay, type OpenDay } from '@/utils/slots';

export type BookingSchedule = Omit<SlotPreviewRequest, 'bookingTypeId'>;

/** Returns the first two weeks of slots for a schedule that need not be saved. */
export function useSlotPreview(
  schedule: BookingSchedule,
  bookingTypeId?: string,
): UseQueryResult<OpenDay[]> {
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
