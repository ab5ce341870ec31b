import type { ReactNode } from 'react';

import { Field } from '@/components/form/Field';
import { TagChips } from '@/components/tags/TagChips';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';

export function TagsField({
  value,
  onChange,
  label,
}: FieldBinding<string[]> & { label: string }): ReactNode {
  const picker = useDisclosure();
  return (
    <Field label={label}>
      <TagChips names={value} onEdit={picker.onOpen} />
      <TagPickerSheet {...picker} title={label} selectedNames={value} onConfirm={onChange} />
    </Field>
  );
}
