import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import type { ColorName } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-accent', foreground: 'on-accent' },
  secondary: { background: 'bg-input', foreground: 'primary' },
  tinted: { background: 'bg-blue-tint', foreground: 'blue' },
  danger: { background: 'bg-red-tint', foreground: 'red' },
  link: { background: 'bg-transparent', foreground: 'blue' },
} satisfies Record<string, { background: string; foreground: ColorName }>;

const IsInButtonRowContext = createContext(false);

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const isSmall = size === 'small';
  const shape = isSmall ? 'min-h-11 rounded-full' : 'min-h-12 rounded-button';
  const width = use(IsInButtonRowContext) ? 'min-w-[47%] max-w-full grow px-2.5' : 'px-4';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-1.5 ${width} ${shape} ${background} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 16 : 18} color={foreground} />}
      <AppText
        variant={isSmall ? 'label' : 'row'}
        color={foreground}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons of equal width. If a label needs more than half of the row, they stack, the last on top. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <IsInButtonRowContext value>
      <View className="flex-row flex-wrap-reverse gap-2">{children}</View>
    </IsInButtonRowContext>
  );
}
