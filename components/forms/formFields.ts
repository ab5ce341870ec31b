import { t } from 'i18next';

import type { IconName } from '@/components/common/Icon';
import type { FormField, FormFieldType, MappedContactField } from '@/services/api/generated';
import { createId } from '@/utils/ids';
import type { Tone } from '@/utils/theme';

interface FieldTypeDefinition {
  icon: IconName;
  tone: Tone;
  /** The contact fields that an answer of this type can fill. */
  contactFields: MappedContactField[];
}

export const FIELD_TYPES: Record<FormFieldType, FieldTypeDefinition> = {
  text: { icon: 'text-outline', tone: 'blue', contactFields: ['first_name', 'last_name'] },
  long_text: { icon: 'reader-outline', tone: 'violet', contactFields: [] },
  email: { icon: 'mail-outline', tone: 'sky', contactFields: ['email'] },
  phone: { icon: 'call-outline', tone: 'green', contactFields: ['phone'] },
  choice: { icon: 'radio-button-on-outline', tone: 'amber', contactFields: [] },
  checkbox: { icon: 'checkbox-outline', tone: 'pink', contactFields: [] },
};

export const MAX_FIELD_COUNT = 100;
export const MAX_OPTION_COUNT = 50;

/** The first email field and the first phone field of a form fill the contact's own. */
export function createField(type: FormFieldType, otherFields: FormField[]): FormField {
  const fillsContact =
    (type === 'email' || type === 'phone') &&
    !otherFields.some((field) => field.contactField === type);
  return {
    key: createId(),
    type,
    label: fillsContact ? t(`forms:types.${type}`) : '',
    required: false,
    options: type === 'choice' ? ['', ''] : null,
    contactField: fillsContact ? type : null,
  };
}

export function removeBlankOptions(field: FormField): FormField {
  return { ...field, options: field.options?.map((option) => option.trim()).filter(Boolean) };
}

export function findFieldError(field: FormField): string | undefined {
  if (!field.label.trim()) return t('forms:question.labelRequired');
  const { options } = removeBlankOptions(field);
  if (!options) return undefined;
  if (options.length === 0) return t('forms:errors.options_required');
  return new Set(options).size < options.length ? t('forms:errors.duplicate_option') : undefined;
}

export function getFieldTitle(field: FormField): string {
  return field.label.trim() || t('forms:question.untitled');
}
