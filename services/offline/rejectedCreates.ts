// When the server rejects a create, the edits queued behind it fail too. They are resolved together.
import type { ContactResponse, ContactUpdate } from '@/services/api/generated';

import { buildUpdateEdit, type ContactEdit } from './contactEdits';
import { type LoggedEdit, needsAttention } from './editLog';
import { applyEdits } from './localContacts';

const TEXT_FIELD_NAMES = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'igHandle',
  'fbId',
  'source',
  'followUpOn',
] as const;

export interface RejectedCreate {
  /** The create and every later edit of its contact. */
  entries: LoggedEdit[];
  /** The create with the later field and tag edits applied, such as a corrected email. */
  create: ContactEdit;
  notes: ContactEdit[];
}

/** Returns the entries that need a decision. A rejected create stands for its later edits too. */
export function listReviewEntries(entries: LoggedEdit[]): LoggedEdit[] {
  const failedEntries = entries.filter(needsAttention);
  const uncreatedIds = new Set(
    failedEntries.filter(({ edit }) => edit.type === 'create').map(({ edit }) => edit.contact.id),
  );
  return failedEntries.filter(
    ({ edit }) => edit.type === 'create' || !uncreatedIds.has(edit.contact.id),
  );
}

export function collectRejectedCreate(
  createEntry: LoggedEdit,
  allEntries: LoggedEdit[],
): RejectedCreate {
  const entries = allEntries
    .filter(needsAttention)
    .filter(({ edit }) => edit.contact.id === createEntry.edit.contact.id);
  const edits = entries.map(({ edit }) => edit);
  const contact = applyEdits(createEntry.edit.contact, edits);
  const { id, stage, tags, customValues, updatedAt } = contact;
  const body = {
    ...pickTextFields(contact, TEXT_FIELD_NAMES),
    id,
    stage,
    tags,
    customValues,
    updatedAt,
  };
  return {
    entries,
    create: { type: 'create', contact, body },
    notes: edits.filter(({ type }) => type === 'note'),
  };
}

/** Returns the edits that fill the blank fields of `target` and give it the tags and notes. */
export function buildMergeEdits(
  { create: { contact: source }, notes }: RejectedCreate,
  target: ContactResponse,
): ContactEdit[] {
  const blankFieldNames = TEXT_FIELD_NAMES.filter((name) => source[name] && !target[name]);
  const changes = {
    ...pickTextFields(source, blankFieldNames),
    ...(target.stage === 'new' && { stage: source.stage }),
    customValues: Object.fromEntries(
      Object.entries(source.customValues).filter(([fieldId]) => !(fieldId in target.customValues)),
    ),
  };
  return [
    buildUpdateEdit(target, changes),
    { type: 'tags', contact: target, body: { add: source.tags } },
    ...notes.map((note) => ({ ...note, contact: target })),
  ];
}

function pickTextFields(
  contact: ContactResponse,
  names: readonly (typeof TEXT_FIELD_NAMES)[number][],
): Partial<ContactUpdate> {
  return Object.fromEntries(names.map((name) => [name, contact[name]]));
}
