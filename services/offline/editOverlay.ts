import type { ContactResponse } from '@/services/api/generated';

import { type LoggedEdit, needsAttention } from './editLog';
import { applyEdits, type LocalContact } from './localContacts';

/** Shows queued edits on top of server data, which stays unchanged in the cache. */
export interface EditOverlay {
  applyTo: (contact: ContactResponse) => LocalContact;
  /** Each edited or created contact as it was before its first queued edit. */
  baseContacts: ContactResponse[];
}

// An unedited contact keeps its identity, so that a memoized row does not render again.
const uneditedContacts = new WeakMap<ContactResponse, LocalContact>();

export function createEditOverlay(entries: LoggedEdit[]): EditOverlay {
  const edits = entries.filter((entry) => !needsAttention(entry)).map((entry) => entry.edit);
  const waitingIds = new Set(
    entries.filter(({ status }) => status === 'waiting').map(({ edit }) => edit.contact.id),
  );
  const baseContactsById = new Map(
    [...edits].reverse().map(({ contact }) => [contact.id, contact]),
  );
  return {
    baseContacts: [...baseContactsById.values()],
    applyTo: (contact) => {
      if (baseContactsById.has(contact.id))
        return { ...applyEdits(contact, edits), isPending: waitingIds.has(contact.id) };
      const unedited = uneditedContacts.get(contact) ?? { ...contact, isPending: false };
      uneditedContacts.set(contact, unedited);
      return unedited;
    },
  };
}
