import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { getInitials } from '@/utils/avatars';
import type { Tone } from '@/utils/theme';
import type { GridBlock, GridPosition } from '@/utils/timeGrid';

import type { AgendaEntry } from './agendaEntries';
import { describeEntry, getEntryAppearance } from './entryAppearance';
import { getBlockStyle, getGridOffset } from './gridScale';

// A long block repeats its label, so that one is in view at any scroll position.
const LABEL_INTERVAL_MINUTES = 240;
const MAX_LANE_LABEL_LENGTH = 3;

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
            className="flex-1 overflow-hidden rounded-badge"
            style={{ backgroundColor: colors[`${tone}-tint`] }}
          >
            <BlockLabels block={block} tone={tone} title={shortTitle} />
          </View>
        </View>
      ))}
    </Touchable>
  );
}

interface BlockLabelsProps {
  block: GridPosition;
  tone: Tone;
  title: string;
}

function BlockLabels({ block, tone, title }: BlockLabelsProps): ReactNode {
  const labelCount = Math.ceil((block.endMinute - block.startMinute) / LABEL_INTERVAL_MINUTES);
  return Array.from({ length: labelCount }, (_, index) => (
    <AppText
      key={index}
      variant="badge"
      color={tone}
      numberOfLines={1}
      allowFontScaling={false}
      className="flex-1 pt-3 text-center"
    >
      {block.laneCount > 1 && title.length > MAX_LANE_LABEL_LENGTH ? getInitials(title) : title}
    </AppText>
  ));
}
