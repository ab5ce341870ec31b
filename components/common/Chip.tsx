import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, ScrollView, useWindowDimensions, View } from 'react-native';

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

/** Inside a ChipBar, scrolls a position in its content toward the center. */
const ChipBarContext = createContext<((x: number) => void) | null>(null);

interface ChipProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'onLayout'
> {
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
  ...pressableProps
}: ChipProps): ReactNode {
  const { surface, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...pressableProps}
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
  const centerPosition = use(ChipBarContext);
  const [centerX, setCenterX] = useState(0);

  useEffect(() => {
    if (isSelected) centerPosition?.(centerX);
  }, [centerPosition, centerX, isSelected]);

  return (
    <Chip
      {...props}
      onLayout={
        centerPosition
          ? ({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2)
          : undefined
      }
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

/** One scrolling line of chips across the screen. It scrolls to the selected ToggleChip. */
export function ChipBar({ children }: PropsWithChildren): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const centerPosition = useCallback(
    (x: number) => scrollView.current?.scrollTo({ x: Math.max(x - width / 2, 0) }),
    [width],
  );
  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pt-2"
      >
        <ChipBarContext value={centerPosition}>{children}</ChipBarContext>
      </ScrollView>
    </View>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
