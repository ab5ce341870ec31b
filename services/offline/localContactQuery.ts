import type { ContactResponse, ListContactsData } from '@/services/api/generated';
import { buildSearchPatterns, buildSearchText } from '@/utils/searchText';
import { hasTagName } from '@/utils/tags';

export type ContactListQuery = NonNullable<ListContactsData['query']>;

const searchTexts = new WeakMap<ContactResponse, string>();

function getSearchText(contact: ContactResponse): string {
  const searchText =
    searchTexts.get(contact) ??
    buildSearchText([
      contact.firstName,
      contact.lastName,
      contact.email,
      contact.phone,
      contact.igHandle,
    ]);
  searchTexts.set(contact, searchText);
  return searchText;
}

const SORT_ORDERS = {
  recent_activity: { getKey: (contact: ContactResponse) => contact.lastActivityAt, direction: -1 },
  newest: { getKey: (contact: ContactResponse) => contact.createdAt, direction: -1 },
  oldest: { getKey: (contact: ContactResponse) => contact.createdAt, direction: 1 },
  name: { getKey: getSearchText, direction: 1 },
};

/** Evaluates every criterion except `segmentId`, whose rules need the server's data. */
export function buildContactPredicate(
  { search = '', tags = [], stages = [], followUpDue = false }: ContactListQuery,
  today: string,
): (contact: ContactResponse) => boolean {
  const patterns = buildSearchPatterns(search);
  return (contact) =>
    (stages.length === 0 || stages.includes(contact.stage)) &&
    (tags.length === 0 || tags.some((name) => hasTagName(contact.tags, name))) &&
    (!followUpDue || (contact.followUpOn !== null && contact.followUpOn <= today)) &&
    patterns.every((pattern) => getSearchText(contact).includes(pattern));
}

export function sortContacts<Contact extends ContactResponse>(
  contacts: Contact[],
  sort: ContactListQuery['sort'] = 'recent_activity',
): Contact[] {
  const { getKey, direction } = SORT_ORDERS[sort];
  return [...contacts].sort(
    (a, b) => direction * (Number(getKey(a) > getKey(b)) - Number(getKey(a) < getKey(b))),
  );
}
