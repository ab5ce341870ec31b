import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PackagePurchaseResponse } from '@/services/api/generated';

import { PurchaseActionSheet } from './PurchaseActionSheet';

interface PurchaseCardProps {
  purchase: PackagePurchaseResponse;
  showsContact?: boolean;
}

/** A client's balance in one package. */
export function PurchaseCard({ purchase, showsContact = false }: PurchaseCardProps): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'purchase' });
  const actionSheet = useDisclosure();
  const { contact, remainingCount, sessionCount } = purchase;
  const balance = purchase.revokedAt
    ? t('revoked')
    : t('balance', { remainingCount, count: sessionCount });
  return (
    <Card>
      <Row
        title={showsContact ? contact.displayName : purchase.name}
        subtitle={balance}
        leading={
          showsContact ? (
            <Avatar name={contact.displayName} />
          ) : (
            <IconTile icon="albums-outline" tone={remainingCount > 0 ? 'violet' : 'slate'} />
          )
        }
        trailing={<Icon name="ellipsis-horizontal" color="muted" />}
        onPress={actionSheet.onOpen}
      />
      {remainingCount > 0 && (
        <View className="px-3.5 pb-3.5">
          <ProgressBar label={balance} fraction={remainingCount / sessionCount} color="violet" />
        </View>
      )}
      <PurchaseActionSheet {...actionSheet} purchase={purchase} showsContact={showsContact} />
    </Card>
  );
}
