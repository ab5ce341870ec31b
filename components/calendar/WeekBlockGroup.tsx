import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { getInitials } from '@/utils/avatars';
import type { GridBlock } from '@/utils/timeGrid';

import type { AgendaEntry } from './agendaEntries';
import { describeEntry, getEntryAppearance } from './entryAppearance';
import { getBlockStyle, getGridOffset } from './gridScale';

interface WeekBlockGroupProps {
  /** One block, or several that overlap. */
  blocks: GridBlock<AgendaEntry>[];
  now: Date;
  onOpenDay: () => void;
}

/** One press target. Overlapping blocks are too narrow to press, so together they open their day. */
export function WeekBlockGroup({ blocks, now, onOpenDay }: WeekBlockGroupProps): ReactNode {
  const colors = useColors();
  const { timeZone } = useWorkspace();
  const items = blocks.map((block) => ({
    block,
    ...getEntryAppearance(block.entry, now, timeZone),
  }));
  const href = items.length === 1 ? items[0]?.href : undefined;
  const startMinute = Math.min(...blocks.map((block) => block.startMinute));
  const endMinute = Math.max(...blocks.map((block) => block.endMinute));
  return (
    <Touchable
      aria-label={items.map(describeEntry).join('; ')}
      onPress={() => (href ? router.push(href) : onOpenDay())}
      className="absolute inset-x-0"
      style={{ top: getGridOffset(startMinute), height: getGridOffset(endMinute - startMinute) }}
    >
      {items.map(({ block, tone, shortTitle }) => (
        <View key={block.entry.id} style={getBlockStyle(block, startMinute)}>
          <View
            className="flex-1 overflow-hidden rounded-badge pt-3"
            style={{ backgroundColor: colors[`${tone}-tint`] }}
          >
            <AppText
              variant="badge"
              color={tone}
              numberOfLines={1}
              allowFontScaling={false}
              className="text-center"
            >
              {block.laneCount > 1 ? getInitials(shortTitle) : shortTitle}
            </AppText>
          </View>
        </View>
      ))}
    </Touchable>
  );
}
