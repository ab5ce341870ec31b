import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICONS_BY_ROLE = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} satisfies Record<string, Record<'on' | 'off', IconName>>;

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  role?: keyof typeof ICONS_BY_ROLE;
  isSelected: boolean;
  onPress: () => void;
  trailing?: ReactNode;
}

/** A radio or checkbox row for a RowGroup. */
export function ChoiceRow({
  title,
  subtitle,
  role = 'radio',
  isSelected,
  onPress,
  trailing,
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <Icon
        name={ICONS_BY_ROLE[role][isSelected ? 'on' : 'off']}
        size={22}
        color={isSelected ? 'blue' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <AppText variant={subtitle ? 'row' : 'body'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </Touchable>
  );
}
