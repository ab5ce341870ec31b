import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { usePublishing } from '@/components/funnels/usePublishing';
import { useDraftFlush } from '@/hooks/useDraftFlush';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePageDraft } from '@/hooks/usePageDrafts';
import type { FunnelPageResponse } from '@/services/api/generated';

import type { EditorStore } from './editorStore';

interface EditorHeaderProps {
  editor: EditorStore;
  page: FunnelPageResponse;
  /** The draft's title, which can be newer than `page.title`. */
  title: string;
}

export function EditorHeader({ editor, page, title }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation('funnels');
  const draft = usePageDraft(page.id);
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowScreen();
  // A state that wrapped would change the header's height with every autosave.
  const stateLabels = isNarrow ? 'shortSaveState' : 'saveState';
  const flushDrafts = useDraftFlush([page.id]);
  const publishing = usePublishing(page.funnelId, [page], ({ code, block }) =>
    editor.showProblem({ code, blockId: block?.id }),
  );

  function getSaveState(): 'offline' | 'saving' | 'saved' | 'changed' | 'live' {
    if (draft?.status === 'failed') return 'offline';
    if (draft?.status === 'waiting') return isOnline ? 'saving' : 'offline';
    if (!page.publishedUrl) return 'saved';
    return page.hasUnpublishedChanges ? 'changed' : 'live';
  }

  async function openPreview(): Promise<void> {
    if (await flushDrafts()) router.navigate(`/page/${page.id}/preview`);
  }

  return (
    <StackHeader
      // Beside the buttons, a narrow screen has room for only a few letters of the title.
      title={title && !isNarrow ? title : t('steps.position', { position: page.order + 1 })}
      maxTitleLineCount={1}
      subtitle={t(`${stateLabels}.${getSaveState()}`)}
      actions={
        <>
          <IconButton
            icon="eye-outline"
            label={t('preview.title')}
            variant="outlined"
            onPress={openPreview}
          />
          <Button
            label={t('publish.action')}
            isLoading={publishing.isPublishing}
            onPress={publishing.startPublishing}
          />
          {publishing.sheets}
        </>
      }
    />
  );
}
