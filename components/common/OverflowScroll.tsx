import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { Icon } from './Icon';

// Content ends with a margin of this width, and a hidden margin needs no hint.
const MIN_HIDDEN_WIDTH = 16;

interface OverflowScrollProps extends PropsWithChildren {
  /** The position in the content that is scrolled toward the center. */
  centeredX?: number;
}

/** Scrolls sideways on a card surface, and marks each edge that has more content behind it. */
export function OverflowScroll({ centeredX = 0, children }: OverflowScrollProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);

  useEffect(() => {
    if (contentWidth > viewportWidth)
      scrollView.current?.scrollTo({ x: Math.max(centeredX - viewportWidth / 2, 0) });
  }, [centeredX, contentWidth, viewportWidth]);

  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
      {offset > MIN_HIDDEN_WIDTH && <OverflowHint edge="left" />}
      {contentWidth - viewportWidth - offset > MIN_HIDDEN_WIDTH && <OverflowHint edge="right" />}
    </View>
  );
}

function OverflowHint({ edge }: { edge: 'left' | 'right' }): ReactNode {
  const { card } = useColors();
  const isLeft = edge === 'left';
  return (
    <LinearGradient
      colors={[`${card}00`, card, card]}
      start={{ x: isLeft ? 1 : 0, y: 0 }}
      end={{ x: isLeft ? 0 : 1, y: 0 }}
      style={{
        position: 'absolute',
        top: 0,
        bottom: 0,
        [edge]: 0,
        width: 44,
        alignItems: isLeft ? 'flex-start' : 'flex-end',
        justifyContent: 'center',
        pointerEvents: 'none',
      }}
    >
      <Icon name={isLeft ? 'chevron-back' : 'chevron-forward'} size={18} color="muted" />
    </LinearGradient>
  );
}
