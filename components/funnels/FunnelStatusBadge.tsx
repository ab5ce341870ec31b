import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { FunnelStatus } from '@/services/api/generated';

const STATUS_TONES = { published: 'green', draft: 'slate', archived: 'amber' } as const;

export function FunnelStatusBadge({ status }: { status: FunnelStatus }): ReactNode {
  const { t } = useTranslation('funnels');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
