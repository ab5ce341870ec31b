import { createTestSession } from '@/jest/testSession';

import { ContactCopy } from '../contactCopy';

const PAGE_SIZE = 500;

async function downloadCopy(copy: ContactCopy, pageCount: number) {
  const { server } = await createTestSession();
  server.onGet(/recent-contacts/).reply(() => {
    const pageNumber = server.history.get.length;
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => ({
      id: `${pageNumber}-${index}`,
    }));
    return [200, { items, nextCursor: pageNumber < pageCount ? 'next' : null }];
  });
  await copy.downloadContacts();
}

async function readStoredContacts() {
  const copy = new ContactCopy('test/');
  await copy.restoreContacts();
  return copy.contacts.getValue();
}

it('stores the first 5,000 contacts of a longer list', async () => {
  await downloadCopy(new ContactCopy('test/'), 12);

  expect(await readStoredContacts()).toHaveLength(5000);
});

it('drops the stored contacts that a later download does not have', async () => {
  const copy = new ContactCopy('test/');
  await downloadCopy(copy, 2);

  await downloadCopy(copy, 1);

  expect(await readStoredContacts()).toHaveLength(PAGE_SIZE);
});
