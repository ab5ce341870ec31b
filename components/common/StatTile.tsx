import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/utils/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TILE_CLASS_NAME =
  'flex-auto basis-0 rounded-card border border-border bg-card py-2.5 pl-3 pr-1';
const MAX_LARGE_VALUE_LENGTH = 5;

interface StatTileProps {
  value: string;
  label: string;
  color?: ColorName;
  onPress?: () => void;
}

/** A figure with its label. Put two or three in a `flex-row gap-2` view. */
export function StatTile({ value, label, color, onPress }: StatTileProps): ReactNode {
  const content = (
    <>
      <AppText
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'title'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ lineHeight: 30 }}
      >
        {value}
      </AppText>
      <AppText variant="caption">{label}</AppText>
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
