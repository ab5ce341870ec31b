import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Option } from '@/utils/options';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-button border border-border bg-input"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`p-[3px] ${isNarrow ? 'flex-auto' : 'flex-1'}`}
          >
            <View
              className={`min-h-[38px] grow items-center justify-center rounded-[11px] px-1 ${isSelected ? 'bg-raised' : 'bg-input'}`}
            >
              <AppText
                variant={isNarrow ? 'label' : 'row'}
                color={isSelected ? 'primary' : 'muted'}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
