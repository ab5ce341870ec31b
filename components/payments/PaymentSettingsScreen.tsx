import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { StackHeader } from '@/components/common/Header';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PaymentAccountResponse } from '@/services/api/generated';
import {
  disconnectPaymentAccountMutation,
  getPaymentAccountOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { ConnectAccountForm } from './ConnectAccountForm';

const FEATURES = [
  { name: 'sell', icon: 'calendar-outline', tone: 'violet' },
  { name: 'receipts', icon: 'receipt-outline', tone: 'sky' },
  { name: 'security', icon: 'lock-closed-outline', tone: 'green' },
] as const;

export function PaymentSettingsScreen(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'account' });
  const query = useQuery(getPaymentAccountOptions());
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryContent query={query} subject={t('subject')}>
        {(account) => <AccountDetail account={account} />}
      </QueryContent>
    </Screen>
  );
}

function AccountDetail({ account }: { account: PaymentAccountResponse }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'account' });
  const { role, currency } = useWorkspace();
  const accountId = account.isGatewayConfigured ? account.accountId : null;
  const canEdit = account.isGatewayConfigured && role === 'owner';
  const tone = accountId ? 'green' : 'slate';
  return (
    <ScreenScroll>
      <RowGroup>
        <Row
          title={t('cardPayments')}
          subtitle={t('provider', { currency })}
          leading={<IconTile icon="card-outline" tone={tone} />}
          trailing={<Badge label={t(accountId ? 'connected' : 'notConnected')} tone={tone} />}
        />
        {accountId && <LabeledValue label={t('profileId')} value={accountId} />}
        {canEdit && !accountId && <ConnectAccountForm />}
      </RowGroup>
      {!account.isGatewayConfigured && (
        <Notice
          tone="amber"
          icon="server-outline"
          title={t('noGatewayTitle')}
          message={t('noGatewayMessage')}
        />
      )}
      {role !== 'owner' && <Notice tone="blue" icon="people-outline" message={t('teamLimits')} />}
      <Section title={t('featuresTitle')}>
        <RowGroup>
          {FEATURES.map(({ name, ...tile }) => (
            <Row
              key={name}
              title={t(`features.${name}.title`)}
              subtitle={t(`features.${name}.message`)}
              leading={<IconTile {...tile} />}
            />
          ))}
        </RowGroup>
      </Section>
      {canEdit && accountId ? <DisconnectButton /> : null}
    </ScreenScroll>
  );
}

function DisconnectButton(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'account' });
  const confirmSheet = useDisclosure();
  const disconnect = useMutation({
    ...disconnectPaymentAccountMutation(),
    onSuccess: () => {
      confirmSheet.onClose();
      showToast({ message: t('disconnectedToast') });
    },
  });
  return (
    <>
      <Button
        label={t('disconnectAccount')}
        variant="danger"
        onPress={confirmSheet.onOpen}
        className="mt-2"
      />
      <ConfirmSheet
        {...confirmSheet}
        icon="unlink-outline"
        title={t('disconnectTitle')}
        message={t('disconnectMessage')}
        confirmLabel={t('disconnect')}
        isLoading={disconnect.isPending}
        onConfirm={() => disconnect.mutate({})}
      />
    </>
  );
}
