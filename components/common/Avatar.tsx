import type { ReactNode } from 'react';

import { getAvatarTone, getInitials } from '@/utils/avatars';

import { AppText } from './AppText';
import { IconTile, TILE_SIZE, TintedTile } from './IconTile';

export function Avatar({ name, size = TILE_SIZE }: { name: string; size?: number }): ReactNode {
  const tone = getAvatarTone(name);
  const initials = getInitials(name);
  if (!initials) return <IconTile icon="person" tone={tone} size={size} />;
  const fontSize = Math.max(12, Math.round(size / 3));
  return (
    <TintedTile tone={tone} size={size}>
      <AppText
        variant="section"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {initials}
      </AppText>
    </TintedTile>
  );
}
