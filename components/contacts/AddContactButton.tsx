import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';

export function AddContactButton(): ReactNode {
  const { t } = useTranslation('segments');
  return (
    <IconButton
      icon="add"
      label={t('header.add')}
      variant="primary"
      onPress={() => router.push('/contact/new')}
    />
  );
}
