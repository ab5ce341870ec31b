import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, ScrollView, View } from 'react-native';

import type { ColorName } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { surface: 'border-border bg-card', foreground: 'secondary' },
  selected: { surface: 'border-accent bg-accent', foreground: 'on-accent' },
  tinted: { surface: 'border-blue-tint bg-blue-tint', foreground: 'blue' },
  dashed: { surface: 'border-dashed border-outline bg-card', foreground: 'blue' },
} satisfies Record<string, { surface: string; foreground: ColorName }>;

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A 36-point pill in a 44-point press target. */
export function Chip({
  label,
  onPress,
  variant = 'plain',
  icon,
  trailingIcon,
  ...accessibility
}: ChipProps): ReactNode {
  const { surface, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...accessibility}
      onPress={() => onPress()}
      className="max-w-full py-1"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${surface}`}
      >
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <AppText variant="label" color={foreground} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

interface ToggleChipProps extends Pick<ChipProps, 'label' | 'onPress' | 'icon'> {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
}

export function ToggleChip({ isSelected, role = 'radio', ...props }: ToggleChipProps): ReactNode {
  return (
    <Chip
      {...props}
      role={role}
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'plain'}
    />
  );
}

export function RemovableChip({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={label}
      aria-label={t('removeItem', { label })}
      variant="tinted"
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

/** One scrolling line of chips across the screen. */
export function ChipBar({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pt-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
