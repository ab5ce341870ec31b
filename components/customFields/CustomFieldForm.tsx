import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { ChipField } from '@/components/form/ChipField';
import { FormActions } from '@/components/form/FormActions';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import type { CustomFieldResponse, CustomFieldType } from '@/services/api/generated';
import {
  createCustomFieldMutation,
  updateCustomFieldMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

const FIELD_TYPES: CustomFieldType[] = ['text', 'number', 'date', 'choice'];

interface CustomFieldFormProps {
  /** The field to edit. Without it, the form creates a field. */
  field?: CustomFieldResponse;
  onSaved: () => void;
  onDelete: () => void;
}

export function CustomFieldForm({ field, onSaved, onDelete }: CustomFieldFormProps): ReactNode {
  const { t } = useTranslation('contacts');
  const [id] = useState(createId);
  const creation = useMutation(createCustomFieldMutation());
  const update = useMutation(updateCustomFieldMutation());
  const form = useForm({
    initialValues: {
      name: field?.name ?? '',
      type: field?.type ?? 'text',
      options: field?.options.join('\n') ?? '',
    },
    validationSchema: object({
      name: string().trim().required(t('customFields.nameRequired')),
      options: string()
        .trim()
        .when('type', {
          is: 'choice',
          then: (schema) => schema.required(t('errors.invalid_custom_field_options')),
        }),
    }),
    onSubmit: async ({ name, type, options }) => {
      const body = { name, options: options.split('\n').filter((line) => line.trim() !== '') };
      if (field) await update.mutateAsync({ path: { field_id: field.id }, body });
      else await creation.mutateAsync({ body: { ...body, id, type } });
      onSaved();
      showToast({ message: t('customFields.saved') });
    },
  });
  return (
    <>
      <TextField
        {...form.bindField('name')}
        label={t('customFields.name')}
        placeholder={t('customFields.namePlaceholder')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      {!field && (
        <ChipField
          {...form.bindField('type')}
          label={t('customFields.type')}
          hint={t('customFields.typeHint')}
          options={FIELD_TYPES.map((value) => ({ value, label: t(`customFields.types.${value}`) }))}
        />
      )}
      {form.values.type === 'choice' && (
        <TextField
          {...form.bindField('options')}
          label={t('customFields.options')}
          hint={t('customFields.optionsHint')}
          multiline
        />
      )}
      <FormActions form={form} onDelete={field && onDelete} />
    </>
  );
}
