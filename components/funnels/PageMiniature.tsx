import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listPageThemesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** A schematic page in the colors of a theme. */
export function PageMiniature({ themeId }: { themeId: string }): ReactNode {
  const surfaces = useQuery(listPageThemesOptions()).data?.find(
    ({ id }) => id === themeId,
  )?.surfaces;
  return (
    <View
      aria-hidden
      className="h-[70px] w-14 overflow-hidden rounded-input border border-border bg-input"
    >
      {surfaces && (
        <View
          className="flex-1 gap-1 p-[7px]"
          style={{ backgroundColor: surfaces.page.background }}
        >
          <View className="flex-1 rounded" style={{ backgroundColor: surfaces.tint.border }} />
          <View className="h-1 rounded-full" style={{ backgroundColor: surfaces.page.text }} />
          <View
            className="h-1 w-2/3 rounded-full"
            style={{ backgroundColor: surfaces.page.text }}
          />
          <View
            className="mt-0.5 h-2.5 rounded"
            style={{ backgroundColor: surfaces.page.accent }}
          />
        </View>
      )}
    </View>
  );
}
