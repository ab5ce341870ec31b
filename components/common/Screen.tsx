import type { PropsWithChildren, ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { useBottomInset, useContentBottomPadding } from './tabBarLayout';

/** The root of a screen: a header, then content, then an optional ScreenFooter. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-1 bg-page">{children}</View>;
}

/** Scrolling content with the gutter, 8 points between children, and pull to refresh. */
export function ScreenScroll({ children }: PropsWithChildren): ReactNode {
  const pullToRefresh = usePullToRefresh();
  const paddingBottom = useContentBottomPadding();
  return (
    <ScrollView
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
    </ScrollView>
  );
}

/** A fixed row of buttons. Give each `className="flex-1"`. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <View
      className="flex-row gap-2 border-t border-border bg-card px-4 pt-3"
      style={{ paddingBottom: useBottomInset() }}
    >
      {children}
    </View>
  );
}
