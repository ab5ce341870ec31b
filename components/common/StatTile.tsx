import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { ColorName } from '@/utils/theme';

import { AppText, MAX_TILE_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

const TILE_CLASS_NAME =
  'flex-auto basis-0 rounded-card border border-border bg-card py-2.5 pl-3 pr-1';
const MAX_LARGE_VALUE_LENGTH = 5;
const VALUE_VARIANTS = ['title', 'heading'] as const;
const NARROW_VALUE_VARIANTS = ['compactTitle', 'section'] as const;

interface StatTileProps {
  value: string;
  /** The length of the longest value in the row, so that its tiles use one text size. */
  valueLength?: number;
  label: string;
  color?: ColorName;
  onPress?: () => void;
}

/** A figure with its label. Put two or three in a `flex-row gap-2` view. */
export function StatTile({
  value,
  valueLength = value.length,
  label,
  color,
  onPress,
}: StatTileProps): ReactNode {
  const [largeVariant, smallVariant] = useIsNarrowScreen() ? NARROW_VALUE_VARIANTS : VALUE_VARIANTS;
  const content = (
    <>
      <AppText
        variant={valueLength > MAX_LARGE_VALUE_LENGTH ? smallVariant : largeVariant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ lineHeight: 30 }}
      >
        {value}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {label}
      </AppText>
    </>
  );
  if (!onPress)
    return (
      <View accessible className={TILE_CLASS_NAME}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} className={TILE_CLASS_NAME}>
      {content}
    </Touchable>
  );
}
