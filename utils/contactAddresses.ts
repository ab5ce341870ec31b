import { joinDetails } from './details';
import { formatPhoneNumber, isSamePhoneNumber } from './phoneNumbers';

interface ContactAddress {
  field: 'email' | 'phone' | 'igHandle';
  text: string;
}

type AddressValues = Partial<Record<ContactAddress['field'], string | null>>;

/** Returns the addresses that a contact has, formatted for display. */
export function listContactAddresses(
  { email, phone, igHandle }: AddressValues,
  country: string,
): ContactAddress[] {
  const addresses: ContactAddress[] = [];
  if (email) addresses.push({ field: 'email', text: email });
  if (phone) addresses.push({ field: 'phone', text: formatPhoneNumber(phone, country) });
  if (igHandle) addresses.push({ field: 'igHandle', text: `@${igHandle}` });
  return addresses;
}

export function formatContactAddresses(contact: AddressValues, country: string): string {
  return joinDetails(listContactAddresses(contact, country).map((address) => address.text));
}

/** Returns the first address that `displayName` does not already show, or else `source`. */
export function formatContactSubtitle(
  {
    displayName,
    email,
    phone,
    igHandle,
    source = '',
  }: AddressValues & { displayName: string; source?: string },
  country: string,
): string {
  if (email && email !== displayName) return email;
  if (phone && !isSamePhoneNumber(displayName, phone)) return formatPhoneNumber(phone, country);
  if (igHandle && igHandle !== displayName) return `@${igHandle}`;
  return source;
}
