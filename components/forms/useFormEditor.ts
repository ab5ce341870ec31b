import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { type Form, useForm } from '@/hooks/useForm';
import type { FormResponse, FormUpdate } from '@/services/api/generated';
import {
  createFormMutation,
  updateFormMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';

import { findFieldError, removeBlankOptions } from './formFields';

export interface FormEditorOptions {
  /** Undefined for a new form. */
  formId?: string;
  initialValues: FormUpdate;
  onSaved: (form: FormResponse) => void;
}

function validateValues({ name, fields }: FormUpdate): Record<string, string> {
  const errors: Record<string, string> = {};
  if (!name.trim()) errors.name = t('forms:editor.nameRequired');
  if (fields.length === 0) errors.fields = t('forms:editor.questionsRequired');
  if (fields.some(findFieldError)) errors.fields = t('forms:editor.questionsInvalid');
  return errors;
}

export function useFormEditor({
  formId,
  initialValues,
  onSaved,
}: FormEditorOptions): Form<FormUpdate> {
  const [newId] = useState(createId);
  const createForm = useMutation(createFormMutation());
  const updateForm = useMutation(updateFormMutation());
  return useForm({
    initialValues,
    validate: validateValues,
    onSubmit: async ({ name, fields }) => {
      const body = { name, fields: fields.map(removeBlankOptions) };
      const savedForm = formId
        ? await updateForm.mutateAsync({ path: { form_id: formId }, body })
        : await createForm.mutateAsync({ body: { ...body, id: newId } });
      showToast({ message: t('forms:editor.saved') });
      onSaved(savedForm);
    },
  });
}
