import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { CardFooter } from '@/components/common/CardFooter';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { CouponResponse } from '@/services/api/generated';
import { listCouponsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDay } from '@/utils/dates';
import { formatMinorAmount } from '@/utils/money';

const STATUS_TONES = { active: 'green', expired: 'slate', exhausted: 'amber' } as const;

export function CouponList(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'coupons' });
  const query = usePagedQuery(listCouponsOptions());
  return (
    <PagedList
      query={query}
      subject={t('subject')}
      renderItem={(coupon) => <CouponCard coupon={coupon} />}
      empty={
        <EmptyState
          icon="pricetag-outline"
          tone="pink"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('create'), icon: 'add', onPress: () => router.push('/coupon/new') }}
        />
      }
    />
  );
}

function CouponCard({ coupon }: { coupon: CouponResponse }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'coupons' });
  const workspace = useWorkspace();
  const { status, useCount, useLimit, expiresOn, amountOffMinor } = coupon;
  const discount =
    amountOffMinor === null
      ? `${coupon.percentOff}%`
      : formatMinorAmount(amountOffMinor, workspace);
  const uses = useLimit ? t('usesOfLimit', { useCount, useLimit }) : t('uses', { count: useCount });
  const expiry = expiresOn
    ? t(status === 'expired' ? 'ended' : 'until', { date: formatDay(expiresOn) })
    : t('noExpiry');
  return (
    <Card>
      <Row
        title={coupon.code}
        subtitle={t('discount', { discount })}
        leading={<IconTile icon="pricetag-outline" tone={status === 'active' ? 'pink' : 'slate'} />}
        trailing={<Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />}
        onPress={() => router.push(`/coupon/${coupon.id}`)}
      />
      <CardFooter>
        <AppText variant="caption">{uses}</AppText>
        <AppText variant="caption">{expiry}</AppText>
      </CardFooter>
    </Card>
  );
}
