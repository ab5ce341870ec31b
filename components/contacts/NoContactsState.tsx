import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

export function NoContactsState(): ReactNode {
  const { t } = useTranslation('segments');
  return (
    <EmptyState
      icon="people-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('list.import'),
        icon: 'cloud-upload-outline',
        onPress: () => router.push('/import'),
      }}
      secondaryAction={{ label: t('list.addByHand'), onPress: () => router.push('/contact/new') }}
    />
  );
}
