import AsyncStorage from '@react-native-async-storage/async-storage';

import { type ContactResponse, listRecentContacts } from '@/services/api/generated';
import type { Page } from '@/services/api/paging';
import { ObservableValue } from '@/utils/ObservableValue';

import { readEntries } from './storage';

const MAX_COPIED_CONTACT_COUNT = 5000;
// Android cannot read an AsyncStorage row over about 2 MB.
const CONTACTS_PER_ROW = 250;
const FORMAT_VERSION = 1;

/** The most recently active contacts, stored on the device for use without a connection. */
export class ContactCopy {
  /** Null until a copy has been restored or downloaded. */
  readonly contacts = new ObservableValue<ContactResponse[] | null>(null);
  private readonly keyPrefix: string;

  constructor(storagePrefix: string) {
    this.keyPrefix = `${storagePrefix}contacts/v${FORMAT_VERSION}/`;
  }

  async restoreContacts(): Promise<void> {
    const rows = await readEntries(this.keyPrefix);
    if (rows.length === 0 || this.contacts.getValue() !== null) return;
    this.contacts.setValue(rows.flatMap(([, json]) => JSON.parse(json) as ContactResponse[]));
  }

  async downloadContacts(signal?: AbortSignal): Promise<void> {
    const contactsById = new Map<string, ContactResponse>();
    let cursor: string | null = null;
    do {
      const page: Page<ContactResponse> = (await listRecentContacts({ query: { cursor }, signal }))
        .data;
      page.items.forEach((contact) => contactsById.set(contact.id, contact));
      cursor = page.nextCursor;
    } while (cursor !== null && contactsById.size < MAX_COPIED_CONTACT_COUNT);

    // Rows past the end of a shorter copy are overwritten with empty lists.
    const contactCount = Math.max(contactsById.size, this.contacts.getValue()?.length ?? 0, 1);
    this.contacts.setValue([...contactsById.values()]);
    await this.writeRows(
      Array.from({ length: Math.ceil(contactCount / CONTACTS_PER_ROW) }, (_, index) => index),
    );
  }

  /** Replaces or adds one contact with the server's current record. */
  async saveContact(record: ContactResponse): Promise<void> {
    const contacts = this.contacts.getValue()?.slice();
    if (!contacts) return;
    const existingIndex = contacts.findIndex((contact) => contact.id === record.id);
    const index = existingIndex === -1 ? contacts.length : existingIndex;
    contacts[index] = record;
    this.contacts.setValue(contacts);
    await this.writeRows([Math.floor(index / CONTACTS_PER_ROW)]);
  }

  private writeRows(rowIndexes: number[]): Promise<void> {
    const contacts = this.contacts.getValue() ?? [];
    return AsyncStorage.multiSet(
      rowIndexes.map((index) => [
        `${this.keyPrefix}${String(index).padStart(3, '0')}`,
        JSON.stringify(contacts.slice(index * CONTACTS_PER_ROW, (index + 1) * CONTACTS_PER_ROW)),
      ]),
    );
  }
}
