import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

export function NoPackages({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'packages' });
  return (
    <EmptyState
      icon="albums-outline"
      tone="violet"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('create'), icon: 'add', onPress: onCreate }}
    />
  );
}
