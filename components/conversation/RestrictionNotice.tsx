import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageChannel } from '@/components/channels/channelStyles';
import { Button, type ButtonProps } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ContactSummary, SendRestriction } from '@/services/api/generated';

const RESTRICTION_ICONS: Record<SendRestriction, IconName> = {
  channel_not_connected: 'unlink',
  missing_address: 'person-circle-outline',
  opted_out: 'hand-left-outline',
  reply_window_closed: 'time-outline',
};

interface RestrictionNoticeProps {
  restriction: SendRestriction;
  channel: MessageChannel;
  contact: ContactSummary;
}

/** Says why the composer is missing, and offers the way to reach the contact. */
export function RestrictionNotice({
  restriction,
  channel,
  contact,
}: RestrictionNoticeProps): ReactNode {
  const { t } = useTranslation('inbox');
  const isOwner = useWorkspace().role === 'owner';
  const canConnect = isOwner && restriction === 'channel_not_connected';
  const values = {
    name: contact.firstName || contact.displayName,
    channel: t(`channel.${channel}`),
  };

  function findAction(): ButtonProps | undefined {
    if (canConnect)
      return {
        label: t('restriction.connect'),
        onPress: () => router.push(`/settings/channels/${channel}`),
      };
    if (restriction === 'missing_address')
      return {
        label: t('restriction.editContact'),
        onPress: () => router.push(`/contact/${contact.id}/edit`),
      };
    if (channel !== 'email' && contact.email)
      return {
        label: t('restriction.sendEmail'),
        onPress: () => router.push(`/conversation/new?contactId=${contact.id}&channel=email`),
      };
  }

  const action = findAction();
  return (
    <>
      <Notice
        tone="amber"
        icon={RESTRICTION_ICONS[restriction]}
        title={t(`restriction.${restriction}.title`, values)}
        message={
          canConnect
            ? t('restriction.connectHint', values)
            : t(`restriction.${restriction}.message`, values)
        }
      />
      {action && <Button {...action} variant="tinted" />}
    </>
  );
}
