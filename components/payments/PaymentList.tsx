import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { FilterChips } from '@/components/common/FilterChips';
import { NoFilterResults } from '@/components/common/NoFilterResults';
import { Notice } from '@/components/common/Notice';
import { PagedList } from '@/components/common/PagedList';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  getPaymentSummaryOptions,
  listPaymentsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

import { PaymentCard } from './PaymentCard';

const FILTERS = ['all', 'refund_failed', 'paid', 'unpaid', 'refunded'] as const;

export function PaymentList({ initialFilter }: { initialFilter?: string }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'list' });
  const [filter, setFilter] = useState(FILTERS.find((value) => value === initialFilter) ?? 'all');
  const query = usePagedQuery(
    listPaymentsOptions({ query: { filter: filter === 'all' ? undefined : filter } }),
  );
  const failedRefundCount = useQuery(getPaymentSummaryOptions()).data?.failedRefundCount ?? 0;
  const hasPayments = filter !== 'all' || query.data?.pages[0]?.items.length !== 0;
  const visibleFilters = FILTERS.filter(
    (value) => value !== 'refund_failed' || value === filter || failedRefundCount > 0,
  );

  const failedRefundNotice = (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      message={t('failedRefunds', { count: failedRefundCount })}
      action={{ label: t('review'), onPress: () => setFilter('refund_failed') }}
    />
  );
  const noMatches = (
    <NoFilterResults
      title={t('noMatchesTitle', { filter: t(`filters.${filter}`) })}
      message={t('noMatchesMessage')}
      clearLabel={t('showAll')}
      onClear={() => setFilter('all')}
    />
  );
  return (
    <>
      {hasPayments && (
        <FilterChips
          values={visibleFilters}
          value={filter}
          onChange={setFilter}
          getLabel={(value) => t(`filters.${value}`)}
        />
      )}
      <PagedList
        query={query}
        subject={t('subject')}
        header={filter === 'all' && failedRefundCount > 0 ? failedRefundNotice : undefined}
        renderItem={(payment) => <PaymentCard payment={payment} showsContact />}
        empty={filter === 'all' ? <NoPayments /> : noMatches}
      />
    </>
  );
}

function NoPayments(): ReactNode {
  const { t } = useTranslation('payments');
  const { paymentAccountId } = useWorkspace();
  const connectAction = {
    label: t('account.setUp'),
    onPress: () => router.push('/settings/payments'),
  };
  const sellAction = { label: t('packages.create'), onPress: () => router.push('/package/new') };
  return (
    <EmptyState
      icon="card-outline"
      tone="green"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={paymentAccountId ? sellAction : connectAction}
    />
  );
}
