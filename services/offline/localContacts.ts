// Predicts the server's result for edits that it has not received yet.
import type {
  ContactCreate,
  ContactResponse,
  ContactTagsUpdate,
  ContactUpdate,
} from '@/services/api/generated';
import { formatInternationalNumber } from '@/utils/phoneNumbers';
import { hasTagName } from '@/utils/tags';

import type { ContactEdit } from './contactEdits';

export interface LocalContact extends ContactResponse {
  /** The contact has a change that is saved only on this device. */
  isPending: boolean;
}

export function buildLocalContact(
  workspaceId: string,
  { id, tags = [], ...fields }: ContactCreate & { id: string },
  now: string,
): ContactResponse {
  const blankContact: ContactResponse = {
    id,
    workspaceId,
    tags,
    displayName: '',
    firstName: '',
    lastName: null,
    email: null,
    phone: null,
    igHandle: null,
    fbId: null,
    stage: 'new',
    source: '',
    emailOptOut: false,
    smsOptOut: false,
    followUpOn: null,
    customValues: {},
    createdAt: now,
    updatedAt: now,
    stageChangedAt: now,
    lastActivityAt: now,
    deletedAt: null,
  };
  return applyChanges(blankContact, { ...fields, updatedAt: now });
}

export function applyEdits(contact: ContactResponse, edits: ContactEdit[]): ContactResponse {
  return edits
    .filter((edit) => edit.contact.id === contact.id)
    .reduce((edited, edit) => {
      if (edit.type === 'update') return applyChanges(edited, edit.body);
      if (edit.type === 'tags') return applyTagChanges(edited, edit.body);
      return edited;
    }, contact);
}

function applyChanges(contact: ContactResponse, changes: ContactUpdate): ContactResponse {
  const customEntries = Object.entries({ ...contact.customValues, ...changes.customValues });
  const customValues = Object.fromEntries(
    customEntries.flatMap(([fieldId, value]) => (value === null ? [] : [[fieldId, value]])),
  );
  const changed = { ...contact, ...changes, customValues };
  const fullName = `${changed.firstName} ${changed.lastName ?? ''}`.trim();
  const phone = changed.phone && formatInternationalNumber(changed.phone);
  return {
    ...changed,
    displayName: fullName || changed.email || phone || changed.igHandle || contact.displayName,
    stageChangedAt: changed.stage === contact.stage ? contact.stageChangedAt : changes.updatedAt,
  };
}

function applyTagChanges(
  contact: ContactResponse,
  { add = [], remove = [] }: ContactTagsUpdate,
): ContactResponse {
  const newNames = add.filter((name) => !hasTagName(contact.tags, name));
  const tags = [...contact.tags, ...newNames].filter((name) => !hasTagName(remove, name));
  return { ...contact, tags: tags.sort((a, b) => a.localeCompare(b)) };
}
