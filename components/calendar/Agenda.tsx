import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { QueryContent } from '@/components/common/QueryContent';
import { useContentBottomPadding } from '@/components/common/tabBarLayout';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { AgendaResponse } from '@/services/api/generated';
import type { QueryState } from '@/services/api/queryState';
import { getLocalDay, shiftDay } from '@/utils/dates';
import { FLOATING_SHADOW } from '@/utils/theme';
import { listWeekDays } from '@/utils/weeks';

import { AgendaGrid } from './AgendaGrid';
import type { AgendaView } from './gridScale';
import { SwipePager } from './SwipePager';
import { TimeGridSkeleton } from './TimeGrid';
import { WeekList } from './WeekList';

interface AgendaProps {
  view: AgendaView;
  query: QueryState<AgendaResponse>;
  day: string;
  now: Date;
  onDayChange: (day: string) => void;
}

export function Agenda({ view, query, day, now, onDayChange }: AgendaProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'calendar' });
  const bottom = useContentBottomPadding();
  const isWeekList = useIsNarrowScreen() && view === 'week';
  const today = getLocalDay(now, useWorkspace().timeZone);
  const days = view === 'week' ? listWeekDays(day) : [day];

  function openDay(nextDay: string): void {
    onDayChange(nextDay);
    router.setParams({ view: 'day' });
  }

  return (
    <View className="flex-1 overflow-hidden bg-card">
      <SwipePager
        fillsParent
        onSwipe={(direction) => onDayChange(shiftDay(day, direction * days.length))}
      >
        <QueryContent query={query} subject={t('subject')} skeleton={<TimeGridSkeleton />}>
          {(agenda) =>
            isWeekList ? (
              <WeekList
                key={days.join()}
                agenda={agenda}
                days={days}
                now={now}
                onOpenDay={openDay}
              />
            ) : (
              <AgendaGrid view={view} agenda={agenda} days={days} now={now} onOpenDay={openDay} />
            )
          }
        </QueryContent>
      </SwipePager>
      {!days.includes(today) && (
        <View
          className="absolute right-4 rounded-full"
          style={{ bottom, boxShadow: FLOATING_SHADOW }}
        >
          <Button
            label={t('today')}
            icon="today-outline"
            size="small"
            onPress={() => onDayChange(today)}
          />
        </View>
      )}
    </View>
  );
}
