import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '@/components/common/ActionSheet';
import { Screen } from '@/components/common/Screen';
import { usePageDraftStore } from '@/hooks/usePageDrafts';
import type { FunnelPageResponse, PageTheme } from '@/services/api/generated';

import { BlockPanel } from './BlockPanel';
import { BLOCK_TILES, type BlockType } from './blocks';
import { PageCanvas } from './canvas/PageCanvas';
import { DraftNotice } from './DraftNotice';
import { EditorHeader } from './EditorHeader';
import { EditorPanel } from './EditorPanel';
import { EditorStore, type ProblemTarget, useEditorState } from './editorStore';
import { EditorToolbar } from './EditorToolbar';
import { PageSettingsSheet } from './PageSettingsSheet';
import { ThemeFields } from './ThemeFields';

interface PageEditorProps {
  page: FunnelPageResponse;
  themes: PageTheme[];
  initialProblem?: ProblemTarget;
}

export function PageEditor({ page, themes, initialProblem }: PageEditorProps): ReactNode {
  const { t } = useTranslation('funnels');
  const draftStore = usePageDraftStore();
  const [editor] = useState(() => {
    const store = new EditorStore(draftStore, page.id);
    if (initialProblem) store.showProblem(initialProblem);
    return store;
  });
  const { selectedBlockId, openTool } = useEditorState(editor);
  // Not page.content: the prop lags behind the query cache when a synced draft is removed.
  const content = useSyncExternalStore(draftStore.drafts.addListener, () =>
    draftStore.getContent(page.id),
  );
  const selectedBlock = content.blocks.find(({ id }) => id === selectedBlockId);
  const theme = themes.find(({ id }) => id === content.themeId) ?? themes[0];
  if (!theme) throw new Error('themes is empty');

  return (
    <Screen>
      <EditorHeader editor={editor} page={page} title={content.title} />
      <DraftNotice pageId={page.id} />
      <View className="flex-1 overflow-hidden">
        <PageCanvas
          editor={editor}
          content={content}
          theme={theme}
          selectedBlockId={selectedBlock?.id ?? null}
        />
        {!selectedBlock && openTool !== 'theme' && <EditorToolbar editor={editor} />}
        {selectedBlock && (
          <BlockPanel
            editor={editor}
            page={page}
            blocks={content.blocks}
            block={selectedBlock}
            theme={theme}
          />
        )}
        {openTool === 'theme' && (
          <EditorPanel editor={editor} title={t('theme.title')}>
            <ThemeFields
              editor={editor}
              themes={themes}
              theme={theme}
              fontPair={content.fontPair ?? theme.fontPair}
            />
          </EditorPanel>
        )}
      </View>
      <ActionSheet
        isOpen={openTool === 'palette'}
        onClose={() => editor.setOpenTool(null)}
        title={t('editor.addBlock')}
        actions={(Object.keys(BLOCK_TILES) as BlockType[]).map((type) => ({
          ...BLOCK_TILES[type],
          label: t(`blocks.${type}`),
          onPress: () => editor.addBlock(type),
        }))}
      />
      <PageSettingsSheet editor={editor} content={content} />
    </Screen>
  );
}
