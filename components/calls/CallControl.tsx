import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { COLORS_BY_SCHEME } from '@/utils/theme';

const TILE_CLASS_NAME = 'h-[72px] w-[72px] items-center justify-center rounded-sheet';

interface CallToggleProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function CallToggle({
  icon,
  label,
  isOn,
  isDisabled = false,
  onPress,
}: CallToggleProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-1 items-center gap-2 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`${TILE_CLASS_NAME} border border-border ${isOn ? 'bg-primary' : 'bg-card'}`}
      >
        <Icon name={icon} size={28} color={isOn ? 'header' : 'primary'} />
      </View>
      <AppText variant="label">{label}</AppText>
    </Touchable>
  );
}

interface HandsetButtonProps {
  action: 'answer' | 'end';
  label: string;
  onPress: () => void;
}

export function HandsetButton({ action, label, onPress }: HandsetButtonProps): ReactNode {
  // The header's own green and red are too pale to carry a white icon.
  const { green, red } = COLORS_BY_SCHEME.light;
  const isEnd = action === 'end';
  return (
    <Touchable aria-label={label} onPress={onPress} className="items-center gap-2 self-center">
      <View className={TILE_CLASS_NAME} style={{ backgroundColor: isEnd ? red : green }}>
        <View style={isEnd && { transform: [{ rotate: '135deg' }] }}>
          <Icon name="call" size={30} color="on-accent" />
        </View>
      </View>
      <AppText variant="label">{label}</AppText>
    </Touchable>
  );
}
