import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { RetryNotice } from '@/components/common/RetryNotice';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  getAppointmentFeedOptions,
  publishAppointmentFeedMutation,
  revokeAppointmentFeedMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { copyText } from '@/services/clipboard';

export function AppointmentFeedSection(): ReactNode {
  const { t } = useTranslation(['availability', 'common']);
  const query = useQuery(getAppointmentFeedOptions());
  const url = query.data?.url;
  const revokeSheet = useDisclosure();
  const publishFeed = useMutation(publishAppointmentFeedMutation());
  const revokeFeed = useMutation({
    ...revokeAppointmentFeedMutation(),
    onSuccess: revokeSheet.onClose,
  });
  return (
    <Section title={t('feed.title')}>
      {query.isLoadingError && (
        <RetryNotice message={t('feed.loadFailed')} onRetry={query.refetch} />
      )}
      <RowGroup>
        <SwitchRow
          label={t('feed.switch')}
          subtitle={t('feed.switchHint')}
          leading={<IconTile icon="link-outline" tone="violet" />}
          value={Boolean(url)}
          isDisabled={!query.data || publishFeed.isPending}
          onChange={(isEnabled) => (isEnabled ? publishFeed.mutate({}) : revokeSheet.onOpen())}
        />
        {url ? (
          <Row
            title={t('common:link.copy')}
            titleColor="blue"
            subtitle={t('feed.copyHint')}
            trailing={<Icon name="copy-outline" color="blue" />}
            onPress={() => void copyText(url)}
          />
        ) : null}
      </RowGroup>
      <ConfirmSheet
        {...revokeSheet}
        icon="unlink-outline"
        title={t('feed.revokeTitle')}
        message={t('feed.revokeMessage')}
        confirmLabel={t('feed.revoke')}
        isLoading={revokeFeed.isPending}
        onConfirm={() => revokeFeed.mutate({})}
      />
    </Section>
  );
}
