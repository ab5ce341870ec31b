import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import type { AgendaEntry } from './agendaEntries';
import { describeEntry, getEntryAppearance } from './entryAppearance';

interface EntryCardProps {
  entry: AgendaEntry;
  now: Date;
  /** The field of EntryAppearance below the title, or null for a card of one line. */
  secondLine: 'subtitle' | 'schedule' | null;
  /** Another entry is beside this one, which leaves no room for text after the title. */
  sharesWidth?: boolean;
  style?: ViewStyle;
}

export function EntryCard({
  entry,
  now,
  secondLine,
  sharesWidth = false,
  style,
}: EntryCardProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  const appearance = getEntryAppearance(entry, now, useWorkspace().timeZone);
  const { tone, title, tag, category, href } = appearance;
  const tagLabel = (isNarrow && tag?.shortLabel) || tag?.label;
  const trailingText = tagLabel ?? (secondLine ? undefined : category);
  return (
    <Touchable
      aria-label={describeEntry(appearance)}
      onPress={() => router.push(href)}
      style={style}
    >
      <View
        className={`shrink grow overflow-hidden rounded-input px-3 ${secondLine ? 'py-2.5' : 'justify-center'}`}
        style={{ backgroundColor: colors[`${tone}-tint`] }}
      >
        <View className="flex-row items-center gap-1">
          <AppText variant="row" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          {tag?.icon && <Icon name={tag.icon} size={14} color={tone} />}
          {trailingText !== undefined && !sharesWidth && (
            <AppText variant="badge" color={tone} numberOfLines={1} className="max-w-[50%]">
              {trailingText}
            </AppText>
          )}
        </View>
        {secondLine && (
          <AppText variant="secondary" color={tone} numberOfLines={1}>
            {appearance[secondLine]}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
