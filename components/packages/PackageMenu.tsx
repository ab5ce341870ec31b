import { useMutation } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/ActionSheet';
import { MoreMenu } from '@/components/common/MoreMenu';
import type { PackageResponse } from '@/services/api/generated';
import { setPackageArchivedMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

export function PackageMenu({ offer }: { offer: PackageResponse }): ReactNode {
  const { t } = useTranslation(['payments', 'common']);
  const archival = useMutation({
    ...setPackageArchivedMutation(),
    onSuccess: ({ archivedAt }) => {
      const undo = { label: t('common:actions.undo'), onPress: () => setArchived(false) };
      showToast(
        archivedAt
          ? { message: t('packages.archivedToast'), action: undo }
          : { message: t('packages.restoredToast') },
      );
    },
  });

  function setArchived(isArchived: boolean): void {
    archival.mutate({ path: { package_id: offer.id }, body: { isArchived } });
  }

  const actions: SheetAction[] = [
    {
      label: t('common:link.open'),
      icon: 'open-outline',
      tone: 'blue',
      onPress: () => void openBrowserAsync(offer.url),
    },
    offer.archivedAt
      ? {
          label: t('packages.restore'),
          icon: 'arrow-undo-outline',
          tone: 'green',
          onPress: () => setArchived(false),
        }
      : {
          label: t('packages.archive'),
          icon: 'archive-outline',
          tone: 'red',
          onPress: () => setArchived(true),
        },
  ];
  return <MoreMenu title={offer.name} actions={actions} />;
}
