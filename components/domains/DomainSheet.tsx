import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { DnsRecord, DomainResponse } from '@/services/api/generated';
import {
  checkDomainMutation,
  deleteDomainMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { copyText } from '@/services/clipboard';
import { showToast } from '@/services/toast';
import { formatDateTime } from '@/utils/dates';

export const DOMAIN_TONES = { verified: 'green', pending: 'amber', failed: 'red' } as const;
const STATUS_ICONS = {
  verified: 'checkmark-circle-outline',
  pending: 'time-outline',
  failed: 'alert-circle-outline',
} as const;

export function DomainSheet({
  domain,
  ...sheet
}: SheetControl & { domain: DomainResponse }): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'domains' });
  const { role, timeZone } = useWorkspace();
  const confirmation = useDisclosure();
  const { hostname, status, failureReason, checkedAt } = domain;
  const path = { domain_id: domain.id };
  const check = useMutation({
    ...checkDomainMutation(),
    onSuccess: (checked) => showToast({ message: t(`checkResult.${checked.status}`) }),
  });
  const removal = useMutation({
    ...deleteDomainMutation(),
    onSuccess: () => {
      confirmation.onClose();
      showToast({ message: t('removed') });
    },
  });

  function requestRemoval(): void {
    sheet.onClose();
    confirmation.onOpen();
  }

  const defaultMessage = t(status === 'verified' ? 'verifiedMessage' : 'instructions');
  return (
    <>
      <Sheet
        {...sheet}
        title={hostname}
        footer={
          <>
            {role === 'owner' && (
              <Button label={t('remove')} variant="danger" onPress={requestRemoval} />
            )}
            <Button
              label={t('check')}
              icon="refresh"
              isLoading={check.isPending}
              onPress={() => check.mutate({ path })}
            />
          </>
        }
      >
        <Notice
          tone={DOMAIN_TONES[status]}
          icon={STATUS_ICONS[status]}
          title={t(`summary.${status}`)}
          message={failureReason ? t(`reasons.${failureReason}`) : defaultMessage}
        />
        {domain.dnsRecords.map((record) => (
          <DnsRecordSection key={record.type} record={record} />
        ))}
        <AppText variant="caption">{t('providerHint')}</AppText>
        {checkedAt && (
          <AppText variant="caption">
            {t('checkedAt', { time: formatDateTime(checkedAt, timeZone) })}
          </AppText>
        )}
      </Sheet>
      <ConfirmSheet
        {...confirmation}
        icon="trash-outline"
        title={t('removeTitle', { hostname })}
        message={t('removeMessage')}
        confirmLabel={t('remove')}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate({ path })}
      />
    </>
  );
}

function DnsRecordSection({ record }: { record: DnsRecord }): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'domains.record' });
  return (
    <Section title={t('title', { type: record.type })}>
      <RowGroup>
        {(['name', 'value'] as const).map((part) => (
          <LabeledValue
            key={part}
            label={t(part)}
            value={record[part]}
            action={
              <IconButton
                icon="copy-outline"
                label={t(`copy.${part}`, { type: record.type })}
                color="blue"
                onPress={() => void copyText(record[part])}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
