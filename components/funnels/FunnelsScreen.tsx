import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { FilterChips } from '@/components/common/FilterChips';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { NoFilterResults } from '@/components/common/NoFilterResults';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listFunnelsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { FunnelCard } from './FunnelCard';

const FILTERS = ['all', 'published', 'draft', 'archived'] as const;

export function FunnelsScreen(): ReactNode {
  const { t } = useTranslation('funnels');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = usePagedQuery(
    listFunnelsOptions({ query: { status: filter === 'all' ? undefined : filter } }),
  );
  const openTemplatePicker = (): void => router.push('/funnels/new');
  return (
    <Screen>
      <StackHeader
        title={t('list.title')}
        subtitle={t('list.subtitle')}
        actions={
          <>
            <IconButton
              icon="globe-outline"
              label={t('domains.title')}
              variant="outlined"
              onPress={() => router.push('/settings/domains')}
            />
            <IconButton
              icon="add"
              label={t('list.new')}
              variant="primary"
              onPress={openTemplatePicker}
            />
          </>
        }
      />
      <FilterChips
        values={FILTERS}
        value={filter}
        onChange={setFilter}
        getLabel={(option) => t(`list.filters.${option}`)}
      />
      <PagedList
        query={query}
        subject={t('list.subject')}
        renderItem={(funnel) => <FunnelCard funnel={funnel} />}
        empty={
          filter === 'all' ? (
            <EmptyState
              icon="funnel-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={{ label: t('templates.title'), icon: 'add', onPress: openTemplatePicker }}
            />
          ) : (
            <NoFilterResults
              title={t(`list.noMatches.${filter}`)}
              message={t('list.noMatchesMessage')}
              clearLabel={t('list.showAll')}
              onClear={() => setFilter('all')}
            />
          )
        }
      />
    </Screen>
  );
}
