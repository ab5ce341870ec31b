import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

interface MappingRowProps extends PropsWithChildren {
  title: string;
  caption: string;
}

/** A column or cell value of the file. `children` is the control that selects its destination. */
export function MappingRow({ title, caption, children }: MappingRowProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="flex-row items-center gap-2 px-3.5 py-2.5">
      <View className="flex-1 gap-0.5">
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      {!isNarrow && <Icon name="arrow-forward" size={16} color="muted" />}
      <View className={isNarrow ? 'w-[55%]' : 'w-[46%]'}>{children}</View>
    </View>
  );
}
