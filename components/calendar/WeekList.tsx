import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, RefreshControl, ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useContentBottomPadding } from '@/components/common/tabBarLayout';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { AgendaResponse } from '@/services/api/generated';
import { getLocalDay } from '@/utils/dates';
import { layOutDay } from '@/utils/timeGrid';

import { listEntries } from './agendaEntries';
import { DayHeading } from './DayHeading';
import { EntryCard } from './EntryCard';

// The list's last entry scrolls clear of the floating Today button.
const TODAY_BUTTON_CLEARANCE = 44;

interface WeekListProps {
  agenda: AgendaResponse;
  days: string[];
  now: Date;
  onOpenDay: (day: string) => void;
}

/** The week on a screen too narrow for seven columns. It mounts scrolled to today. */
export function WeekList({ agenda, days, now, onOpenDay }: WeekListProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const pullToRefresh = usePullToRefresh();
  const paddingBottom = useContentBottomPadding() + TODAY_BUTTON_CLEARANCE;
  const today = getLocalDay(now, useWorkspace().timeZone);

  function scrollToRowOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={{ paddingBottom }}
    >
      {days.map((day) => (
        <View
          key={day}
          onLayout={day === today ? scrollToRowOnce : undefined}
          className="flex-row items-start border-b border-border py-2 pr-4"
        >
          <DayHeading
            day={day}
            isToday={day === today}
            onPress={() => onOpenDay(day)}
            className="w-[62px]"
          />
          <DayEntries agenda={agenda} day={day} now={now} />
        </View>
      ))}
    </ScrollView>
  );
}

function DayEntries({
  agenda,
  day,
  now,
}: Pick<WeekListProps, 'agenda' | 'now'> & { day: string }): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'calendar' });
  const blocks = layOutDay(listEntries(agenda), day, useWorkspace().timeZone);
  return (
    <View className="flex-1 gap-1 self-center">
      {blocks.map(({ entry }) => (
        <EntryCard key={entry.id} entry={entry} now={now} secondLine="schedule" />
      ))}
      {blocks.length === 0 && (
        <AppText variant="secondary" color="muted" className="px-3">
          {t('sessionCount', { count: 0 })}
        </AppText>
      )}
    </View>
  );
}
