import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 66;
const MIN_BOTTOM_INSET = 12;
const CONTENT_GAP = 16;

/** Returns the distance that a bottom bar keeps from the edge of the screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** Returns the padding that lets scrolling content clear the home indicator and the tab bar. */
export function useContentBottomPadding(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + CONTENT_GAP + (isInTab ? TAB_BAR_HEIGHT : 0);
}
