import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { GridBlock } from '@/utils/timeGrid';

import type { AgendaEntry } from './agendaEntries';
import { type EntryAppearance, getEntryAppearance } from './entryAppearance';
import { getGridOffset, type GridScale } from './gridScale';

const BLOCK_GAP = 2;
const MIN_TWO_LINE_HEIGHT = 60;

interface EntryBlockProps {
  block: GridBlock<AgendaEntry>;
  scale: GridScale;
  now: Date;
}

export function EntryBlock({ block, scale, now }: EntryBlockProps): ReactNode {
  const colors = useColors();
  const appearance = getEntryAppearance(block.entry, now, useWorkspace().timeZone);
  const { tone, title, shortTitle, subtitle, tag, href } = appearance;
  const height = getGridOffset(block.endMinute - block.startMinute, scale);
  return (
    <Touchable
      aria-label={[title, subtitle, tag?.label].filter(Boolean).join(', ')}
      onPress={() => router.push(href)}
      className="absolute"
      style={{
        top: getGridOffset(block.startMinute, scale),
        height,
        left: `${(100 * block.laneIndex) / block.laneCount}%`,
        width: `${100 / block.laneCount}%`,
        paddingVertical: BLOCK_GAP,
        paddingHorizontal: BLOCK_GAP / 2,
      }}
    >
      <View
        className={`flex-1 overflow-hidden ${scale.isCompact ? 'rounded-badge' : 'rounded-input'}`}
        style={{ backgroundColor: colors[`${tone}-tint`] }}
      >
        {scale.isCompact ? (
          <AppText
            variant="badge"
            color={tone}
            numberOfLines={1}
            ellipsizeMode="clip"
            allowFontScaling={false}
            className="pt-1.5 text-center"
          >
            {shortTitle}
          </AppText>
        ) : (
          <EntryLabel
            appearance={appearance}
            hasSubtitle={height >= MIN_TWO_LINE_HEIGHT}
            isNarrow={block.laneCount > 1}
          />
        )}
      </View>
    </Touchable>
  );
}

interface EntryLabelProps {
  appearance: EntryAppearance;
  hasSubtitle: boolean;
  isNarrow: boolean;
}

function EntryLabel({ appearance, hasSubtitle, isNarrow }: EntryLabelProps): ReactNode {
  const { tone, title, subtitle, tag, category } = appearance;
  const trailingText = tag?.label ?? (hasSubtitle ? undefined : category);
  return (
    <View className={`flex-1 px-3 ${hasSubtitle ? 'pt-2.5' : 'justify-center'}`}>
      <View className="flex-row items-center gap-1">
        <AppText variant="row" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        {tag?.icon && <Icon name={tag.icon} size={14} color={tone} />}
        {trailingText !== undefined && !isNarrow && (
          <AppText variant="badge" color={tone} numberOfLines={1} className="max-w-[50%]">
            {trailingText}
          </AppText>
        )}
      </View>
      {hasSubtitle && (
        <AppText variant="secondary" color={tone} numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
