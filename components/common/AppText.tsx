import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { type ColorName, TEXT_STYLES, type TextVariant } from '@/utils/theme';

export const MAX_FONT_SCALE = 1.5;
/** For a label in a third of the screen, where a larger word would break in the middle. */
export const MAX_TILE_FONT_SCALE = 1.15;

const DEFAULT_COLOR_BY_VARIANT: Partial<Record<TextVariant, ColorName>> = {
  secondary: 'secondary',
  caption: 'muted',
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? DEFAULT_COLOR_BY_VARIANT[variant] ?? 'primary';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="standard"
      style={[TEXT_STYLES[variant], { color: colors[colorName] }, style]}
      {...props}
    />
  );
}
