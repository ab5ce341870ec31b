import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createTestSession, TEST_TOKENS, TEST_WORKSPACE_ID } from '@/jest/testSession';
import { createQueryClient } from '@/services/api/queryClient';
import { getUserStoragePrefix } from '@/services/api/sessionStore';

import { ContactCopy } from '../contactCopy';
import { buildUpdateEdit, type ContactEdit } from '../contactEdits';
import { EditLog } from '../editLog';
import { EditQueue } from '../editQueue';
import { buildLocalContact } from '../localContacts';
import { countUnsyncedChanges } from '../unsyncedChanges';

const STORAGE_PREFIX = `${getUserStoragePrefix(TEST_TOKENS.userId)}${TEST_WORKSPACE_ID}/`;
const NOW = '2027-01-11T14:00:00Z';
const contact = buildLocalContact(TEST_WORKSPACE_ID, { id: 'ann', firstName: 'Ann' }, NOW);
const CREATE: ContactEdit = { type: 'create', contact, body: { id: 'ann', firstName: 'Ann' } };
const RENAME = buildUpdateEdit(contact, { firstName: 'Anna' });
const TAG: ContactEdit = { type: 'tags', contact, body: { add: ['vip'] } };

let stopApp: () => void;
afterEach(() => stopApp());

/** Starts a queue on what AsyncStorage holds, as a launch of the app does. */
async function launchApp() {
  const { server } = await createTestSession();
  server.onPatch('/contacts/ann').reply(200, { record: contact, conflict: false });
  server.onAny().reply(200, contact);
  const queryClient = createQueryClient();
  const log = new EditLog(STORAGE_PREFIX);
  const queue = new EditQueue(queryClient, log, new ContactCopy(STORAGE_PREFIX));
  queryClient.mount();
  stopApp = () => {
    queue.stopSending();
    queryClient.unmount();
  };
  await queue.startSending();
  const listRequestPaths = () => server.history.map(({ url }) => url);
  return { server, queue, listRequestPaths, listEntries: log.entries.getValue };
}

async function submitOffline(queue: EditQueue, edits: ContactEdit[]) {
  onlineManager.setOnline(false);
  for (const edit of edits) await queue.submitEdit(edit);
}

it('sends offline edits in order after reconnecting', async () => {
  const { queue, listRequestPaths } = await launchApp();
  await submitOffline(queue, [CREATE, RENAME, TAG]);

  onlineManager.setOnline(true);

  await waitFor(() =>
    expect(listRequestPaths()).toEqual(['/contacts', '/contacts/ann', '/contacts/ann/tags']),
  );
});

it('resends an edit whose request was in flight when the app was killed', async () => {
  const killedApp = await launchApp();
  killedApp.server.onPatch('/contacts/ann').reply(() => new Promise(() => {}));
  void killedApp.queue.submitEdit(RENAME);
  await waitFor(() => expect(killedApp.listRequestPaths()).toHaveLength(1));
  stopApp();

  const { listRequestPaths } = await launchApp();

  await waitFor(() => expect(listRequestPaths()).toEqual(['/contacts/ann']));
});

it('does not resend an accepted edit after a restart', async () => {
  await (await launchApp()).queue.submitEdit(RENAME);
  stopApp();

  expect((await launchApp()).listEntries()).toEqual([]);
});

it('keeps an edit when the session expires', async () => {
  const { server, queue, listRequestPaths } = await launchApp();
  server.resetHandlers();
  server.onAny().reply(401);
  await submitOffline(queue, [RENAME]);

  onlineManager.setOnline(true);
  await waitFor(() => expect(listRequestPaths()).toContain('/auth/refresh'));

  expect(await countUnsyncedChanges(TEST_TOKENS.userId)).toBe(1);
});

it('keeps only the rejected edit and sends the ones after it', async () => {
  const { server, queue, listEntries } = await launchApp();
  server.onPatch('/contacts/ann').reply(409, { code: 'duplicate_email' });
  await submitOffline(queue, [RENAME, TAG]);

  onlineManager.setOnline(true);

  await waitFor(() =>
    expect(listEntries()).toMatchObject([{ status: 'rejected', errorCode: 'duplicate_email' }]),
  );
});

it('sends the edits behind one that keeps failing with status 500', async () => {
  const { server, queue, listRequestPaths } = await launchApp();
  server.onPatch('/contacts/ann').reply(500);
  await submitOffline(queue, [RENAME, TAG]);

  onlineManager.setOnline(true);

  await waitFor(() => expect(listRequestPaths()).toContain('/contacts/ann/tags'));
});

it('keeps both versions of a conflict', async () => {
  const { server, queue, listEntries } = await launchApp();
  server
    .onPatch('/contacts/ann')
    .reply(200, { record: { ...contact, firstName: 'Annie' }, conflict: true });

  await queue.submitEdit(RENAME);

  expect(listEntries()).toMatchObject([
    { edit: { body: { firstName: 'Anna' } }, serverContact: { firstName: 'Annie' } },
  ]);
});

it('rejects an edit that the server refuses while the user waits', async () => {
  const { server, queue } = await launchApp();
  server.onPatch('/contacts/ann').reply(422);

  await expect(queue.submitEdit(RENAME)).rejects.toMatchObject({ status: 422 });
});

it('sends an edit stored in format version 1', async () => {
  const edit = {
    type: 'note',
    contact: { id: 'ann', workspaceId: TEST_WORKSPACE_ID },
    body: { id: 'note-1', body: 'Hello', createdAt: NOW },
  };
  await AsyncStorage.setItem(
    `${STORAGE_PREFIX}edit/000000001`,
    JSON.stringify({ formatVersion: 1, sequenceNumber: 1, status: 'waiting', edit }),
  );

  const { listRequestPaths } = await launchApp();

  await waitFor(() => expect(listRequestPaths()).toEqual(['/contacts/ann/notes']));
});
