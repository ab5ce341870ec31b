import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { MessageResponse } from '@/services/api/generated';
import type { ColorName } from '@/utils/theme';

import { AttachmentPreview } from './AttachmentPreview';
import { DeliveryStatus } from './DeliveryStatus';
import { LinkedText } from './LinkedText';

export function MessageBubble({ message }: { message: MessageResponse }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'thread' });
  const { subject, body, attachments } = message;
  const isOutbound = message.direction === 'out';
  const { surface, color } = getBubbleStyle(message);
  const isEmpty = !subject && !body && attachments.length === 0;

  return (
    <View className={`gap-1 ${isOutbound ? 'items-end pl-10' : 'items-start pr-10'}`}>
      {attachments.map((attachment) => (
        <AttachmentPreview key={attachment.id} attachment={attachment} />
      ))}
      {Boolean(subject || body || isEmpty) && (
        <View className={`max-w-full gap-1 rounded-[18px] border px-3.5 py-2.5 ${surface}`}>
          {subject ? (
            <AppText variant="section" color={color} selectable>
              {subject}
            </AppText>
          ) : null}
          {body ? <LinkedText text={body} color={color} /> : null}
          {isEmpty && <AppText color="muted">{t('unsupported')}</AppText>}
        </View>
      )}
      <DeliveryStatus message={message} />
    </View>
  );
}

function getBubbleStyle({ direction, status }: MessageResponse): {
  surface: string;
  color: ColorName;
} {
  if (direction === 'in')
    return { surface: 'rounded-bl-[6px] border-border bg-card', color: 'primary' };
  if (status === 'failed')
    return { surface: 'rounded-br-[6px] border-red bg-red-tint', color: 'primary' };
  return { surface: 'rounded-br-[6px] border-accent bg-accent', color: 'on-accent' };
}
