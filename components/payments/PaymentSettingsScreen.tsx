import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PaymentAccountResponse } from '@/services/api/generated';
import {
  disconnectPaymentAccountMutation,
  getPaymentAccountOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { AccountCard } from './AccountCard';
import { ConnectAccountForm } from './ConnectAccountForm';
import { PaymentFeatures } from './PaymentFeatures';

export function PaymentSettingsScreen(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'account' });
  const isOwner = useWorkspace().role === 'owner';
  const query = useQuery(getPaymentAccountOptions());
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryContent query={query} subject={t('subject')}>
        {(account) =>
          isOwner && account.isGatewayConfigured && !account.accountId ? (
            <ConnectAccountForm />
          ) : (
            <AccountDetail account={account} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function AccountDetail({ account }: { account: PaymentAccountResponse }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'account' });
  const isOwner = useWorkspace().role === 'owner';
  const accountId = account.isGatewayConfigured ? account.accountId : null;
  return (
    <ScreenScroll>
      <AccountCard isConnected={accountId !== null}>
        {accountId && <LabeledValue label={t('profileId')} value={accountId} />}
      </AccountCard>
      {!account.isGatewayConfigured && (
        <Notice
          tone="amber"
          icon="server-outline"
          title={t('noGatewayTitle')}
          message={t('noGatewayMessage')}
        />
      )}
      {!isOwner && <Notice tone="amber" icon="lock-closed-outline" message={t('teamLimits')} />}
      <PaymentFeatures />
      {isOwner && accountId ? <DisconnectButton /> : null}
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
