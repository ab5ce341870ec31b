import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { useForm } from '@/hooks/useForm';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { TextField, type TextFieldProps } from './TextField';

interface NameFormProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  initialName?: string;
  requiredMessage?: string;
  submitLabel?: string;
  onSubmit: (name: string) => Promise<unknown> | void;
}

/** The content of a sheet that asks for one required name. */
export function NameForm({
  initialName = '',
  requiredMessage,
  submitLabel,
  onSubmit,
  ...field
}: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name: initialName },
    validationSchema: object({
      name: string()
        .trim()
        .required(requiredMessage ?? t('form.required')),
    }),
    onSubmit: ({ name }) => onSubmit(name.trim()),
  });
  return (
    <>
      <TextField
        {...form.bindField('name')}
        autoFocus
        maxLength={MAX_SHORT_TEXT_LENGTH}
        onSubmitEditing={form.submitForm}
        {...field}
      />
      <Button
        label={submitLabel ?? t('actions.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
