import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

export function NoBookingTypes(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'list' });
  return (
    <EmptyState
      icon="calendar-outline"
      tone="violet"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('create'), icon: 'add', onPress: () => router.push('/booking-type/new') }}
    />
  );
}
