import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { RADII, type Tone } from '@/utils/theme';

import { Icon, type IconName } from './Icon';

export const TILE_SIZE = 42;
export const SMALL_TILE_SIZE = 36;

interface TileProps {
  tone: Tone;
  size?: number;
}

export function TintedTile({
  tone,
  size = TILE_SIZE,
  children,
}: PropsWithChildren<TileProps>): ReactNode {
  const style = {
    width: size,
    height: size,
    borderRadius: (size / TILE_SIZE) * RADII.button,
    backgroundColor: useColors()[`${tone}-tint`],
  };
  return (
    <View aria-hidden className="items-center justify-center" style={style}>
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone,
  size = TILE_SIZE,
}: TileProps & { icon: IconName }): ReactNode {
  return (
    <TintedTile tone={tone} size={size}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </TintedTile>
  );
}
