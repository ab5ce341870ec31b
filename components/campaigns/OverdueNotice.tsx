import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { sendCampaignMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import type { CampaignProps } from './campaignValues';
import { useAudience } from './useAudience';

export function OverdueNotice({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'overdue' });
  const sheet = useDisclosure();
  const isOwner = useWorkspace().role === 'owner';
  const audience = useAudience(campaign);
  const sendCampaign = useMutation({ ...sendCampaignMutation(), onSettled: sheet.onClose });
  return (
    <>
      <Notice
        tone="red"
        icon="alarm-outline"
        title={t('title')}
        message={t(isOwner ? 'message' : 'teamMessage')}
        action={isOwner ? { label: t('send'), onPress: sheet.onOpen } : undefined}
      />
      <ConfirmSheet
        {...sheet}
        icon="paper-plane-outline"
        tone="blue"
        title={t('confirmTitle')}
        message={audience.description}
        confirmLabel={t('confirm')}
        isLoading={sendCampaign.isPending}
        onConfirm={() => sendCampaign.mutate({ path: { campaign_id: campaign.id } })}
      />
    </>
  );
}
