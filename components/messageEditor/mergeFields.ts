import { t } from 'i18next';

import { splitMergeFields } from '@/utils/mergeFields';

export const MERGE_FIELDS = ['first_name', 'last_name', 'email', 'business'] as const;

export type MergeField = (typeof MERGE_FIELDS)[number];

/** Returns the merge values of an example contact. */
export function getExampleValues(businessName: string): Record<MergeField, string> {
  return {
    ...t('campaigns:messageEditor.examples', { returnObjects: true }),
    business: businessName,
  };
}

export function findMergeField(name?: string): MergeField | undefined {
  return MERGE_FIELDS.find((field) => field === name);
}

/** Returns the error text of a subject or body that cannot be sent. */
export function findWordingError(part: 'subject' | 'body', text: string): string | undefined {
  if (!text.trim()) return t(`campaigns:messageEditor.required.${part}`);
  const unknownField = splitMergeFields(text).find(
    ({ fieldName }) => fieldName && !findMergeField(fieldName),
  );
  return unknownField && t('campaigns:messageEditor.unknownField', { field: unknownField.text });
}

/** Explains the first merge field in `text`, which an input can show only as its code. */
export function explainMergeField(text: string): string | undefined {
  for (const token of splitMergeFields(text)) {
    const field = findMergeField(token.fieldName);
    if (field) return t(`campaigns:messageEditor.explanations.${field}`, { field: token.text });
  }
}
