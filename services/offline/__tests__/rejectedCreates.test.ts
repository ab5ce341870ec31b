import { buildUpdateEdit, type ContactEdit } from '../contactEdits';
import type { LoggedEdit } from '../editLog';
import { applyEdits, buildLocalContact } from '../localContacts';
import { buildMergeEdits, collectRejectedCreate, listReviewEntries } from '../rejectedCreates';

const NOW = '2027-01-11T14:00:00Z';
const BODY = { id: 'local', firstName: 'Annie', email: 'ann@example.com', tags: ['retreat'] };
const contact = buildLocalContact('workspace-1', BODY, NOW);
const existing = buildLocalContact(
  'workspace-1',
  { id: 'ann', firstName: 'Ann', stage: 'customer', tags: ['vip'] },
  NOW,
);

function buildRejectedEntry(sequenceNumber: number, edit: ContactEdit): LoggedEdit {
  return { formatVersion: 1, sequenceNumber, edit, status: 'rejected', errorCode: 'not_found' };
}

const CREATE = buildRejectedEntry(1, { type: 'create', contact, body: BODY });
const UPDATE = buildRejectedEntry(
  2,
  buildUpdateEdit(contact, { lastName: 'Lee', email: 'annie@example.com' }),
);

it('lists a rejected create without its later edits', () => {
  const unrelated = buildRejectedEntry(3, buildUpdateEdit(existing, { lastName: 'Berg' }));

  expect(listReviewEntries([CREATE, UPDATE, unrelated])).toEqual([CREATE, unrelated]);
});

it('retries a create with the email that a later edit corrected', () => {
  const { create } = collectRejectedCreate(CREATE, [CREATE, UPDATE]);

  expect(create.body).toMatchObject({ id: 'local', email: 'annie@example.com' });
});

it('merges by filling blank fields and adding tags', () => {
  const edits = buildMergeEdits(collectRejectedCreate(CREATE, [CREATE, UPDATE]), existing);

  expect(applyEdits(existing, edits)).toMatchObject({
    firstName: 'Ann',
    lastName: 'Lee',
    stage: 'customer',
    tags: ['retreat', 'vip'],
  });
});
