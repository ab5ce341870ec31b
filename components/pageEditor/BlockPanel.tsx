import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import type { FunnelPageResponse, PageTheme } from '@/services/api/generated';

import type { Block } from './blocks';
import { EditorPanel } from './EditorPanel';
import { type EditorStore, useEditorState } from './editorStore';
import { BlockFields } from './fields/BlockFields';
import { BlockStyleFields } from './fields/BlockStyleFields';

interface BlockPanelProps {
  editor: EditorStore;
  page: FunnelPageResponse;
  blocks: Block[];
  block: Block;
  theme: PageTheme;
}

export function BlockPanel({ editor, page, blocks, block, theme }: BlockPanelProps): ReactNode {
  const { t } = useTranslation('funnels');
  const { problemCode } = useEditorState(editor);
  const index = blocks.indexOf(block);
  return (
    <EditorPanel editor={editor} title={t(`blocks.${block.type}`)} contentKey={block.id}>
      {problemCode && (
        <Notice tone="red" icon="alert-circle-outline" message={t(`problems.${problemCode}`)} />
      )}
      <BlockFields
        type={block.type}
        values={block.props}
        onChange={(changes) => editor.updateBlock(block.id, 'props', changes)}
        colors={theme.surfaces[block.style.background]}
        funnelId={page.funnelId}
      />
      <Section title={t('fields.placement')}>
        <BlockStyleFields
          values={block.style}
          onChange={(changes) => editor.updateBlock(block.id, 'style', changes)}
          theme={theme}
        />
        <ButtonRow>
          <Button
            label={t('moveUp')}
            icon="arrow-up"
            variant="secondary"
            size="small"
            isDisabled={index === 0}
            onPress={() => editor.moveBlock(index, index - 1)}
          />
          <Button
            label={t('moveDown')}
            icon="arrow-down"
            variant="secondary"
            size="small"
            isDisabled={index === blocks.length - 1}
            onPress={() => editor.moveBlock(index, index + 1)}
          />
        </ButtonRow>
      </Section>
    </EditorPanel>
  );
}
