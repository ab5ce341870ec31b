import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listAutomationsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { AutomationCard } from './AutomationCard';

function openPresets(): void {
  router.push('/automations/new');
}

export function AutomationsScreen(): ReactNode {
  const { t } = useTranslation('automations');
  return (
    <Screen>
      <StackHeader
        title={t('list.title')}
        subtitle={t('list.subtitle')}
        actions={
          <IconButton icon="add" label={t('new.title')} variant="primary" onPress={openPresets} />
        }
      />
      <PagedList
        query={usePagedQuery(listAutomationsOptions())}
        subject={t('list.subject')}
        renderItem={(automation) => <AutomationCard automation={automation} />}
        empty={
          <EmptyState
            icon="flash-outline"
            tone="violet"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.create'), icon: 'add', onPress: openPresets }}
          />
        }
      />
    </Screen>
  );
}
