import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestSession, TEST_WORKSPACE_ID } from '@/jest/testSession';
import type { FunnelPageResponse } from '@/services/api/generated';
import { getPageOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { createQueryClient } from '@/services/api/queryClient';

import { PageDraftStore } from '../pageDraftStore';

const PAGE_ID = 'page-1';
const PAGE = {
  id: PAGE_ID,
  updatedAt: '2027-01-11T14:00:00.000500Z',
  content: { title: 'Original' },
} as FunnelPageResponse;

async function createStore() {
  const { server } = await createTestSession();
  const queryClient = createQueryClient();
  queryClient.setQueryData(getPageOptions({ path: { page_id: PAGE_ID } }).queryKey, PAGE);
  const store = new PageDraftStore(queryClient, TEST_WORKSPACE_ID, 'test/');
  await new Promise<void>((resolve) => store.isRestored.addListener(resolve));
  const saveTitle = (title: string) => store.saveDraft(PAGE_ID, { ...PAGE.content, title });
  return { server, store, saveTitle, getContent: () => store.getContent(PAGE_ID) };
}

afterEach(() => jest.useRealTimers());

it('restores a draft after a restart', async () => {
  await (await createStore()).saveTitle('Mine');

  const { getContent } = await createStore();

  expect(getContent().title).toBe('Mine');
});

it.each([
  ['accepted', 200, []],
  ['for a deleted page', 404, []],
  ['refused for an expired session', 401, [`test/pageDraft/${PAGE_ID}`]],
])('stores only what is unsynced after a draft is %s', async (_outcome, status, expectedKeys) => {
  const { server, store, saveTitle } = await createStore();
  server.onPut().reply(status, status === 404 ? { code: 'not_found' } : { record: PAGE });
  server.onPost('/auth/refresh').reply(401);
  await saveTitle('Mine');

  await store.syncDrafts();

  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => key.includes('pageDraft'))).toEqual(expectedKeys);
});

it('keeps an edit that is made while an earlier one is being sent', async () => {
  const { server, store, saveTitle, getContent } = await createStore();
  server.onPut().replyOnce(async () => {
    await saveTitle('Second');
    return [200, { record: PAGE, conflict: false }];
  });
  await saveTitle('First');

  await store.syncDrafts();

  expect(getContent().title).toBe('Second');
});

it('shows the newer version after a conflict and keeps the rejected draft', async () => {
  const { server, store, saveTitle, getContent } = await createStore();
  const record = { ...PAGE, content: { ...PAGE.content, title: 'Newer' } };
  server.onPut().reply(200, { record, conflict: true });
  await saveTitle('Mine');

  await store.syncDrafts();

  const rejectedDraft = store.drafts.getValue().get(PAGE_ID);
  expect([getContent().title, rejectedDraft?.content.title]).toEqual(['Newer', 'Mine']);
});

it('never dates an edit before the version that it changes', async () => {
  const { store, saveTitle } = await createStore();
  jest.useFakeTimers({ now: new Date('2027-01-11T13:00:00Z') });

  await saveTitle('Mine');

  expect(store.drafts.getValue().get(PAGE_ID)?.updatedAt).toBe(PAGE.updatedAt);
});
