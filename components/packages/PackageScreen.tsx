import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ListHeading } from '@/components/common/ListHeading';
import { Notice } from '@/components/common/Notice';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { DetailTitle } from '@/components/detail/DetailTitle';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { PackageResponse } from '@/services/api/generated';
import { listPackagePurchasesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatMinorAmount } from '@/utils/money';

import { PackageFooter } from './PackageFooter';
import { PackageLoader } from './PackageLoader';
import { PackageMenu } from './PackageMenu';
import { PurchaseCard } from './PurchaseCard';

export function PackageScreen(): ReactNode {
  return <PackageLoader>{(offer) => <PackageView offer={offer} />}</PackageLoader>;
}

function PackageView({ offer }: { offer: PackageResponse }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'packages' });
  const workspace = useWorkspace();
  const purchasesQuery = usePagedQuery(
    listPackagePurchasesOptions({ query: { packageId: offer.id } }),
  );
  const contents = t('contents', { sessionCount: offer.sessionCount, name: offer.bookingTypeName });
  return (
    <Screen>
      <StackHeader
        title={t('title')}
        actions={
          <>
            <IconButton
              icon="create-outline"
              label={t('edit')}
              variant="outlined"
              onPress={() => router.push(`/package/${offer.id}/edit`)}
            />
            <PackageMenu offer={offer} />
          </>
        }
      >
        <DetailTitle
          title={offer.name}
          subtitle={`${formatMinorAmount(offer.priceMinor, workspace)} · ${contents}`}
        />
      </StackHeader>
      <PagedList
        query={purchasesQuery}
        subject={t('clientsSubject')}
        header={
          <>
            <SaleNotice offer={offer} />
            <ListHeading title={t('clients')} />
          </>
        }
        renderItem={(purchase) => <PurchaseCard purchase={purchase} showsContact />}
        empty={
          <EmptyState
            icon="people-outline"
            tone="violet"
            title={t('noClientsTitle')}
            message={t('noClientsMessage')}
          />
        }
      />
      <PackageFooter offer={offer} />
    </Screen>
  );
}

/** Says why clients cannot buy the package, if they cannot. */
function SaleNotice({ offer }: { offer: PackageResponse }): ReactNode {
  const { t } = useTranslation('payments');
  const { paymentAccountId } = useWorkspace();
  if (!offer.isOnSale)
    return (
      <Notice
        tone="amber"
        icon="archive-outline"
        message={t(offer.archivedAt ? 'packages.archivedNotice' : 'packages.typeArchivedNotice')}
      />
    );
  if (paymentAccountId) return null;
  return (
    <Notice
      tone="amber"
      icon="card-outline"
      message={t('packages.notConnectedNotice')}
      action={{ label: t('account.connect'), onPress: () => router.push('/settings/payments') }}
    />
  );
}
