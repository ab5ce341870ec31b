import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useColors } from '@/context/ThemeContext';
import type { ColorName } from '@/utils/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
