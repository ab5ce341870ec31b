import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';

export function AccountCard({
  isConnected,
  children,
}: PropsWithChildren<{ isConnected: boolean }>): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'account' });
  const { currency } = useWorkspace();
  const tone = isConnected ? 'green' : 'slate';
  return (
    <RowGroup>
      <Row
        title={t('cardPayments')}
        subtitle={t('provider', { currency })}
        leading={<IconTile icon="card-outline" tone={tone} />}
        badge={<Badge label={t(isConnected ? 'connected' : 'notConnected')} tone={tone} />}
      />
      {children}
    </RowGroup>
  );
}
