import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { DomainResponse } from '@/services/api/generated';
import { listDomainsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import { AddDomainSheet } from './AddDomainSheet';
import { DOMAIN_TONES, DomainSheet } from './DomainSheet';

export function DomainsScreen(): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'domains' });
  const isOwner = useWorkspace().role === 'owner';
  const isNarrow = useIsNarrowScreen();
  const query = usePagedQuery(listDomainsOptions());
  const addSheet = useDisclosure();
  const detailSheet = useDisclosure();
  const [openedDomain, setOpenedDomain] = useState<DomainResponse>();
  const currentDomain =
    flattenPages(query.data).find(({ id }) => id === openedDomain?.id) ?? openedDomain;

  function openDomain(domain: DomainResponse): void {
    addSheet.onClose();
    setOpenedDomain(domain);
    detailSheet.onOpen();
  }

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={t('subtitle')}
        actions={
          isOwner && (
            <IconButton icon="add" label={t('add')} variant="primary" onPress={addSheet.onOpen} />
          )
        }
      />
      <PagedList
        query={query}
        subject={t('subject')}
        header={
          isOwner ? undefined : (
            <Notice tone="amber" icon="lock-closed-outline" message={t('teamLimits')} />
          )
        }
        renderItem={(domain) => (
          <Card>
            <Row
              title={domain.hostname}
              subtitle={t(`summary.${domain.status}`)}
              leading={
                !isNarrow && <IconTile icon="globe-outline" tone={DOMAIN_TONES[domain.status]} />
              }
              badge={
                <Badge label={t(`status.${domain.status}`)} tone={DOMAIN_TONES[domain.status]} />
              }
              onPress={() => openDomain(domain)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="globe-outline"
            tone="sky"
            title={t('emptyTitle')}
            message={t(isOwner ? 'emptyMessage' : 'ownerOnly')}
            action={
              isOwner ? { label: t('connect'), icon: 'add', onPress: addSheet.onOpen } : undefined
            }
          />
        }
      />
      <AddDomainSheet {...addSheet} onAdded={openDomain} />
      {currentDomain && <DomainSheet {...detailSheet} domain={currentDomain} />}
    </Screen>
  );
}
