import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import { useDisclosure } from '@/hooks/useDisclosure';

import { getClientName } from './appointmentLabels';
import type { AppointmentProps } from './AppointmentLoader';

export function ClientLinkCard({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'detail' });
  const linkSheet = useDisclosure();
  return (
    <Card className="mt-2">
      <Row
        title={t('link')}
        subtitle={t('linkSubtitle')}
        leading={<IconTile icon="link-outline" tone="blue" />}
        onPress={linkSheet.onOpen}
      />
      <ShareLinkSheet
        {...linkSheet}
        title={t('link')}
        message={t('linkMessage', { name: getClientName(appointment) })}
        url={appointment.manageUrl}
      />
    </Card>
  );
}
