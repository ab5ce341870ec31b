import { t } from 'i18next';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Field, type FieldProps } from '@/components/form/Field';
import type { FieldBinding } from '@/hooks/useForm';
import type { Stage } from '@/services/api/generated';
import type { Option } from '@/utils/options';
import { STAGES } from '@/utils/stages';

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
    <Field {...field}>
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
  );
}

export function listStageOptions(): Option<Stage>[] {
  return STAGES.map((stage) => ({ value: stage, label: t(`contacts:stages.${stage}`) }));
}
