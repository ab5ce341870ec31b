import type { ReactNode } from 'react';

import { ChipGroup, ToggleChip } from '@/components/common/Chip';
import type { FieldBinding } from '@/hooks/useForm';
import { toggleItem } from '@/utils/arrays';
import type { Option } from '@/utils/options';

import { Field, type FieldProps } from './Field';

interface ChipFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
}

/** One choice among a few. */
export function ChipField<Value>({
  value,
  onChange,
  options,
  ...field
}: ChipFieldProps<Value> & FieldBinding<Value>): ReactNode {
  return (
    <Field {...field}>
      <ChipGroup>
        {options.map((option) => (
          <ToggleChip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

/** Any number of choices among a few. */
export function MultiChipField<Value>({
  value,
  onChange,
  options,
  ...field
}: ChipFieldProps<Value> & FieldBinding<Value[]>): ReactNode {
  return (
    <Field {...field}>
      <ChipGroup>
        {options.map((option) => (
          <ToggleChip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => onChange(toggleItem(value, option.value))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
