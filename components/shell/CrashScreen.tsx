import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { TabHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('appName')} />
      <EmptyState
        icon="construct-outline"
        tone="red"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: retry }}
      />
    </Screen>
  );
}
