import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import type { ColorName } from '@/utils/theme';

export interface StatusLineProps {
  icon: IconName;
  text: string;
  color: ColorName;
}

export function StatusLine({ icon, text, color }: StatusLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
