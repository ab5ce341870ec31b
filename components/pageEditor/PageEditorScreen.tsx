import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { usePageDraftStore } from '@/hooks/usePageDrafts';
import type { PublishProblem } from '@/services/api/generated';
import {
  getPageOptions,
  listPageThemesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

import { PageEditor } from './PageEditor';
import { PAGE_FONT_ASSETS } from './pageFonts';
import { PageSkeleton } from './PageSkeleton';

type EditorParameters = { id: string; problemCode?: PublishProblem['code']; blockId?: string };

export function PageEditorScreen(): ReactNode {
  const { t } = useTranslation('funnels');
  const { id, problemCode, blockId } = useLocalSearchParams<EditorParameters>();
  const pageQuery = useQuery(getPageOptions({ path: { page_id: id } }));
  const themesQuery = useQuery(listPageThemesOptions());
  const { isRestored } = usePageDraftStore();
  const areDraftsRestored = useSyncExternalStore(isRestored.addListener, isRestored.getValue);
  const [areFontsLoaded, fontError] = useFonts(PAGE_FONT_ASSETS);
  const isReady = areDraftsRestored && (areFontsLoaded || fontError !== null);

  const query = {
    data:
      isReady && pageQuery.data && themesQuery.data
        ? { page: pageQuery.data, themes: themesQuery.data }
        : undefined,
    error: pageQuery.error ?? themesQuery.error,
    refetch: () => Promise.all([pageQuery.refetch(), themesQuery.refetch()]),
  };
  return (
    <QueryScreen
      query={query}
      title={t('editor.title')}
      subject={t('editor.subject')}
      skeleton={<PageSkeleton />}
    >
      {(data) => (
        <PageEditor
          key={id}
          {...data}
          initialProblem={problemCode && { code: problemCode, blockId }}
        />
      )}
    </QueryScreen>
  );
}
