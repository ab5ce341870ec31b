import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { preventBreaksInParts } from '@/utils/lineBreaks';

/** A record's name across the whole width of a StackHeader, below its buttons. */
export function DetailTitle({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <View className="gap-0.5">
      <AppText
        variant={useIsNarrowScreen() ? 'compactTitle' : 'title'}
        role="heading"
        numberOfLines={3}
      >
        {title}
      </AppText>
      <AppText variant="secondary" numberOfLines={2}>
        {preventBreaksInParts(subtitle)}
      </AppText>
    </View>
  );
}
