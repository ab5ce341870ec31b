import { TEST_WORKSPACE_ID } from '@/jest/testSession';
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
  const queryClient = createQueryClient();
  queryClient.setQueryData(getPageOptions({ path: { page_id: PAGE_ID } }).queryKey, PAGE);
  const store = new PageDraftStore(queryClient, TEST_WORKSPACE_ID, 'test/');
  await new Promise<void>((resolve) => store.isRestored.addListener(resolve));
  const getContent = () => store.getContent(PAGE_ID);
  const listTypes = () => getContent().blocks.map(({ type }) => type);
  return { editor: new EditorStore(store, PAGE_ID), getContent, listTypes };
}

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

it('stops adding blocks at 200', async () => {
  const { editor, getContent } = await createEditor();

  for (let count = 0; count < 200; count++) editor.addBlock('divider');

  expect(getContent().blocks).toHaveLength(200);
});
