import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PasskeyResponse } from '@/services/api/generated';
import { deletePasskeyMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { formatDate } from '@/utils/dates';

export function PasskeyRow({
  passkey: { id, name, createdAt, lastUsedAt },
}: {
  passkey: PasskeyResponse;
}): ReactNode {
  const { t } = useTranslation(['device', 'common']);
  const { timeZone } = useWorkspace();
  const sheet = useDisclosure();
  const removal = useMutation({
    ...deletePasskeyMutation(),
    onSuccess: () => {
      sheet.onClose();
      showToast({ message: t('passkeys.removed') });
    },
  });
  const date = formatDate(createdAt, timeZone);
  return (
    <>
      <Row
        title={name}
        subtitle={
          lastUsedAt
            ? t('passkeys.lastUsed', { date, lastUsedDate: formatDate(lastUsedAt, timeZone) })
            : t('passkeys.addedOn', { date })
        }
        leading={<IconTile icon="key" tone="green" />}
        action={
          <IconButton
            icon="trash-outline"
            label={t('common:removeItem', { label: name })}
            onPress={sheet.onOpen}
          />
        }
      />
      <ConfirmSheet
        {...sheet}
        icon="key-outline"
        title={t('passkeys.removeTitle', { name })}
        message={t('passkeys.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate({ path: { passkey_id: id } })}
      />
    </>
  );
}
