import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeDeliveryError } from '@/components/channels/deliveryErrors';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { MessageResponse, MessageStatus } from '@/services/api/generated';
import { retryMessageMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/details';

import { describeStatus } from './messageText';

const STATUS_ICONS: Partial<Record<MessageStatus, IconName>> = {
  queued: 'time-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  failed: 'alert-circle',
};

/** The author, time and status under a message, and the reason and Retry button of a failure. */
export function DeliveryStatus({ message }: { message: MessageResponse }): ReactNode {
  const { timeZone } = useWorkspace();
  const { status, errorCode, authorName, sentAt } = message;
  const icon = STATUS_ICONS[status];
  const color = status === 'failed' ? 'red' : 'muted';
  const statusLabel = describeStatus(message);
  return (
    <>
      <View className="max-w-full flex-row items-center gap-1 px-1">
        <AppText variant="caption" color={color} className="shrink">
          {joinDetails([authorName?.split(' ')[0], formatTime(sentAt, timeZone), statusLabel])}
        </AppText>
        {icon && <Icon name={icon} size={14} color={status === 'delivered' ? 'blue' : color} />}
      </View>
      {errorCode && (
        <AppText variant="caption" color={color} className="px-1 text-right">
          {describeDeliveryError(errorCode)}
        </AppText>
      )}
      {message.isRetryable && <RetryButton messageId={message.id} />}
    </>
  );
}

function RetryButton({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'thread' });
  const retry = useMutation(retryMessageMutation());
  return (
    <Button
      label={t('retry')}
      icon="refresh"
      variant="danger"
      size="small"
      isLoading={retry.isPending}
      onPress={() => retry.mutate({ path: { message_id: messageId } })}
    />
  );
}
