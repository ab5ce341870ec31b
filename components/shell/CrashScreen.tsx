import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { TabHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { useAdapters } from '@/context/AdaptersContext';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter?.recordError(error), [crashReporter, error]);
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
