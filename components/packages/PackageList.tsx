import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ArchiveFilter } from '@/components/common/ArchiveFilter';
import { Card } from '@/components/common/Card';
import { CardFooter } from '@/components/common/CardFooter';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { PackageResponse } from '@/services/api/generated';
import { listPackagesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatMinorAmount } from '@/utils/money';

import { NoPackages } from './NoPackages';

export function PackageList(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'packages' });
  const [isArchived, setIsArchived] = useState(false);
  const query = usePagedQuery(listPackagesOptions({ query: { archived: isArchived } }));
  const empty = isArchived ? (
    <EmptyState
      icon="archive-outline"
      tone="slate"
      title={t('noArchivedTitle')}
      message={t('noArchivedMessage')}
    />
  ) : (
    <NoPackages onCreate={() => router.push('/package/new')} />
  );
  return (
    <>
      <ArchiveFilter isArchived={isArchived} onChange={setIsArchived} />
      <PagedList
        query={query}
        subject={t('subject')}
        renderItem={(offer) => <PackageCard offer={offer} />}
        empty={empty}
      />
    </>
  );
}

function PackageCard({ offer }: { offer: PackageResponse }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'packages' });
  const workspace = useWorkspace();
  const sessionPriceMinor = Math.round(offer.priceMinor / offer.sessionCount);
  return (
    <Card>
      <Row
        title={offer.name}
        subtitle={t('contents', { sessionCount: offer.sessionCount, name: offer.bookingTypeName })}
        leading={<IconTile icon="albums-outline" tone={offer.isOnSale ? 'violet' : 'slate'} />}

        onPress={() => router.push(`/package/${offer.id}`)}
      />
      <CardFooter>
        <AppText variant="row">{formatMinorAmount(offer.priceMinor, workspace)}</AppText>
        <AppText variant="caption">
          {t('each', { amount: formatMinorAmount(sessionPriceMinor, workspace) })}
        </AppText>
      </CardFooter>
    </Card>
  );
}
