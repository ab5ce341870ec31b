import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import type { FunnelResponse } from '@/services/api/generated';
import { copyText } from '@/services/clipboard';

import { formatDisplayUrl } from './funnelText';

export function FunnelAddressCard({ funnel }: { funnel: FunnelResponse }): ReactNode {
  const { t } = useTranslation(['funnels', 'common']);
  const { domain, status, url } = funnel;
  const isLive = status === 'published';
  return (
    <>
      <Card>
        <Row
          title={t(`detail.address.${status}`)}
          subtitle={formatDisplayUrl(url)}
          leading={
            <IconTile
              icon={isLive ? 'globe-outline' : 'eye-off-outline'}
              tone={isLive ? 'green' : 'slate'}
            />
          }
          onPress={() => router.push(`/funnels/${funnel.id}/settings`)}
          action={
            isLive && (
              <IconButton
                icon="copy-outline"
                label={t('common:link.copy')}
                color="blue"
                onPress={() => void copyText(url)}
              />
            )
          }
        />
      </Card>
      {domain && domain.status !== 'verified' && (
        <Notice
          tone="amber"
          icon="warning-outline"
          message={t('problems.domain_unverified', { hostname: domain.hostname })}
          action={{ label: t('detail.fixDomain'), onPress: () => router.push('/settings/domains') }}
        />
      )}
    </>
  );
}
