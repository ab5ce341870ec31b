import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  cancelCampaignMutation,
  retryCampaignMutation,
  sendCampaignMutation,
  unscheduleCampaignMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import type { CampaignProps } from './campaignValues';
import { useAudience } from './useAudience';

export function CancelButton({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'cancel' });
  const phase = campaign.startedAt ? 'sending' : 'scheduled';
  const sheet = useDisclosure();
  const cancelCampaign = useMutation({ ...cancelCampaignMutation(), onSettled: sheet.onClose });
  return (
    <>
      <Button label={t(`${phase}.button`)} variant="danger" onPress={sheet.onOpen} />
      <ConfirmSheet
        {...sheet}
        icon="stop-circle-outline"
        title={t(`${phase}.title`)}
        message={t(`${phase}.message`)}
        cancelLabel={t(`${phase}.keep`)}
        confirmLabel={t(`${phase}.confirm`)}
        isLoading={cancelCampaign.isPending}
        onConfirm={() => cancelCampaign.mutate({ path: { campaign_id: campaign.id } })}
      />
    </>
  );
}

export function UnscheduleButton({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation(['campaigns', 'common']);
  const unscheduleCampaign = useMutation({
    ...unscheduleCampaignMutation(),
    onSuccess: () => showToast({ message: t('scheduled.unscheduled') }),
  });
  return (
    <Button
      label={t('common:actions.edit')}
      icon="create-outline"
      isLoading={unscheduleCampaign.isPending}
      onPress={() => unscheduleCampaign.mutate({ path: { campaign_id: campaign.id } })}
    />
  );
}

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

export function RetryNotice({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'report' });
  const retryCampaign = useMutation(retryCampaignMutation());
  const action = {
    label: t('retry'),
    onPress: () => retryCampaign.mutate({ path: { campaign_id: campaign.id } }),
  };
  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      message={t('retryable', { count: campaign.retryableCount })}
      action={retryCampaign.isPending ? undefined : action}
    />
  );
}
