import type { ContactResponse } from '@/services/api/generated';
import { formatPhoneNumber, isSamePhoneNumber } from '@/utils/phoneNumbers';

/** Returns the first of email, phone and handle that the display name does not already show. */
export function formatContactAddress(
  { displayName, email, phone, igHandle, source }: ContactResponse,
  country: string,
): string {
  if (email && email !== displayName) return email;
  if (phone && !isSamePhoneNumber(displayName, phone)) return formatPhoneNumber(phone, country);
  if (igHandle && igHandle !== displayName) return `@${igHandle}`;
  return source;
}
