import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/services/haptics';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface AppSwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function AppSwitch({
  label,
  value,
  onChange,
  isDisabled = false,
}: AppSwitchProps): ReactNode {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      className={`min-h-11 justify-center ${isDisabled ? 'opacity-50' : ''}`}
    >
      <View className={`w-[50px] rounded-full p-[3px] ${value ? 'bg-accent' : 'bg-outline'}`}>
        <Animated.View
          style={[
            {
              width: THUMB_SIZE,
              height: THUMB_SIZE,
              borderRadius: THUMB_SIZE / 2,
              backgroundColor: colors['on-accent'],
            },
            thumbPosition,
          ]}
        />
      </View>
    </Touchable>
  );
}

/** A labelled switch for a RowGroup. */
export function SwitchRow({
  subtitle,
  leading,
  ...props
}: AppSwitchProps & { subtitle?: string; leading?: ReactNode }): ReactNode {
  return (
    <Row
      title={props.label}
      subtitle={subtitle}
      leading={leading}
      action={<AppSwitch {...props} />}
    />
  );
}
