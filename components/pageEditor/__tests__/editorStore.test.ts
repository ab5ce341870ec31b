import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestSession, TEST_WORKSPACE_ID } from '@/jest/testSession';
import type { FunnelPageResponse } from '@/services/api/generated';
import { getPageOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { createQueryClient } from '@/services/api/queryClient';
import { PageDraftStore } from '@/services/offline/pageDraftStore';

import { createBlock } from '../blocks';
import { EditorStore } from '../editorStore';

const PAGE_ID = 'page-1';
const PAGE = {
  id: PAGE_ID,
  updatedAt: '2027-01-11T14:00:00.000500Z',
  content: { title: 'Original', blocks: [createBlock('heading'), createBlock('text')] },
} as FunnelPageResponse;
const HEADING = PAGE.content.blocks[0]!;

async function createEditor() {
  const { server } = await createTestSession();
  const queryClient = createQueryClient();
  queryClient.setQueryData(getPageOptions({ path: { page_id: PAGE_ID } }).queryKey, PAGE);
  const store = new PageDraftStore(queryClient, TEST_WORKSPACE_ID, 'test/');
  await new Promise<void>((resolve) => store.isRestored.addListener(resolve));
  const getContent = () => store.getContent(PAGE_ID);
  const listTypes = () => getContent().blocks.map(({ type }) => type);
  return { server, store, editor: new EditorStore(store, PAGE_ID), getContent, listTypes };
}

afterEach(() => jest.useRealTimers());

describe('editing', () => {
  it('adds a block after the selected one', async () => {
    const { editor, listTypes } = await createEditor();
    editor.selectBlock(HEADING.id);

    editor.addBlock('image');

    expect(listTypes()).toEqual(['heading', 'image', 'text']);
  });

  it('keeps a duplicate when its original is deleted', async () => {
    const { editor, listTypes } = await createEditor();
    editor.duplicateBlock(HEADING);

    editor.deleteBlock(HEADING.id);

    expect(listTypes()).toEqual(['heading', 'text']);
  });

  it('keeps the identity of the blocks that are not edited', async () => {
    const { editor, getContent } = await createEditor();

    editor.updateBlock(HEADING.id, 'props', { text: 'Hello' });

    expect(getContent().blocks[1]).toBe(PAGE.content.blocks[1]);
  });

  it('undoes consecutive keystrokes together', async () => {
    const { editor, getContent } = await createEditor();
    editor.updatePage({ title: 'H' });
    editor.updatePage({ title: 'Hi' });

    editor.undoEdit();

    expect(getContent().title).toBe('Original');
  });

  it('redoes an undone move', async () => {
    const { editor, listTypes } = await createEditor();
    editor.moveBlock(0, 1);
    editor.undoEdit();

    editor.redoEdit();

    expect(listTypes()).toEqual(['text', 'heading']);
  });
});

describe('drafts', () => {
  it('restores a draft after a restart', async () => {
    (await createEditor()).editor.updatePage({ title: 'Mine' });

    const { getContent } = await createEditor();

    expect(getContent().title).toBe('Mine');
  });

  it.each([
    ['accepted', 200, []],
    ['for a deleted page', 404, []],
    ['refused for an expired session', 401, [`test/pageDraft/${PAGE_ID}`]],
  ])('stores only what is unsynced after a draft is %s', async (_outcome, status, expectedKeys) => {
    const { server, store, editor } = await createEditor();
    server.onPut().reply(status, status === 404 ? { code: 'not_found' } : { record: PAGE });
    server.onPost('/auth/refresh').reply(401);
    editor.updatePage({ title: 'Mine' });

    await store.syncDrafts();

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.includes('pageDraft'))).toEqual(expectedKeys);
  });

  it('keeps an edit that is made while an earlier one is being sent', async () => {
    const { server, store, editor, getContent } = await createEditor();
    server.onPut().replyOnce(() => {
      editor.updatePage({ title: 'Second' });
      return [200, { record: PAGE, conflict: false }];
    });
    editor.updatePage({ title: 'First' });

    await store.syncDrafts();

    expect(getContent().title).toBe('Second');
  });

  it('shows the newer version after a conflict and keeps the rejected draft', async () => {
    const { server, store, editor, getContent } = await createEditor();
    const record = { ...PAGE, content: { ...PAGE.content, title: 'Newer' } };
    server.onPut().reply(200, { record, conflict: true });
    editor.updatePage({ title: 'Mine' });

    await store.syncDrafts();

    const rejectedDraft = store.drafts.getValue().get(PAGE_ID);
    expect([getContent().title, rejectedDraft?.content.title]).toEqual(['Newer', 'Mine']);
  });

  it('never dates an edit before the version that it changes', async () => {
    const { store, editor } = await createEditor();
    jest.useFakeTimers({ now: new Date('2027-01-11T13:00:00Z') });

    editor.updatePage({ title: 'Mine' });

    expect(store.drafts.getValue().get(PAGE_ID)?.updatedAt).toBe(PAGE.updatedAt);
  });
});
