import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { SheetAction } from '@/components/common/ActionSheet';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';

interface HeaderActionProps extends SheetAction, PropsWithChildren {
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** A colored icon above its label, for a row of actions in a header. */
export function HeaderAction({
  label,
  icon,
  tone,
  onPress,
  isLoading,
  isDisabled,
  children,
}: HeaderActionProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-[46px] min-w-11 flex-auto items-center gap-1 pt-0.5 ${isDisabled && !isLoading ? 'opacity-40' : ''}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon name={icon} size={22} color={tone} />
      )}
      <AppText variant="badge" numberOfLines={1}>
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}
