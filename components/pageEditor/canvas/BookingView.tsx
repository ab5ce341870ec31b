import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '@/context/WorkspaceContext';
import { useAllPages } from '@/hooks/useAllPages';
import { useNow } from '@/hooks/useNow';
import type { BookingPropsOutput } from '@/services/api/generated';
import { listBookingTypesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDay, getLocalDay, shiftDay } from '@/utils/dates';
import { formatMinorAmount } from '@/utils/money';

import { useBlockAppearance } from './canvasContexts';
import { CanvasButton, CanvasMarker, CanvasPrompt, useCardStyle } from './CanvasShapes';
import { CanvasNote, CanvasText, DetailText } from './CanvasText';

const CALENDAR_DAY_COUNT = 21;

export function BookingView({
  bookingTypeId,
  buttonLabel,
  note,
  layout,
}: BookingPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const workspace = useWorkspace();
  const cardStyle = useCardStyle();
  const bookingType = useAllPages(listBookingTypesOptions()).data?.find(
    ({ id }) => id === bookingTypeId,
  );
  if (!bookingType) return <CanvasPrompt icon="calendar-outline" text={t('prompts.booking')} />;
  const price = bookingType.priceMinor
    ? formatMinorAmount(bookingType.priceMinor, workspace)
    : t('canvas.free');
  return (
    <>
      <View className="w-full gap-[18px]" style={cardStyle}>
        <View className="flex-row items-center gap-3">
          <CanvasMarker size={44} icon="calendar-clear-outline" />
          <View className="flex-1">
            <CanvasText font="strong" align="left">
              {bookingType.name}
            </CanvasText>
            <DetailText
              text={t('canvas.bookingDetails', { minutes: bookingType.durationMin, price })}
            />
          </View>
        </View>
        {layout === 'calendar' && (
          <DayGrid openWeekdays={bookingType.weeklyHours.map(({ day }) => day)} />
        )}
        <CanvasButton label={buttonLabel} />
      </View>
      <CanvasNote text={note} />
    </>
  );
}

/** Marks the days that have hours. The published page marks those that have a free slot. */
function DayGrid({ openWeekdays }: { openWeekdays: number[] }): ReactNode {
  const { colors, cardRadius } = useBlockAppearance();
  const today = getLocalDay(useNow(), useWorkspace().timeZone);
  const days = Array.from({ length: CALENDAR_DAY_COUNT }, (_, offset) => shiftDay(today, offset));
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {days.map((day, index) => {
        const isOpen = openWeekdays.includes(Number(formatDay(day, 'i')));
        return (
          <View key={day} className="w-[14.28%] gap-1.5 p-[3px]">
            {index < 7 && (
              <CanvasText size={12} color="muted" align="center">
                {formatDay(day, 'EEE')}
              </CanvasText>
            )}
            <View
              className="aspect-square justify-center"
              style={isOpen && { borderRadius: cardRadius * 3, backgroundColor: colors.soft }}
            >
              <CanvasText
                font={isOpen ? 'strong' : 'body'}
                size={14}
                color={isOpen ? 'text' : 'muted'}
                align="center"
              >
                {formatDay(day, 'd')}
              </CanvasText>
            </View>
          </View>
        );
      })}
    </View>
  );
}
