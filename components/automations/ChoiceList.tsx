import type { ReactNode } from 'react';

import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Section } from '@/components/common/Section';
import { Field, type FieldProps } from '@/components/form/Field';
import type { FieldBinding } from '@/hooks/useForm';
import type { Option } from '@/utils/options';

interface ChoiceListProps<Value> extends FieldProps, FieldBinding<Value> {
  options: Option<Value>[];
}

export function ChoiceList<Value extends string | null>({
  options,
  value,
  onChange,
  ...field
}: ChoiceListProps<Value>): ReactNode {
  return (
    <Section title={field.label}>
      <Field {...field} isLabelHidden>
        {options.length > 0 && (
          <RowGroup>
            {options.map((option) => (
              <ChoiceRow
                key={String(option.value)}
                title={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            ))}
          </RowGroup>
        )}
      </Field>
    </Section>
  );
}
