import { useRecyclingState } from '@shopify/flash-list';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SheetAction } from '@/components/common/ActionSheet';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';

const ACTION_WIDTH = 68;

interface SwipeActionsProps extends PropsWithChildren {
  /** FlashList reuses a row for another item, which must start closed. */
  itemId: string;
  actions: SheetAction[];
  isEnabled: boolean;
}

/** Reveals `actions` when its child is swiped to the left. */
export function SwipeActions({
  itemId,
  actions,
  isEnabled,
  children,
}: SwipeActionsProps): ReactNode {
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId, isEnabled]);
  useEffect(() => swipeable.current?.reset(), [itemId, isEnabled]);

  function renderActions(): ReactNode {
    return (
      <View className="flex-row gap-1.5 pl-1.5" style={{ width: ACTION_WIDTH * actions.length }}>
        {isRevealed &&
          actions.map(({ label, icon, tone, onPress }) => (
            <Touchable
              key={label}
              onPress={() => {
                swipeable.current?.close();
                onPress();
              }}
              className="flex-1 items-center justify-center gap-1 rounded-card"
              style={{ backgroundColor: colors[`${tone}-tint`] }}
            >
              <Icon name={icon} color={tone} />
              <AppText variant="badge" color={tone} className="px-1 text-center">
                {label}
              </AppText>
            </Touchable>
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      containerStyle={{ overflow: 'visible' }}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      {children}
    </Swipeable>
  );
}
