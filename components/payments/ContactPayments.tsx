import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { GrantPackageSheet } from '@/components/packages/GrantPackageSheet';
import { PurchaseCard } from '@/components/packages/PurchaseCard';
import { useAllPages } from '@/hooks/useAllPages';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  listPackagePurchasesOptions,
  listPaymentsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

import { PaymentCard } from './PaymentCard';

/** The Payments tab of a contact: package balances, then payments. */
export function ContactPayments({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation('payments');
  const paymentsQuery = usePagedQuery(listPaymentsOptions({ query: { contactId } }));
  const purchasesQuery = useAllPages(listPackagePurchasesOptions({ query: { contactId } }));
  const grantSheet = useDisclosure();
  return (
    <>
      <PagedList
        query={paymentsQuery}
        subject={t('contact.subject')}
        header={
          <>
            {purchasesQuery.data?.map((purchase) => (
              <PurchaseCard key={purchase.id} purchase={purchase} />
            ))}
            <AddButton label={t('grant.title')} onPress={grantSheet.onOpen} />
          </>
        }
        renderItem={(payment) => <PaymentCard payment={payment} />}
        empty={
          <EmptyState
            icon="card-outline"
            tone="green"
            title={t('list.emptyTitle')}
            message={t('contact.emptyMessage')}
          />
        }
      />
      <GrantPackageSheet {...grantSheet} title={t('grant.title')} contactId={contactId} />
    </>
  );
}
