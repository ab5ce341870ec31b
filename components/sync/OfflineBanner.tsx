import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View role="status" className="min-h-11 flex-row items-center gap-2 bg-amber-tint px-4">
      <Icon name="cloud-offline-outline" color="amber" />
      <AppText variant="label" color="amber">
        {t('states.offlineTitle')}
      </AppText>
    </View>
  );
}
