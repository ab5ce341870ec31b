import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ContactDeletionPreview } from '@/services/api/generated';
import { formatMinorAmount } from '@/utils/money';

interface DeletionEffectsProps {
  preview: ContactDeletionPreview;
  refund: boolean;
  onChangeRefund: (refund: boolean) => void;
}

export function DeletionEffects({
  preview: { appointmentCount, automationRunCount, refundableMinor },
  refund,
  onChangeRefund,
}: DeletionEffectsProps): ReactNode {
  const { t } = useTranslation(['contacts', 'automations']);
  const workspace = useWorkspace();
  return (
    <RowGroup>
      <Row
        title={t('deletion.appointments', { count: appointmentCount })}
        subtitle={appointmentCount > 0 ? t('deletion.appointmentsDetail') : undefined}
        leading={<IconTile icon="calendar" tone="violet" />}
      />
      {refundableMinor > 0 && (
        <SwitchRow
          label={t('deletion.refund', { amount: formatMinorAmount(refundableMinor, workspace) })}
          subtitle={t('deletion.refundDetail')}
          leading={<IconTile icon="card" tone="green" />}
          value={refund}
          onChange={onChangeRefund}
        />
      )}
      {automationRunCount > 0 && (
        <Row
          title={t('automations:contact.deletion', { count: automationRunCount })}
          subtitle={t('automations:contact.deletionDetail')}
          leading={<IconTile icon="flash" tone="violet" />}
        />
      )}
      <Row
        title={t('deletion.history')}
        subtitle={t('deletion.historyDetail')}
        leading={<IconTile icon="time" tone="amber" />}
      />
    </RowGroup>
  );
}
