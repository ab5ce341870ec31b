import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';

import { type EditorStore, useEditorState } from './editorStore';

export function HistoryButtons({ editor }: { editor: EditorStore }): ReactNode {
  const { t } = useTranslation('funnels');
  const { undoStack, redoStack } = useEditorState(editor);
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('editor.undo')}
        color="primary"
        isDisabled={undoStack.length === 0}
        onPress={() => editor.undoEdit()}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('editor.redo')}
        color="primary"
        isDisabled={redoStack.length === 0}
        onPress={() => editor.redoEdit()}
      />
    </>
  );
}
