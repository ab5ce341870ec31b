import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';

interface SelectButtonProps {
  /** Read by screen readers only. */
  label: string;
  text: string;
  isMuted?: boolean;
  onPress: () => void;
  className?: string;
}

/** Opens a sheet of choices from inside a row, where a SelectField would truncate `text`. */
export function SelectButton({
  label,
  text,
  isMuted = false,
  onPress,
  className = '',
}: SelectButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center justify-between gap-1 rounded-input bg-input py-1 pl-3 pr-2.5 ${className}`}
    >
      <AppText
        variant="row"
        color={isMuted ? 'muted' : 'primary'}
        numberOfLines={2}
        className="shrink"
      >
        {text}
      </AppText>
      <Icon name="chevron-down" size={16} color="muted" />
    </Touchable>
  );
}
