import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type {
  CustomFieldResponse,
  DateOrder,
  ImportColumn,
  ImportColumnMapping,
  ImportTarget,
} from '@/services/api/generated';
import { formatDay } from '@/utils/dates';

export const CONTACT_TARGETS = [
  'email',
  'phone',
  'first_name',
  'last_name',
  'full_name',
  'tags',
  'stage',
  'source',
  'note',
  'created_at',
  'follow_up_on',
  'ig_handle',
  'ig_id',
  'fb_id',
] satisfies ImportTarget[];

export const CONSENT_TARGETS = [
  'email_consent',
  'email_opt_out',
  'sms_consent',
  'sms_opt_out',
  'all_opt_out',
] satisfies ImportTarget[];

export function isColumnMapped(column: ImportColumnMapping): boolean {
  return Boolean(column.target ?? column.customFieldId);
}

export function hasEmailConsentColumn(columns: ImportColumn[]): boolean {
  return columns.some(
    ({ target }) =>
      target === 'email_consent' || target === 'email_opt_out' || target === 'all_opt_out',
  );
}

export function findAmbiguousDateColumn(
  columns: ImportColumn[],
  customFields: CustomFieldResponse[],
): ImportColumn | undefined {
  return columns.find(({ target, customFieldId, ambiguousDate }) => {
    const isCustomDate = customFields.some(
      ({ id, type }) => id === customFieldId && type === 'date',
    );
    return ambiguousDate && (target === 'created_at' || target === 'follow_up_on' || isCustomDate);
  });
}

/** Returns "February 1" for "01/02/2024" read day first. */
export function formatDateReading(ambiguousDate: string, order: DateOrder): string {
  const [first, second] = ambiguousDate.split(/\D+/).map((part) => part.padStart(2, '0'));
  const monthAndDay = order === 'month_first' ? `${first}-${second}` : `${second}-${first}`;
  return formatDay(`2000-${monthAndDay}`, 'MMMM d');
}

/** Returns a cell as it is, except that an ISO timestamp becomes "Apr 21, 2023". */
export function formatSample(sample: string): string {
  const day = /^\d{4}-\d{2}-\d{2}(?=$|[T ]\d)/.exec(sample)?.[0];
  return day && isValid(parseISO(day)) ? formatDay(day) : sample;
}
