import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getClientName } from '@/components/appointments/appointmentLabels';
import { Chip, ChipBar } from '@/components/common/Chip';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { AgendaResponse } from '@/services/api/generated';
import { formatTime, getLocalDay, MINUTES_PER_DAY } from '@/utils/dates';
import { layOutDay } from '@/utils/timeGrid';

import { getEntryAppearance } from './entryAppearance';

interface DayChipsProps {
  agenda: AgendaResponse;
  day: string;
  now: Date;
}

/** What the grid cannot label: all-day busy time, and cancelled appointments. */
export function DayChips({ agenda, day, now }: DayChipsProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'calendar' });
  const { timeZone } = useWorkspace();
  const allDayBlocks = layOutDay(agenda.busyTimes, day, timeZone).filter(
    ({ startMinute, endMinute }) => endMinute - startMinute === MINUTES_PER_DAY,
  );
  const cancelled = agenda.appointments.filter(
    ({ status, startAt }) => status === 'cancelled' && getLocalDay(startAt, timeZone) === day,
  );
  if (allDayBlocks.length + cancelled.length === 0) return null;
  return (
    <View className="-mt-1 border-b border-border pb-1">
      <ChipBar>
        {allDayBlocks.map(({ entry }) => {
          const { title, href } = getEntryAppearance(entry, now, timeZone);
          return (
            <Chip
              key={entry.id}
              icon="ban-outline"
              label={`${entry.label || title} · ${t('allDay')}`}
              onPress={() => router.push(href)}
            />
          );
        })}
        {cancelled.map((appointment) => (
          <Chip
            key={appointment.id}
            icon="close-circle-outline"
            label={t('cancelled', {
              name: getClientName(appointment),
              time: formatTime(appointment.startAt, timeZone),
            })}
            onPress={() => router.push(`/appointment/${appointment.id}`)}
          />
        ))}
      </ChipBar>
    </View>
  );
}
