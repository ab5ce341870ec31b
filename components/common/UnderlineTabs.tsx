import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useColors } from '@/context/ThemeContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Option } from '@/utils/options';

import { AppText } from './AppText';
import { OverflowScroll } from './OverflowScroll';
import { Touchable } from './Touchable';

const GUTTER = 16;
const REGULAR_TAB = { padding: 12, textVariant: 'row' } as const;
const NARROW_TAB = { padding: 8, textVariant: 'label' } as const;

interface UnderlineTabsProps<Value> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  const { padding, textVariant } = useIsNarrowScreen() ? NARROW_TAB : REGULAR_TAB;
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];
  return (
    <View className="border-b border-border bg-card">
      <OverflowScroll centeredX={selectedLayout && selectedLayout.x + selectedLayout.width / 2}>
        <View role="tablist" className="flex-row" style={{ marginHorizontal: GUTTER - padding }}>
          {tabs.map((tab) => (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts((previous) => ({ ...previous, [tab.value]: layout }))
              }
              className="min-h-11 min-w-11 items-center justify-center"
              style={{ paddingHorizontal: padding }}
            >
              <AppText variant={textVariant} color={tab.value === value ? 'blue' : 'muted'}>
                {tab.label}
              </AppText>
            </Touchable>
          ))}
          {selectedLayout && (
            <TabIndicator
              left={selectedLayout.x + padding}
              width={selectedLayout.width - 2 * padding}
            />
          )}
        </View>
      </OverflowScroll>
    </View>
  );
}

function TabIndicator({ left, width }: { left: number; width: number }): ReactNode {
  const colors = useColors();
  const position = useAnimatedStyle(() => ({ left: withSpring(left), width: withSpring(width) }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', bottom: 0, height: 2, backgroundColor: colors.blue },
        position,
      ]}
    />
  );
}
