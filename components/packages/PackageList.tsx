import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChipBar, ToggleChip } from '@/components/common/Chip';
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
      <ChipBar>
        <ToggleChip
          label={t('active')}
          isSelected={!isArchived}
          onPress={() => setIsArchived(false)}
        />
        <ToggleChip
          label={t('archived')}
          isSelected={isArchived}
          onPress={() => setIsArchived(true)}
        />
      </ChipBar>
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
        trailing={
          <View className="items-end gap-0.5">
            <AppText variant="row">{formatMinorAmount(offer.priceMinor, workspace)}</AppText>
            <AppText variant="caption">
              {t('each', { amount: formatMinorAmount(sessionPriceMinor, workspace) })}
            </AppText>
          </View>
        }
        onPress={() => router.push(`/package/${offer.id}`)}
      />
    </Card>
  );
}
