import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';

import type { ListedPageDraft } from './useSyncState';

export function PageDraftRow({ draft }: { draft: ListedPageDraft }): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <Row
      title={draft.content.title}
      subtitle={t(`pageDrafts.${draft.status}`)}
      leading={<IconTile icon="document-text-outline" tone="violet" />}
      onPress={() => router.push(`/page/${draft.pageId}`)}
    />
  );
}
