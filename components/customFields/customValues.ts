import type { ContactResponse, CustomFieldResponse } from '@/services/api/generated';
import { formatDay } from '@/utils/dates';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 10 });
// A comma before three digits may be a thousands separator, so it is refused as ambiguous.
const NUMBER_PATTERN = /^-?\d{1,15}(\.\d+|,\d{1,2})?$/;

export function parseCustomNumber(text: string): number | null {
  const trimmedText = text.trim();
  return NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Returns the name and display text of each of `fields` that has a value. */
export function listCustomValueTexts(
  fields: CustomFieldResponse[],
  values: ContactResponse['customValues'],
): { label: string; value: string }[] {
  return fields.flatMap((field) => {
    const value = values[field.id];
    return value === undefined ? [] : { label: field.name, value: formatCustomValue(field, value) };
  });
}

/** `field` is undefined for a value whose field was deleted. */
export function formatCustomValue(
  field: CustomFieldResponse | undefined,
  value: string | number,
): string {
  if (typeof value === 'number') return NUMBER_FORMAT.format(value);
  return field?.type === 'date' ? formatDay(value) : value;
}
