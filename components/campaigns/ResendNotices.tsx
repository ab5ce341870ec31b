import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Notice } from '@/components/common/Notice';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  resendUnconfirmedMessagesMutation,
  retryCampaignMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import type { CampaignProps } from './campaignValues';

/** Offers to send the failed messages of a finished campaign again. */
export function ResendNotices({ campaign }: CampaignProps): ReactNode {
  if (campaign.status !== 'sent') return null;
  return (
    <>
      {campaign.retryableCount > 0 && <RefusedMessagesNotice campaign={campaign} />}
      {campaign.unconfirmedCount > 0 && <UnconfirmedMessagesNotice campaign={campaign} />}
    </>
  );
}

function RefusedMessagesNotice({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'resend' });
  const retryCampaign = useMutation({
    ...retryCampaignMutation(),
    onSuccess: () => showToast({ message: t('started') }),
  });

  function retryMessages(): void {
    if (!retryCampaign.isPending) retryCampaign.mutate({ path: { campaign_id: campaign.id } });
  }

  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      message={t('refused', { count: campaign.retryableCount })}
      action={{ label: t('retry'), onPress: retryMessages }}
    />
  );
}

function UnconfirmedMessagesNotice({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'resend' });
  const sheet = useDisclosure();
  const count = campaign.unconfirmedCount;
  const resendMessages = useMutation({
    ...resendUnconfirmedMessagesMutation(),
    onSuccess: () => {
      sheet.onClose();
      showToast({ message: t('started') });
    },
  });
  return (
    <>
      <Notice
        tone="amber"
        icon="help-circle-outline"
        message={t('unconfirmed', { count })}
        action={{ label: t('sendAgain'), onPress: sheet.onOpen }}
      />
      <ConfirmSheet
        {...sheet}
        icon="paper-plane-outline"
        tone="amber"
        title={t('confirmTitle', { count })}
        message={t('confirmMessage', { count })}
        confirmLabel={t('confirm')}
        isLoading={resendMessages.isPending}
        onConfirm={() => resendMessages.mutate({ path: { campaign_id: campaign.id } })}
      />
    </>
  );
}
