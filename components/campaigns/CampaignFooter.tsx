import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ScreenFooter } from '@/components/common/Screen';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  cancelCampaignMutation,
  unscheduleCampaignMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import type { CampaignProps } from './campaignValues';

export function CampaignFooter({ campaign }: CampaignProps): ReactNode {
  if (campaign.status !== 'scheduled' && campaign.status !== 'sending') return null;
  return (
    <ScreenFooter>
      <CancelButton campaign={campaign} />
      {campaign.status === 'scheduled' && <UnscheduleButton campaign={campaign} />}
    </ScreenFooter>
  );
}

function CancelButton({ campaign }: CampaignProps): ReactNode {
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

function UnscheduleButton({ campaign }: CampaignProps): ReactNode {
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
