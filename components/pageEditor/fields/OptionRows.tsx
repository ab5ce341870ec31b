import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ChipBar, ToggleChip } from '@/components/common/Chip';
import { Touchable } from '@/components/common/Touchable';
import { Field } from '@/components/form/Field';
import type { FieldBinding } from '@/hooks/useForm';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { ENGLISH } from '@/locales/en';

type OptionName = keyof (typeof ENGLISH)['funnels']['options'];
type SwatchName = keyof (typeof ENGLISH)['funnels']['swatches'];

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
  const maxInlineCount = useIsNarrowScreen() ? 3 : 4;
  const chips = options.map((option) => (
    <ToggleChip
      key={option}
      label={t(`options.${option as OptionName}`)}
      isSelected={option === value}
      onPress={() => onChange(option)}
    />
  ));
  if (options.length <= maxInlineCount) return <RadioGroupRow label={label}>{chips}</RadioGroupRow>;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-mx-4 -mb-1 -mt-3">
        <ChipBar>{chips}</ChipBar>
      </View>
    </Field>
  );
}

export function SwatchRow<Value extends SwatchName>({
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
          aria-label={t(`swatches.${option as SwatchName}`)}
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
      className="-my-0.5 flex-row flex-wrap items-center justify-between gap-x-2"
    >
      <AppText variant="label" color="secondary" className="py-1">
        {label}
      </AppText>
      <View className="max-w-full flex-row flex-wrap gap-x-1.5">{children}</View>
    </View>
  );
}
