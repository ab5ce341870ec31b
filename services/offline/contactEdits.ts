import { max as getLatestDate } from 'date-fns/max';

import {
  type ContactCreate,
  type ContactResponse,
  type ContactTagsUpdate,
  type ContactUpdate,
  createContact,
  createNote,
  updateContact,
  updateContactTags,
} from '@/services/api/generated';
import { WORKSPACE_HEADER } from '@/services/api/httpClient';

export interface PendingNote {
  id: string;
  body: string;
  createdAt: string;
}

/** A change that can wait for a connection. Sending one twice has the effect of sending it once. */
export type ContactEdit = {
  /** The contact as the user saw it when she made the edit. */
  contact: ContactResponse;
} & (
  | { type: 'create'; body: ContactCreate }
  | { type: 'update'; body: ContactUpdate }
  | { type: 'tags'; body: ContactTagsUpdate }
  | { type: 'note'; body: PendingNote }
);

export interface EditResult {
  /** The contact after the request. A note does not change it. */
  record?: ContactResponse;
  conflict?: boolean;
}

/** The edit's time is the device's, but never before the version that it is based on. */
export function buildUpdateEdit(
  contact: ContactResponse,
  changes: Omit<ContactUpdate, 'updatedAt'>,
): ContactEdit {
  const updatedAt = getLatestDate([
    Date.now(),
    contact.updatedAt,
    contact.stageChangedAt,
  ]).toISOString();
  return { type: 'update', contact, body: { ...changes, updatedAt } };
}

export async function sendContactEdit(edit: ContactEdit): Promise<EditResult> {
  const headers = { [WORKSPACE_HEADER]: edit.contact.workspaceId };
  const path = { contact_id: edit.contact.id };
  switch (edit.type) {
    case 'create':
      return { record: (await createContact({ headers, body: edit.body })).data };
    case 'update':
      return (await updateContact({ headers, path, body: edit.body })).data;
    case 'tags':
      return { record: (await updateContactTags({ headers, path, body: edit.body })).data };
    case 'note':
      await createNote({ headers, path, body: edit.body });
      return {};
  }
}
