import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HoursOverview } from '@/components/availability/HoursOverview';
import { BookingTypeList } from '@/components/bookingTypes/BookingTypeList';
import { ShareBookingPageButton } from '@/components/bookingTypes/ShareBookingPageButton';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { DateTimePrompt } from '@/components/form/DateTimePrompt';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAgenda } from '@/hooks/useAgenda';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNow } from '@/hooks/useNow';
import { formatDay, formatTimeZone, getLocalDay } from '@/utils/dates';
import { listWeekDays } from '@/utils/weeks';

import { Agenda } from './Agenda';
import { listSessions } from './agendaEntries';
import { parseDayParameter } from './routeParameters';
import { type DayMarker, WeekStrip } from './WeekStrip';
import { WeekSwitcher } from './WeekSwitcher';

const VIEWS = ['day', 'week', 'types', 'hours'] as const;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation(['appointments', 'common']);
  const { timeZone } = useWorkspace();
  const parameters = useLocalSearchParams<{ view?: string; day?: string }>();
  const view = VIEWS.find((name) => name === parameters.view) ?? 'day';
  const isAgenda = view === 'day' || view === 'week';
  const now = useNow();
  const today = getLocalDay(now, timeZone);
  const day = parseDayParameter(parameters.day) ?? today;
  const agenda = useAgenda(day);
  const isNarrow = useIsNarrowScreen();
  const datePrompt = useDisclosure();
  const bookingPath = `/appointment/new?day=${day < today ? today : day}` as const;
  const addPaths = {
    day: bookingPath,
    week: bookingPath,
    types: '/booking-type/new',
    hours: '/time-off/new',
  } as const;

  function selectDay(nextDay: string): void {
    // Without the parameter, the screen follows today across midnight.
    router.setParams({ day: nextDay === today ? undefined : nextDay });
  }

  function describeDays(days: string[]): DayMarker {
    const count = listSessions(agenda.data?.appointments ?? [], days, timeZone).length;
    return {
      dotCount: count,
      description: agenda.data ? t('calendar.sessionCount', { count }) : '',
    };
  }

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.calendar')}
        subtitle={
          isAgenda
            ? `${formatDay(day, 'MMM yyyy')} · ${formatTimeZone(timeZone)}`
            : formatTimeZone(timeZone)
        }
        actions={
          <>
            {isAgenda && (
              <IconButton
                icon="calendar-number-outline"
                label={t('calendar.goToDate')}
                variant="outlined"
                onPress={datePrompt.onOpen}
              />
            )}
            <ShareBookingPageButton />
            <IconButton
              icon="add"
              label={t(`calendar.add.${view}`)}
              variant="primary"
              onPress={() => router.push(addPaths[view])}
            />
          </>
        }
      >
        {view === 'day' && (
          <View className={isNarrow ? '-mx-2.5' : ''}>
            <WeekStrip
              day={day}
              onChange={selectDay}
              getMarker={(other) => describeDays([other])}
            />
          </View>
        )}
        {view === 'week' && (
          <View className="min-h-[62px] justify-center">
            <WeekSwitcher
              day={day}
              onChange={selectDay}
              subtitle={describeDays(listWeekDays(day)).description}
            />
          </View>
        )}
      </TabHeader>
      <UnderlineTabs
        tabs={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
        value={view}
        onChange={(value) => router.setParams({ view: value })}
      />
      {isAgenda && (
        <Agenda view={view} query={agenda} day={day} now={now} onDayChange={selectDay} />
      )}
      {view === 'types' && <BookingTypeList />}
      {view === 'hours' && <HoursOverview />}
      <DateTimePrompt
        {...datePrompt}
        title={t('calendar.goToDate')}
        mode="date"
        value={day}
        onChange={selectDay}
      />
    </Screen>
  );
}
