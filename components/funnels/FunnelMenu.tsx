import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/ActionSheet';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { MoreMenu } from '@/components/common/MoreMenu';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FunnelResponse, FunnelStatus } from '@/services/api/generated';
import {
  archiveFunnelMutation,
  deleteFunnelMutation,
  unpublishFunnelMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

const CONFIRMED_ACTIONS = {
  unpublish: { icon: 'eye-off-outline', tone: 'amber' },
  archive: { icon: 'archive-outline', tone: 'amber' },
  delete: { icon: 'trash-outline', tone: 'red' },
} as const;

type ActionName = keyof typeof CONFIRMED_ACTIONS;

const ACTION_NAMES_BY_STATUS: Record<FunnelStatus, ActionName[]> = {
  published: ['unpublish', 'archive', 'delete'],
  draft: ['archive', 'delete'],
  archived: ['delete'],
};

export function FunnelMenu({ funnel }: { funnel: FunnelResponse }): ReactNode {
  const { t } = useTranslation('funnels');
  const confirmation = useDisclosure();
  const [actionName, setActionName] = useState<ActionName>('archive');
  const variables = { path: { funnel_id: funnel.id } };
  const mutations = {
    unpublish: useMutation({ ...unpublishFunnelMutation(), onSuccess: finishAction }),
    archive: useMutation({ ...archiveFunnelMutation(), onSuccess: finishAction }),
    delete: useMutation({ ...deleteFunnelMutation(), onSuccess: finishAction }),
  };
  const restoration = useMutation({
    ...unpublishFunnelMutation(),
    onSuccess: () => showToast({ message: t('menu.restored') }),
  });

  function finishAction(): void {
    confirmation.onClose();
    showToast({ message: t(`menu.${actionName}.done`) });
    if (actionName === 'delete') closeScreen();
  }

  const actions: SheetAction[] = [
    {
      label: t('menu.settings'),
      icon: 'settings-outline',
      tone: 'blue',
      onPress: () => router.push(`/funnels/${funnel.id}/settings`),
    },
  ];
  if (funnel.status === 'archived')
    actions.push({
      label: t('menu.restore'),
      icon: 'refresh',
      tone: 'green',
      onPress: () => restoration.mutate(variables),
    });
  for (const name of ACTION_NAMES_BY_STATUS[funnel.status])
    actions.push({
      ...CONFIRMED_ACTIONS[name],
      label: t(`menu.${name}.action`),
      onPress: () => {
        setActionName(name);
        confirmation.onOpen();
      },
    });

  return (
    <>
      <MoreMenu title={funnel.name} actions={actions} />
      <ConfirmSheet
        {...confirmation}
        {...CONFIRMED_ACTIONS[actionName]}
        title={t(`menu.${actionName}.title`)}
        message={t(`menu.${actionName}.message`)}
        confirmLabel={t(`menu.${actionName}.action`)}
        isLoading={mutations[actionName].isPending}
        onConfirm={() => mutations[actionName].mutate(variables)}
      />
    </>
  );
}
