import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FunnelResponse } from '@/services/api/generated';

import { usePublishing } from './usePublishing';

export function FunnelFooter({ funnel }: { funnel: FunnelResponse }): ReactNode {
  const { t } = useTranslation(['funnels', 'common']);
  const shareSheet = useDisclosure();
  const isLive = funnel.status === 'published';
  const canPublish = !isLive || funnel.hasUnpublishedChanges;
  const publishing = usePublishing(funnel.id, funnel.steps, ({ pageId, code, block }) => {
    if (!pageId) return;
    router.push({
      pathname: '/page/[id]',
      params: { id: pageId, problemCode: code, blockId: block?.id },
    });
  });
  return (
    <ScreenFooter>
      {isLive && (
        <Button
          label={t('common:actions.share')}
          icon="share-outline"
          variant={canPublish ? 'secondary' : 'primary'}
          onPress={shareSheet.onOpen}
        />
      )}
      {canPublish && (
        <Button
          label={t(isLive ? 'publish.changes' : 'publish.action')}
          isLoading={publishing.isPublishing}
          onPress={publishing.startPublishing}
        />
      )}
      {publishing.sheets}
      <ShareLinkSheet
        {...shareSheet}
        title={funnel.name}
        message={t('publish.shareMessage')}
        url={funnel.url}
      />
    </ScreenFooter>
  );
}
