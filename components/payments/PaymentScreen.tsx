import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { QueryScreen } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PaymentDetail } from '@/services/api/generated';
import { getPaymentOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { copyText } from '@/services/clipboard';
import { formatDate, formatTime } from '@/utils/dates';
import { formatMinorAmount } from '@/utils/money';

import { PaymentAmounts } from './PaymentAmounts';
import { PaymentBadge } from './PaymentBadge';
import { RefundRow } from './RefundRow';
import { RefundSheet } from './RefundSheet';

export function PaymentScreen(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'detail' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getPaymentOptions({ path: { payment_id: id } }));
  return (
    <QueryScreen query={query} title={t('title')} subject={t('subject')}>
      {(payment) => <PaymentView payment={payment} />}
    </QueryScreen>
  );
}

function PaymentView({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('payments');
  const workspace = useWorkspace();
  const refundSheet = useDisclosure();
  const { contact, status, appointmentId } = payment;
  const contactName = contact?.displayName ?? t('deletedContact');
  return (
    <Screen>
      <StackHeader title={t('detail.title')} actions={<PaymentBadge payment={payment} />}>
        <View>
          <AppText variant="figure">{formatMinorAmount(payment.amountMinor, workspace)}</AppText>
          <AppText color="secondary" numberOfLines={2}>
            {payment.description}
          </AppText>
        </View>
      </StackHeader>
      <ScreenScroll>
        {(status === 'pending' || status === 'failed') && (
          <Notice tone="amber" icon="information-circle-outline" message={t(`detail.${status}`)} />
        )}
        <RowGroup>
          <Row
            title={contactName}
            subtitle={contact?.email ?? undefined}
            leading={<Avatar name={contactName} />}
            onPress={contact ? () => router.push(`/contact/${contact.id}`) : undefined}
          />
          {appointmentId ? (
            <Row
              title={t('detail.appointment')}
              leading={<IconTile icon="calendar-outline" tone="violet" />}
              onPress={() => router.push(`/appointment/${appointmentId}`)}
            />
          ) : null}
        </RowGroup>
        {payment.refunds.length > 0 && (
          <Section title={t('detail.refunds')}>
            <RowGroup>
              {payment.refunds.map((refund) => (
                <RefundRow key={refund.id} payment={payment} refund={refund} />
              ))}
            </RowGroup>
          </Section>
        )}
        {(payment.discountMinor > 0 || payment.refundedMinor > 0) && (
          <PaymentAmounts payment={payment} />
        )}
        <PaymentFacts payment={payment} />
      </ScreenScroll>
      {payment.refundableMinor > 0 && (
        <ScreenFooter>
          <Button
            label={t('refund.open')}
            icon="arrow-undo-outline"
            variant="danger"
            onPress={refundSheet.onOpen}
          />
        </ScreenFooter>
      )}
      <RefundSheet {...refundSheet} payment={payment} />
    </Screen>
  );
}

function PaymentFacts({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'detail' });
  const { timeZone } = useWorkspace();
  const { providerRef, succeededAt } = payment;
  const instant = succeededAt ?? payment.createdAt;
  const paidLabel = t(payment.isPaidElsewhere ? 'paidElsewhere' : 'paidOnline');
  return (
    <Section title={t('details')}>
      <RowGroup>
        <LabeledValue
          label={succeededAt ? paidLabel : t('started')}
          value={`${formatDate(instant, timeZone)} · ${formatTime(instant, timeZone)}`}
        />
        {providerRef && succeededAt && (
          <LabeledValue label={t('receiptNumber')} value={payment.receiptNumber} />
        )}
        {providerRef && (
          <Row
            title={t('copyReference')}
            titleColor="blue"
            trailing={<Icon name="copy-outline" color="blue" size={18} />}
            onPress={() => void copyText(providerRef)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
