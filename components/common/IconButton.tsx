import type { ReactNode } from 'react';

import type { ColorName } from '@/utils/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: '', foreground: 'secondary' },
  outlined: { background: 'border border-border bg-card', foreground: 'primary' },
  primary: { background: 'bg-accent', foreground: 'on-accent' },
} satisfies Record<string, { background: string; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-button ${background} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={21} color={color ?? foreground} />
    </Touchable>
  );
}
