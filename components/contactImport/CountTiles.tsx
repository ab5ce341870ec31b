import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/common/StatTile';
import { formatShortCount } from '@/utils/numbers';

const TILE_COLORS = ['green', 'blue', 'red'] as const;

/** `tiles` are the new, merged and rejected rows, in that order. */
export function CountTiles({ tiles }: { tiles: { label: string; count: number }[] }): ReactNode {
  const valueLength = Math.max(...tiles.map(({ count }) => formatShortCount(count).length));
  return (
    <View className="flex-row gap-2">
      {tiles.map(({ label, count }, index) => (
        <StatTile
          key={label}
          label={label}
          value={formatShortCount(count)}
          valueLength={valueLength}
          color={count > 0 ? TILE_COLORS[index] : 'muted'}
        />
      ))}
    </View>
  );
}
