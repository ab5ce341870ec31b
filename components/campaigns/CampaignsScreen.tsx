import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { FilterChips } from '@/components/common/FilterChips';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listCampaignsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { CampaignCard } from './CampaignCard';

const FILTERS = ['all', 'draft', 'scheduled', 'sent'] as const;

export function CampaignsScreen(): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'list' });
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const status = filter === 'all' ? undefined : filter;
  const query = usePagedQuery(listCampaignsOptions({ query: { status } }));
  const openNewCampaign = (): void => router.push('/campaigns/new');
  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={t('subtitle')}
        actions={
          <IconButton icon="add" label={t('add')} variant="primary" onPress={openNewCampaign} />
        }
      />
      <FilterChips
        values={FILTERS}
        value={filter}
        onChange={setFilter}
        getLabel={(name) => t(`filters.${name}`)}
      />
      <PagedList
        query={query}
        subject={t('subject')}
        renderItem={(campaign) => <CampaignCard campaign={campaign} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            tone="amber"
            title={t(`emptyTitles.${filter}`)}
            message={t('emptyMessage')}
            action={{ label: t('create'), icon: 'add', onPress: openNewCampaign }}
            secondaryAction={status && { label: t('showAll'), onPress: () => setFilter('all') }}
          />
        }
      />
    </Screen>
  );
}
