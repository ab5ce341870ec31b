import { t } from 'i18next';

import type { BookingMergeField } from '@/services/api/generated';
import { splitMergeFields } from '@/utils/mergeFields';

/** The fields that can be blank, and therefore take a fallback. */
export const CONTACT_MERGE_FIELDS = ['first_name', 'last_name', 'email'] as const;
export const MARKETING_MERGE_FIELDS = [...CONTACT_MERGE_FIELDS, 'business'] as const;

export type MergeField = (typeof MARKETING_MERGE_FIELDS)[number] | BookingMergeField;

export interface MergeFieldProps {
  /** The fields that the server substitutes in this kind of message. */
  mergeFields: readonly MergeField[];
}

export function findMergeField(
  name: string | undefined,
  mergeFields: readonly MergeField[],
): MergeField | undefined {
  return mergeFields.find((field) => field === name);
}

/** Returns the error text of a subject or body that cannot be sent. */
export function findWordingError(
  part: 'subject' | 'body',
  text: string,
  mergeFields: readonly MergeField[] = MARKETING_MERGE_FIELDS,
): string | undefined {
  if (!text.trim()) return t(`campaigns:messageEditor.required.${part}`);
  const unknownField = splitMergeFields(text).find(
    ({ fieldName }) => fieldName && !findMergeField(fieldName, mergeFields),
  );
  return unknownField && t('campaigns:messageEditor.unknownField', { field: unknownField.text });
}

/** Returns the result of findWordingError as a form's errors. */
export function validateWording(
  part: 'subject' | 'body',
  text: string,
  mergeFields?: readonly MergeField[],
): Record<string, string> {
  const error = findWordingError(part, text, mergeFields);
  return error ? { [part]: error } : {};
}

/** Explains the first merge field in `html`, which a RichTextField can show only as its code. */
export function explainMergeField(html: string): string | undefined {
  for (const token of splitMergeFields(html)) {
    const field = MARKETING_MERGE_FIELDS.find((name) => name === token.fieldName);
    if (field) return t(`campaigns:messageEditor.explanations.${field}`, { field: token.text });
  }
}
