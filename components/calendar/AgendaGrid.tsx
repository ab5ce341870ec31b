import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { AgendaResponse } from '@/services/api/generated';
import { getLocalDay } from '@/utils/dates';

import { getFocusMinute, listSessions } from './agendaEntries';
import { DayChips } from './DayChips';
import { DayHeading } from './DayHeading';
import { type AgendaView, GRID_SCALES } from './gridScale';
import { TimeGrid } from './TimeGrid';

interface AgendaGridProps {
  view: AgendaView;
  agenda: AgendaResponse;
  days: string[];
  now: Date;
  onOpenDay: (day: string) => void;
}

/** The time grid with the rows that stay above it. */
export function AgendaGrid({ view, agenda, days, now, onOpenDay }: AgendaGridProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'calendar' });
  const { timeZone } = useWorkspace();
  const scale = GRID_SCALES[view];
  const today = getLocalDay(now, timeZone);
  const sessions = listSessions(agenda.appointments, days, timeZone);
  const isPast = days.every((day) => day < today);
  return (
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
        days.map((day) => <DayChips key={day} agenda={agenda} day={day} now={now} />)
      ) : (
        <View
          className="flex-row border-b border-border"
          style={{ paddingLeft: scale.gutterWidth }}
        >
          {days.map((day) => (
            <DayHeading
              key={day}
              day={day}
              isToday={day === today}
              onPress={() => onOpenDay(day)}
              className="flex-1"
            />
          ))}
        </View>
      )}
      <TimeGrid
        key={days.join()}
        agenda={agenda}
        days={days}
        scale={scale}
        now={now}
        focusMinute={getFocusMinute(sessions, days, now, timeZone)}
        onOpenDay={onOpenDay}
      />
    </>
  );
}
