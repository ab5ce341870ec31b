import { t } from 'i18next';
import { useSyncExternalStore } from 'react';

import type { PageContentOutput, PublishProblem } from '@/services/api/generated';
import type { PageDraftStore } from '@/services/offline/pageDraftStore';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';
import { moveItem } from '@/utils/moveItem';
import { ObservableValue } from '@/utils/ObservableValue';

import { type Block, type BlockType, createBlock } from './blocks';

// The server refuses a draft with more blocks.
const MAX_BLOCK_COUNT = 200;
const MAX_UNDO_COUNT = 100;
// Edits to one property within this time, such as typing, are undone together.
const EDIT_GROUP_TIMEOUT_MS = 1500;

export interface ProblemTarget {
  code: PublishProblem['code'];
  blockId?: string;
}

interface EditorState {
  selectedBlockId: string | null;
  openTool: 'palette' | 'theme' | 'settings' | null;
  /** The publishing problem that the user jumped to. The next edit clears it. */
  problemCode: PublishProblem['code'] | null;
  undoStack: PageContentOutput[];
  redoStack: PageContentOutput[];
}

/** The selection and history of one open editor. The content is in the PageDraftStore. */
export class EditorStore {
  readonly state = new ObservableValue<EditorState>({
    selectedBlockId: null,
    openTool: null,
    problemCode: null,
    undoStack: [],
    redoStack: [],
  });
  private lastEdit: { groupKey: string; time: number } | null = null;

  constructor(
    private readonly draftStore: PageDraftStore,
    private readonly pageId: string,
  ) {}

  selectBlock(selectedBlockId: string | null): void {
    this.updateState({ selectedBlockId, openTool: null, problemCode: null });
  }

  setOpenTool(openTool: EditorState['openTool']): void {
    this.updateState({ openTool, problemCode: null });
  }

  showProblem({ code, blockId }: ProblemTarget): void {
    const pageTool = code === 'page_empty' ? 'palette' : 'settings';
    this.updateState({
      selectedBlockId: blockId ?? null,
      openTool: blockId ? null : pageTool,
      problemCode: code,
    });
  }

  updatePage(changes: Partial<Omit<PageContentOutput, 'blocks'>>): void {
    this.applyEdit(changes, Object.keys(changes).join());
  }

  updateBlock<Part extends 'props' | 'style'>(
    blockId: string,
    part: Part,
    changes: Partial<Block[Part]>,
  ): void {
    const blocks = this.getBlocks().map((block) =>
      block.id === blockId ? { ...block, [part]: { ...block[part], ...changes } } : block,
    );
    this.applyEdit({ blocks }, `${blockId}:${Object.keys(changes).join()}`);
  }

  /** Adds a block after the selected one, or at the end. */
  addBlock(type: BlockType): void {
    const blocks = this.getBlocks();
    const { selectedBlockId } = this.state.getValue();
    const previousBlock = blocks.find(({ id }) => id === selectedBlockId) ?? blocks.at(-1);
    this.insertBlock(createBlock(type, previousBlock), previousBlock);
  }

  duplicateBlock(block: Block): void {
    this.insertBlock({ ...block, id: createId() }, block);
  }

  deleteBlock(blockId: string): void {
    this.applyEdit({ blocks: this.getBlocks().filter(({ id }) => id !== blockId) });
    this.selectBlock(null);
  }

  moveBlock(fromIndex: number, toIndex: number): void {
    if (fromIndex !== toIndex)
      this.applyEdit({ blocks: moveItem(this.getBlocks(), fromIndex, toIndex) });
  }

  undoEdit(): void {
    this.restoreVersion('undoStack', 'redoStack');
  }

  redoEdit(): void {
    this.restoreVersion('redoStack', 'undoStack');
  }

  private insertBlock(block: Block, previousBlock: Block | undefined): void {
    const blocks = [...this.getBlocks()];
    if (blocks.length >= MAX_BLOCK_COUNT) {
      showToast({
        message: t('funnels:editor.pageFull', { maxCount: MAX_BLOCK_COUNT }),
        isError: true,
      });
      return;
    }
    blocks.splice(blocks.findIndex(({ id }) => id === previousBlock?.id) + 1, 0, block);
    this.applyEdit({ blocks });
    this.selectBlock(block.id);
  }

  private applyEdit(changes: Partial<PageContentOutput>, groupKey: string = createId()): void {
    const content = this.draftStore.getContent(this.pageId);
    const { undoStack } = this.state.getValue();
    const continuesGroup =
      this.lastEdit?.groupKey === groupKey &&
      Date.now() - this.lastEdit.time < EDIT_GROUP_TIMEOUT_MS;
    this.lastEdit = { groupKey, time: Date.now() };
    void this.draftStore.saveDraft(this.pageId, { ...content, ...changes });
    this.updateState({
      undoStack: continuesGroup ? undoStack : [content, ...undoStack].slice(0, MAX_UNDO_COUNT),
      redoStack: [],
      problemCode: null,
    });
  }

  private restoreVersion(source: 'undoStack' | 'redoStack', target: typeof source): void {
    const state = this.state.getValue();
    const [version, ...remainingVersions] = state[source];
    if (!version) return;
    const content = this.draftStore.getContent(this.pageId);
    this.lastEdit = null;
    void this.draftStore.saveDraft(this.pageId, version);
    this.updateState({ [source]: remainingVersions, [target]: [content, ...state[target]] });
  }

  private getBlocks(): Block[] {
    return this.draftStore.getContent(this.pageId).blocks;
  }

  private updateState(changes: Partial<EditorState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}

export function useEditorState({ state }: EditorStore): EditorState {
  return useSyncExternalStore(state.addListener, state.getValue);
}
