import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import type { SheetControl } from '@/components/common/Sheet';
import { PhoneField } from '@/components/form/PhoneField';
import { getFieldErrors } from '@/services/api/errors';
import {
  getCurrentUserOptions,
  sendCampaignTestMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import type { CampaignProps } from './campaignValues';

export function TestMessageSheet({
  campaign,
  isOpen,
  onClose,
}: CampaignProps & SheetControl): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'test' });
  const email = useQuery(getCurrentUserOptions()).data?.email ?? t('yourAddress');
  const [phone, setPhone] = useState('');
  const sendTest = useMutation({
    ...sendCampaignTestMutation(),
    meta: { showsErrorInline: true, skipsRefetch: true },
    onSuccess: () => {
      onClose();
      showToast({ message: t('sent') });
    },
  });
  const phoneError = getFieldErrors(sendTest.error).phone;
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => {
        sendTest.reset();
        onClose();
      }}
      icon="paper-plane-outline"
      tone="blue"
      title={t('title')}
      message={t(`message.${campaign.channel}`, { email })}
      confirmLabel={t('send')}
      isLoading={sendTest.isPending}
      onConfirm={() => sendTest.mutate({ path: { campaign_id: campaign.id }, body: { phone } })}
    >
      {campaign.channel === 'sms' && (
        <PhoneField
          label={t('phone')}
          autoComplete="tel"
          value={phone}
          onChange={setPhone}
          error={phoneError}
        />
      )}
      {!phoneError && <ErrorNotice error={sendTest.error} />}
    </ConfirmSheet>
  );
}
