import { t } from 'i18next';

import type { TimelineEvent, TimelineMessage } from '@/services/api/generated';

import { CHANNEL_STYLES } from './channelStyles';
import type { EventSummary } from './eventSummary';

const SECONDS_PER_MINUTE = 60;
const STATUS_TONES = {
  queued: 'amber',
  sent: 'slate',
  delivered: 'green',
  failed: 'red',
  skipped: 'slate',
} as const;

export function summarizeMessage(
  message: TimelineEvent['message'],
  contactId: string,
): EventSummary {
  if (!message)
    return { icon: 'chatbubble', tone: 'slate', title: t('contacts:timeline.messageRemoved') };
  const { channel, direction, status, conversationId } = message;
  return {
    ...CHANNEL_STYLES[channel],
    title: t(`contacts:timeline.message.${direction}.${channel}`),
    detail: describeContent(message),
    badge:
      status === 'received' || channel === 'call'
        ? undefined
        : { label: t(`contacts:timeline.messageStatus.${status}`), tone: STATUS_TONES[status] },
    href: conversationId
      ? `/conversation/${conversationId}`
      : `/conversation/new?contactId=${contactId}&channel=${channel}`,
  };
}

function describeContent({ channel, subject, body, durationSec }: TimelineMessage): string {
  if (channel !== 'call') return subject || (body && t('contacts:timeline.quote', { text: body }));
  if (!durationSec) return t('contacts:timeline.unanswered');
  return t('contacts:timeline.callLength', {
    minutes: Math.floor(durationSec / SECONDS_PER_MINUTE),
    seconds: durationSec % SECONDS_PER_MINUTE,
  });
}
