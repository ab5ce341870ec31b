import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useAdapters } from '@/context/AdaptersContext';
import { getPagePreviewOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { PageSkeleton } from './PageSkeleton';

export function PagePreviewScreen(): ReactNode {
  const { t } = useTranslation('funnels');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { WebView, apiUrl } = useAdapters();
  // Not cached, so that the next preview cannot start with an earlier draft.
  const query = useQuery({ ...getPagePreviewOptions({ path: { page_id: id } }), gcTime: 0 });
  return (
    <Screen>
      <StackHeader title={t('preview.title')} subtitle={t('preview.subtitle')} />
      <QueryContent query={query} subject={t('preview.subject')} skeleton={<PageSkeleton />}>
        {({ html }) => <WebView title={t('preview.title')} source={{ html, baseUrl: apiUrl }} />}
      </QueryContent>
    </Screen>
  );
}
