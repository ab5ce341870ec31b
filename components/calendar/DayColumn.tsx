import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import { playImpactHaptic } from '@/services/haptics';
import { formatDay, formatWallTime, getLocalDay, getZonedInstant } from '@/utils/dates';
import {
  formatMinuteOfDay,
  getMinuteOfDay,
  layOutDay,
  listFreeMinutes,
  groupOverlappingBlocks,
} from '@/utils/timeGrid';

import type { AgendaEntry } from './agendaEntries';
import { EntryCard } from './EntryCard';
import { getGridOffset, type GridScale, canFitTwoLines, getBlockStyle } from './gridScale';
import { WeekBlockGroup } from './WeekBlockGroup';

interface DayColumnProps {
  day: string;
  entries: AgendaEntry[];
  scale: GridScale;
  now: Date;
  onOpenDay: (day: string) => void;
}

export function DayColumn({ day, entries, scale, now, onOpenDay }: DayColumnProps): ReactNode {
  const { timeZone } = useWorkspace();
  const blocks = useMemo(() => layOutDay(entries, day, timeZone), [day, entries, timeZone]);
  const today = getLocalDay(now, timeZone);
  const nowMinute = getMinuteOfDay(now, day, timeZone);
  const freeMinutes = listFreeMinutes(blocks, scale.cellMinutes).filter(
    (minute) => day > today || minute > nowMinute,
  );
  return (
    <View className={`flex-1 ${scale.isCompact ? 'border-l border-border' : ''}`}>
      {scale.isCompact
        ? groupOverlappingBlocks(blocks).map((group) => (
            <WeekBlockGroup
              key={group[0]?.entry.id}
              blocks={group}
              now={now}
              onOpenDay={() => onOpenDay(day)}
            />
          ))
        : blocks.map((block) => (
            <EntryCard
              key={block.entry.id}
              entry={block.entry}
              now={now}
              secondLine={canFitTwoLines(block) ? 'subtitle' : null}
              sharesWidth={block.laneCount > 1}
              style={getBlockStyle(block)}
            />
          ))}
      {freeMinutes.map((minute) => (
        <FreeCell key={minute} day={day} minute={minute} scale={scale} />
      ))}
      {day === today && (
        <View
          className="absolute left-0 h-0.5 justify-center bg-red"
          style={{
            top: getGridOffset(nowMinute) - 1,
            right: -scale.rightInset,
            pointerEvents: 'none',
          }}
        >
          <View className="-ml-1.5 h-2.5 w-2.5 rounded-full bg-red" />
        </View>
      )}
    </View>
  );
}

function FreeCell({
  day,
  minute,
  scale,
}: Pick<DayColumnProps, 'day' | 'scale'> & { minute: number }): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'calendar' });
  const { timeZone } = useWorkspace();
  const time = formatMinuteOfDay(minute);

  function openBookingForm(): void {
    const startAt = getZonedInstant(day, time, timeZone).toISOString();
    router.push({ pathname: '/appointment/new', params: { startAt } });
  }

  function openTimeOffForm(): void {
    playImpactHaptic();
    router.push({ pathname: '/time-off/new', params: { day, time } });
  }

  return (
    <Touchable
      aria-label={t('bookAt', { day: formatDay(day, 'EEEE'), time: formatWallTime(time) })}
      accessibilityHint={t('blockHint')}
      onPress={openBookingForm}
      onLongPress={openTimeOffForm}
      className="absolute inset-x-0 rounded-badge bg-transparent active:bg-blue-tint"
      style={{ top: getGridOffset(minute), height: getGridOffset(scale.cellMinutes) }}
    />
  );
}
