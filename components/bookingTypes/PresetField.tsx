import type { ReactNode } from 'react';

import type { FieldProps } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import type { FieldBinding } from '@/hooks/useForm';
import type { Option } from '@/utils/options';

/** Returns the distinct `values` in ascending order, with null first. */
export function buildSortedOptions<Value extends number | null>(
  values: Value[],
  formatValue: (value: Value) => string,
): Option<Value>[] {
  return [...new Set(values)]
    .sort((first, second) => (first ?? 0) - (second ?? 0))
    .map((value) => ({ value, label: formatValue(value) }));
}

interface PresetFieldProps<Value> extends FieldProps, FieldBinding<Value> {
  presets: Value[];
  formatValue: (value: Value) => string;
}

/** A dropdown of common numbers. A saved value that is not among them is listed too. */
export function PresetField<Value extends number | null>({
  presets,
  formatValue,
  ...field
}: PresetFieldProps<Value>): ReactNode {
  return (
    <SelectField {...field} options={buildSortedOptions([...presets, field.value], formatValue)} />
  );
}
