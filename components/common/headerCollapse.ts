import { createContext, use, useEffect, useRef } from 'react';
import type { NativeScrollEvent, ScrollViewProps } from 'react-native';

const COLLAPSE_OFFSET = 24;

interface HeaderCollapse {
  /** The height that the scroll view gains when the header collapses. */
  collapsibleHeight: number;
  setIsCollapsed: (isCollapsed: boolean) => void;
}

type ScrollHandlers = Pick<ScrollViewProps, 'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag'>;

/** Lets a ScreenScroll or PagedList collapse the header of its screen. */
export const HeaderCollapseContext = createContext<HeaderCollapse | null>(null);

/** Returns the scroll handlers that collapse the header, and expand it again at the top. */
export function useHeaderCollapse(): ScrollHandlers {
  const collapse = use(HeaderCollapseContext);
  const setIsCollapsed = collapse?.setIsCollapsed;
  const isDragging = useRef(false);

  // A new scroll view starts at the top without a scroll event.
  useEffect(() => setIsCollapsed?.(false), [setIsCollapsed]);

  function updateHeader({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    // Android reads a view that moves under a finger as a drag in the opposite direction.
    if (!collapse || isDragging.current) return;
    // Content that fitted the taller view would jump to the top, which expands the header again.
    const staysScrollable =
      contentSize.height - layoutMeasurement.height > collapse.collapsibleHeight + COLLAPSE_OFFSET;
    if (contentOffset.y <= 0) collapse.setIsCollapsed(false);
    else if (contentOffset.y > COLLAPSE_OFFSET && staysScrollable) collapse.setIsCollapsed(true);
  }

  if (!collapse) return {};
  return {
    onScroll: ({ nativeEvent }) => updateHeader(nativeEvent),
    onScrollBeginDrag: () => {
      isDragging.current = true;
    },
    onScrollEndDrag: ({ nativeEvent }) => {
      isDragging.current = false;
      updateHeader(nativeEvent);
    },
  };
}
