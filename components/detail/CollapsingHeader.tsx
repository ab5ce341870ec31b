import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { StackHeader } from '@/components/common/Header';
import { HeaderCollapseContext } from '@/components/common/headerCollapse';

interface CollapsingHeaderProps extends PropsWithChildren {
  /** Shown while `details` is hidden. */
  collapsedTitle: string;
  actions: ReactNode;
  details: ReactNode;
}

/** A StackHeader above `children`. It hides `details` while their content is scrolled down. */
export function CollapsingHeader({
  collapsedTitle,
  actions,
  details,
  children,
}: CollapsingHeaderProps): ReactNode {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [collapsibleHeight, setCollapsibleHeight] = useState(0);
  const collapse = useMemo(() => ({ collapsibleHeight, setIsCollapsed }), [collapsibleHeight]);
  const position = useAnimatedStyle(() => ({
    marginTop: withTiming(isCollapsed ? -collapsibleHeight : 0),
  }));
  return (
    <>
      <StackHeader
        title={isCollapsed ? collapsedTitle : undefined}
        maxTitleLineCount={1}
        actions={actions}
      >
        <View className="-mx-4 -mb-2 -mt-1 overflow-hidden px-4">
          <Animated.View
            style={position}
            onLayout={(event) => setCollapsibleHeight(event.nativeEvent.layout.height)}
          >
            {details}
          </Animated.View>
        </View>
      </StackHeader>
      <HeaderCollapseContext value={collapse}>{children}</HeaderCollapseContext>
    </>
  );
}
