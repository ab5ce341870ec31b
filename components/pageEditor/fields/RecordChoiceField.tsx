import type { ReactNode } from 'react';

import type { ButtonProps } from '@/components/common/Button';
import { Chip, ChipGroup, ToggleChip } from '@/components/common/Chip';
import { Field } from '@/components/form/Field';
import type { FieldBinding } from '@/hooks/useForm';
import { getErrorMessage } from '@/services/api/errors';
import type { QueryState } from '@/services/api/queryState';

interface RecordChoiceFieldProps extends FieldBinding<string | null> {
  label: string;
  query: QueryState<{ id: string; name: string }[]>;
  /** Opens the screen on which the user creates a record. */
  createAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function RecordChoiceField({
  label,
  query,
  value,
  onChange,
  createAction,
}: RecordChoiceFieldProps): ReactNode {
  const error = !query.data && query.error ? getErrorMessage(query.error) : undefined;
  return (
    <Field label={label} error={error}>
      <ChipGroup>
        {query.data?.map(({ id, name }) => (
          <ToggleChip
            key={id}
            label={name}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        {createAction && <Chip {...createAction} icon="add" variant="dashed" />}
      </ChipGroup>
    </Field>
  );
}
