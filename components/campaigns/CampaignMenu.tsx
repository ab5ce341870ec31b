import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/ActionSheet';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { MoreMenu } from '@/components/common/MoreMenu';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  createCampaignMutation,
  deleteCampaignMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { type CampaignProps, getDraftValues } from './campaignValues';

export function CampaignMenu({
  campaign,
  extraActions,
}: CampaignProps & { extraActions: SheetAction[] }): ReactNode {
  const { t } = useTranslation(['campaigns', 'common']);
  const deleteSheet = useDisclosure();
  const createCopy = useMutation(createCampaignMutation());
  const deleteCampaign = useMutation({
    ...deleteCampaignMutation(),
    onSuccess: () => {
      deleteSheet.onClose();
      showToast({ message: t('menu.deleted') });
      closeScreen();
    },
  });

  function duplicateCampaign(): void {
    const id = createId();
    const name = t('menu.copyName', { name: campaign.name }).slice(0, MAX_SHORT_TEXT_LENGTH);
    const body = {
      ...getDraftValues(campaign),
      id,
      name,
      channel: campaign.channel,
      scheduledAt: null,
    };
    createCopy.mutate({ body }, { onSuccess: () => router.replace(`/campaigns/${id}`) });
  }

  const actions: SheetAction[] = [
    ...extraActions,
    { label: t('menu.duplicate'), icon: 'copy-outline', tone: 'blue', onPress: duplicateCampaign },
  ];
  if (!campaign.startedAt)
    actions.push({
      label: t('common:actions.delete'),
      icon: 'trash-outline',
      tone: 'red',
      onPress: deleteSheet.onOpen,
    });

  return (
    <>
      <MoreMenu title={campaign.name} actions={actions} />
      <ConfirmSheet
        {...deleteSheet}
        icon="trash-outline"
        title={t('menu.deleteTitle')}
        message={t('menu.deleteMessage')}
        confirmLabel={t('menu.delete')}
        isLoading={deleteCampaign.isPending}
        onConfirm={() => deleteCampaign.mutate({ path: { campaign_id: campaign.id } })}
      />
    </>
  );
}
