import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconTile } from '@/components/common/IconTile';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ContactResponse, OptOutResponse } from '@/services/api/generated';
import { updateContactOptOutMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { formatDate } from '@/utils/dates';

interface OptOutRowProps {
  contact: ContactResponse;
  channel: 'email' | 'sms';
  /** Undefined until the overview has loaded. */
  optOut: OptOutResponse | null | undefined;
}

export function OptOutRow({ contact, channel, optOut }: OptOutRowProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { timeZone } = useWorkspace();
  const confirmation = useDisclosure();
  const update = useMutation({ ...updateContactOptOutMutation(), onSuccess: confirmation.onClose });
  const isOptedOut = channel === 'email' ? contact.emailOptOut : contact.smsOptOut;
  const name = contact.displayName;
  const { icon, tone } = CHANNEL_STYLES[channel];

  function describeStatus(): string {
    if (!isOptedOut) return t('optOuts.allowed');
    if (!optOut) return t('optOuts.optedOut');
    return t('optOuts.causeOn', {
      cause: t(`optOuts.causes.${optOut.cause}`),
      date: formatDate(optOut.createdAt, timeZone),
    });
  }

  function requestChange(): void {
    if (optOut?.cause === 'stop_keyword')
      showToast({ message: t('errors.opt_out_irreversible'), isError: true });
    else confirmation.onOpen();
  }

  return (
    <>
      <SwitchRow
        label={t(`optOuts.label.${channel}`)}
        subtitle={describeStatus()}
        leading={<IconTile icon={icon} tone={isOptedOut ? 'red' : tone} />}
        value={!isOptedOut}
        onChange={requestChange}
      />
      <ConfirmSheet
        {...confirmation}
        icon={icon}
        tone={isOptedOut ? tone : 'red'}
        title={t(isOptedOut ? `optOuts.optInTitle.${channel}` : `optOuts.optOutTitle.${channel}`)}
        message={t(isOptedOut ? 'optOuts.optInMessage' : `optOuts.optOutMessage.${channel}`, {
          name,
        })}
        confirmLabel={t(isOptedOut ? 'optOuts.optInConfirm' : 'optOuts.optOutConfirm')}
        isLoading={update.isPending}
        onConfirm={() =>
          update.mutate({
            path: { contact_id: contact.id, channel },
            body: { isOptedOut: !isOptedOut },
          })
        }
      />
    </>
  );
}
