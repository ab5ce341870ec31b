import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import type { Tone } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'slate', icon }: BadgeProps): ReactNode {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-badge px-2 py-[3px]"
      style={{ backgroundColor: useColors()[`${tone}-tint`] }}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="badge" color={tone} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View className="h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5">
      <AppText variant="badge" color="on-accent" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
