import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { useContentBottomPadding } from '@/components/common/tabBarLayout';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { AgendaResponse } from '@/services/api/generated';
import type { QueryState } from '@/services/api/queryState';
import { getLocalDay, shiftDay } from '@/utils/dates';
import { FLOATING_SHADOW } from '@/utils/theme';
import { listWeekDays } from '@/utils/weeks';

import { getFocusMinute, listSessions } from './agendaEntries';
import { DayChips } from './DayChips';
import { type AgendaView, GRID_SCALES } from './gridScale';
import { SwipePager } from './SwipePager';
import { TimeGrid, TimeGridSkeleton } from './TimeGrid';
import { WeekColumnHeaders } from './WeekColumnHeaders';

interface AgendaProps {
  view: AgendaView;
  query: QueryState<AgendaResponse>;
  day: string;
  now: Date;
  onDayChange: (day: string) => void;
}

export function Agenda({ view, query, day, now, onDayChange }: AgendaProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'calendar' });
  const { timeZone } = useWorkspace();
  const bottom = useContentBottomPadding();
  const today = getLocalDay(now, timeZone);
  const days = view === 'week' ? listWeekDays(day) : [day];
  const sessions = listSessions(query.data?.appointments ?? [], days, timeZone);
  const isPast = days.every((other) => other < today);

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
          {(agenda) => (
            <>
              {sessions.length === 0 && (
                <View className="px-4 pb-1 pt-3">
                  <Notice
                    tone="blue"
                    icon="sunny-outline"
                    title={t('emptyTitle')}
                    message={t(isPast ? 'emptyPastMessage' : 'emptyMessage')}
                  />
                </View>
              )}
              {view === 'day' ? (
                <DayChips agenda={agenda} day={day} now={now} />
              ) : (
                <WeekColumnHeaders days={days} today={today} onSelect={openDay} />
              )}
              <TimeGrid
                key={days.join()}
                agenda={agenda}
                days={days}
                scale={GRID_SCALES[view]}
                now={now}
                focusMinute={getFocusMinute(sessions, days, now, timeZone)}
              />
            </>
          )}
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
