import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { CouponList } from '@/components/coupons/CouponList';
import { PackageList } from '@/components/packages/PackageList';
import { useWorkspace } from '@/context/WorkspaceContext';
import { getPaymentSummaryOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatMinorAmount } from '@/utils/money';

import { PaymentList } from './PaymentList';

const TABS = ['payments', 'packages', 'coupons'] as const;
const CREATE_PATHS = { packages: '/package/new', coupons: '/coupon/new' } as const;

export function PaymentsScreen(): ReactNode {
  const { t } = useTranslation('payments');
  const parameters = useLocalSearchParams<{ tab?: string; filter?: string }>();
  const [tab, setTab] = useState(TABS.find((value) => value === parameters.tab) ?? 'payments');
  return (
    <Screen>
      <StackHeader
        title={t('tabs.payments')}
        actions={
          <>
            <IconButton
              icon="settings-outline"
              label={t('account.title')}
              variant="outlined"
              onPress={() => router.push('/settings/payments')}
            />
            {tab !== 'payments' && (
              <IconButton
                icon="add"
                label={t(`${tab}.new`)}
                variant="primary"
                onPress={() => router.push(CREATE_PATHS[tab])}
              />
            )}
          </>
        }
      >
        <Revenue />
      </StackHeader>
      <UnderlineTabs
        tabs={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'payments' && <PaymentList initialFilter={parameters.filter} />}
      {tab === 'packages' && <PackageList />}
      {tab === 'coupons' && <CouponList />}
    </Screen>
  );
}

function Revenue(): ReactNode {
  const { t } = useTranslation('payments');
  const workspace = useWorkspace();
  const summary = useQuery(getPaymentSummaryOptions()).data;
  return (
    <View accessible>
      <AppText variant="secondary">{t('summary.revenue')}</AppText>
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <AppText variant="figure">
          {summary ? formatMinorAmount(summary.revenueMinor, workspace) : '–'}
        </AppText>
        {summary && summary.refundedMinor > 0 && (
          <AppText variant="secondary">
            {t('summary.refunded', { amount: formatMinorAmount(summary.refundedMinor, workspace) })}
          </AppText>
        )}
      </View>
    </View>
  );
}
