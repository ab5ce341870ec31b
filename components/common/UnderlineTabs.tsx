import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useColors } from '@/context/ThemeContext';
import type { Option } from '@/utils/options';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TAB_PADDING = 12;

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
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];
  return (
    <View className="border-b border-border bg-card">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-1"
      >
        <View role="tablist" className="flex-row">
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
              style={{ paddingHorizontal: TAB_PADDING }}
            >
              <AppText variant="row" color={tab.value === value ? 'blue' : 'muted'}>
                {tab.label}
              </AppText>
            </Touchable>
          ))}
          {selectedLayout && <TabIndicator layout={selectedLayout} />}
        </View>
      </ScrollView>
    </View>
  );
}

function TabIndicator({ layout: { x, width } }: { layout: LayoutRectangle }): ReactNode {
  const colors = useColors();
  const position = useAnimatedStyle(() => ({
    left: withSpring(x + TAB_PADDING),
    width: withSpring(width - 2 * TAB_PADDING),
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', bottom: 0, height: 2, backgroundColor: colors.blue },
        position,
      ]}
    />
  );
}
