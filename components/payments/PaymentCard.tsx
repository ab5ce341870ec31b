import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { PaymentPurpose, PaymentWithContact } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { formatMinorAmount } from '@/utils/money';

import { PaymentBadge } from './PaymentBadge';

const PURPOSE_ICONS = {
  booking: 'calendar-outline',
  package: 'albums-outline',
  course: 'school-outline',
  checkout: 'bag-outline',
} satisfies Record<PaymentPurpose, IconName>;

interface PaymentCardProps {
  payment: PaymentWithContact;
  showsContact?: boolean;
}

export function PaymentCard({ payment, showsContact = false }: PaymentCardProps): ReactNode {
  const { t } = useTranslation('payments');
  const workspace = useWorkspace();
  const contactName = payment.contact?.displayName ?? t('deletedContact');
  const date = formatDate(payment.succeededAt ?? payment.createdAt, workspace.timeZone);
  return (
    <Card>
      <Touchable
        onPress={() => router.push(`/payment/${payment.id}`)}
        className="flex-row items-center gap-3 px-3.5 py-3"
      >
        {showsContact ? (
          <Avatar name={contactName} />
        ) : (
          <IconTile icon={PURPOSE_ICONS[payment.purpose]} tone="green" />
        )}
        <View className="flex-1 gap-0.5">
          <View className="flex-row gap-2">
            <AppText variant="row" numberOfLines={1} className="flex-1">
              {showsContact ? contactName : payment.description}
            </AppText>
            <AppText variant="row" color={payment.status === 'succeeded' ? 'primary' : 'muted'}>
              {formatMinorAmount(payment.amountMinor, workspace)}
            </AppText>
          </View>
          <View className="flex-row items-center gap-2">
            <AppText variant="secondary" numberOfLines={1} className="flex-1">
              {showsContact ? `${date} · ${payment.description}` : date}
            </AppText>
            <PaymentBadge payment={payment} />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}
