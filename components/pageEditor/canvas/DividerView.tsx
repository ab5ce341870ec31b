import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DividerPropsOutput } from '@/services/api/generated';

import { FLEX_ALIGNMENTS, useBlockAppearance } from './canvasContexts';

export function DividerView({ layout }: DividerPropsOutput): ReactNode {
  const { colors, alignment } = useBlockAppearance();
  const accentStyle = { backgroundColor: colors.accent };
  return (
    <View
      className="h-6 w-full flex-row items-center gap-2.5"
      style={{ justifyContent: FLEX_ALIGNMENTS[alignment] }}
    >
      {layout === 'line' && (
        <View className="h-px flex-1" style={{ backgroundColor: colors.border }} />
      )}
      {layout === 'bar' && <View className="h-1 w-14" style={accentStyle} />}
      {layout === 'dots' &&
        [0, 1, 2].map((index) => (
          <View key={index} className="h-1.5 w-1.5 rounded-full" style={accentStyle} />
        ))}
    </View>
  );
}
