import { type ReactNode, useMemo, useRef } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { useContentBottomPadding } from '@/components/common/tabBarLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { AgendaResponse } from '@/services/api/generated';
import { formatWallTime, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/utils/dates';
import { formatMinuteOfDay } from '@/utils/timeGrid';

import { listEntries } from './agendaEntries';
import { DayColumn } from './DayColumn';
import { getGridOffset, type GridScale } from './gridScale';

const TOP_PADDING = 20;
const HOURS = Array.from({ length: 24 }, (_, hour) => ({
  minute: hour * MINUTES_PER_HOUR,
  label: formatWallTime(formatMinuteOfDay(hour * MINUTES_PER_HOUR)).replace(':00', ''),
}));

interface TimeGridProps {
  agenda: AgendaResponse;
  days: string[];
  scale: GridScale;
  now: Date;
  /** The grid mounts scrolled to the hour of this minute. */
  focusMinute: number;
  onOpenDay: (day: string) => void;
}

export function TimeGrid({
  agenda,
  days,
  scale,
  now,
  focusMinute,
  onOpenDay,
}: TimeGridProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const pullToRefresh = usePullToRefresh();
  const paddingBottom = useContentBottomPadding();
  const entries = useMemo(() => listEntries(agenda), [agenda]);

  function scrollToFocusOnce(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const y = getGridOffset(focusMinute - (focusMinute % MINUTES_PER_HOUR));
    scrollView.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      onContentSizeChange={scrollToFocusOnce}
      showsVerticalScrollIndicator={false}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={{ paddingTop: TOP_PADDING, paddingBottom }}
    >
      <View
        className="flex-row"
        style={{
          height: getGridOffset(MINUTES_PER_DAY),
          paddingLeft: scale.gutterWidth,
          paddingRight: scale.rightInset,
        }}
      >
        {HOURS.map(({ minute, label }) => (
          <View
            key={minute}
            aria-hidden
            className="absolute inset-x-0 -mt-2.5 h-5 flex-row items-center"
            style={{ top: getGridOffset(minute) }}
          >
            <View style={{ width: scale.gutterWidth }}>
              <AppText
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="text-center"
              >
                {label}
              </AppText>
            </View>
            <View className="h-px flex-1 bg-border" />
          </View>
        ))}
        {days.map((day) => (
          <DayColumn
            key={day}
            day={day}
            entries={entries}
            scale={scale}
            now={now}
            onOpenDay={onOpenDay}
          />
        ))}
      </View>
    </ScrollView>
  );
}

export function TimeGridSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden p-4">
      <Skeleton>
        {['h-20', 'h-11', 'h-20', 'h-11', 'h-20'].map((heightClassName, index) => (
          <View key={index} className="mb-4 flex-row gap-3">
            <SkeletonBlock className="h-3 w-9" />
            <SkeletonBlock className={`flex-1 ${heightClassName}`} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}
