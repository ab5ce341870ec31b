import { useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { ContactChanges } from '@/hooks/useContactEdits';
import { useCustomFields } from '@/hooks/useCustomFields';
import { type Form, useForm } from '@/hooks/useForm';
import type { ContactResponse, CustomFieldResponse } from '@/services/api/generated';
import { diffTagNames } from '@/utils/tags';

import {
  buildChanges,
  buildFormValues,
  type ContactFormValues,
  hasSocialId,
  validateFormValues,
} from './contactFormValues';

export type ContactForm = Form<ContactFormValues> & { customFields: CustomFieldResponse[] };

interface ContactFormOptions {
  /** The contact to edit. Without it, the form starts empty. */
  contact?: ContactResponse;
  onSave: (changes: ContactChanges, tagChanges: ReturnType<typeof diffTagNames>) => Promise<void>;
}

export function useContactForm({ contact, onSave }: ContactFormOptions): ContactForm {
  const { country } = useWorkspace();
  const customFields = useCustomFields() ?? [];
  const [initialValues] = useState(() => buildFormValues(contact, country));
  const context = { country, customFields };
  const requiresAddress = !contact || !hasSocialId(contact);
  const form = useForm({
    initialValues,
    validate: (values) => validateFormValues(values, context, requiresAddress),
    onSubmit: (values) =>
      onSave(
        buildChanges(initialValues, values, context),
        diffTagNames(initialValues.tags, values.tags),
      ),
  });
  return { ...form, customFields };
}
