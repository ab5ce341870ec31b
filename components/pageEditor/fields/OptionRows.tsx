import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ToggleChip } from '@/components/common/Chip';
import { Touchable } from '@/components/common/Touchable';
import type { FieldBinding } from '@/hooks/useForm';
import type { ENGLISH } from '@/locales/en';

type OptionName = keyof (typeof ENGLISH)['funnels']['options'];

interface OptionRowProps<Value> extends FieldBinding<Value> {
  label: string;
  options: readonly NoInfer<Value>[];
}

export function OptionRow<Value extends OptionName>({
  label,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactNode {
  const { t } = useTranslation('funnels');
  return (
    <RadioGroupRow label={label}>
      {options.map((option) => (
        <ToggleChip
          key={option}
          label={t(`options.${option as OptionName}`)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </RadioGroupRow>
  );
}

export function SwatchRow<Value extends OptionName>({
  label,
  options,
  value,
  onChange,
  getColor,
}: OptionRowProps<Value> & { getColor: (option: Value) => string }): ReactNode {
  const { t } = useTranslation('funnels');
  return (
    <RadioGroupRow label={label}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={t(`options.${option as OptionName}`)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`-ml-1.5 h-11 w-11 rounded-full border-2 p-[3px] ${option === value ? 'border-accent' : 'border-transparent'}`}
        >
          <View
            className="flex-1 rounded-full border border-outline"
            style={{ backgroundColor: getColor(option) }}
          />
        </Touchable>
      ))}
    </RadioGroupRow>
  );
}

/** The options sit beside the label, and below it when they do not fit. */
function RadioGroupRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="-my-0.5 flex-row flex-wrap items-center justify-between gap-x-4"
    >
      <AppText variant="label" color="secondary" className="py-1">
        {label}
      </AppText>
      <View className="max-w-full flex-row flex-wrap gap-x-1.5">{children}</View>
    </View>
  );
}
