import type { ReactNode } from 'react';

import { ChipBar, ToggleChip } from './Chip';

interface FilterChipsProps<Value> {
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  getLabel: (value: Value) => string;
}

/** A scrolling line of chips, of which one is selected. */
export function FilterChips<Value extends string>({
  values,
  value: selectedValue,
  onChange,
  getLabel,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ChipBar>
      {values.map((value) => (
        <ToggleChip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipBar>
  );
}
