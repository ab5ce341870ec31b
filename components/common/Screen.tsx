import type { PropsWithChildren, ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ButtonRow } from './Button';
import { useHeaderCollapse } from './headerCollapse';
import { useBottomInset, useContentBottomPadding } from './tabBarLayout';

export type ScrollViewRef = AnimatedRef<Animated.ScrollView>;

interface ScreenScrollProps extends PropsWithChildren {
  /** Pass it to a SortableList as `scrollableRef`, so that a drag scrolls the screen. */
  ref?: ScrollViewRef;
}

/** The root of a screen: a header, then content, then an optional ScreenFooter. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-1 bg-page">{children}</View>;
}

/** Scrolling content with the gutter, 8 points between children, and pull to refresh. */
export function ScreenScroll({ ref, children }: ScreenScrollProps): ReactNode {
  const pullToRefresh = usePullToRefresh();
  const headerCollapse = useHeaderCollapse();
  const paddingBottom = useContentBottomPadding();
  return (
    <Animated.ScrollView
      {...headerCollapse}
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 8,
        paddingHorizontal: 16,
        paddingTop: 12,
        paddingBottom,
      }}
    >
      {children}
    </Animated.ScrollView>
  );
}

/** A fixed ButtonRow. `leading` holds IconButtons, which stay beside it. */
export function ScreenFooter({
  leading,
  children,
}: PropsWithChildren<{ leading?: ReactNode }>): ReactNode {
  return (
    <View
      className="flex-row items-center gap-2 border-t border-border bg-card px-4 pt-3"
      style={{ paddingBottom: useBottomInset() }}
    >
      {leading}
      <View className="flex-1">
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}
