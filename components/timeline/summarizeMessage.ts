import { t } from 'i18next';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import type { TimelineEvent, TimelineMessage } from '@/services/api/generated';

import type { EventSummary } from './eventSummary';

const SECONDS_PER_MINUTE = 60;
const BADGE_TONES = { queued: 'amber', failed: 'red', skipped: 'slate' } as const;

export function summarizeMessage(
  message: TimelineEvent['message'],
  contactId: string,
): EventSummary {
  if (!message)
    return { icon: 'chatbubble', tone: 'slate', title: t('contacts:timeline.messageRemoved') };
  const { channel, conversationId } = message;
  return {
    ...CHANNEL_STYLES[channel],
    title: buildTitle(message),
    detail: describeContent(message),
    ...describeDelivery(message),
    href: conversationId
      ? `/conversation/${conversationId}`
      : `/conversation/new?contactId=${contactId}&channel=${channel}`,
  };
}

function buildTitle({
  channel,
  direction,
  conversationId,
  hasAttachment,
}: TimelineMessage): string {
  if (channel === 'call' && hasAttachment) return t('calls:voicemail.received');
  // An automated message belongs to no conversation.
  if (conversationId === null && (channel === 'email' || channel === 'sms'))
    return t(`inbox:automatedTitles.${channel}`);
  return t(`contacts:timeline.message.${direction}.${channel}`);
}

function describeContent({ channel, subject, body, durationSec }: TimelineMessage): string {
  if (channel !== 'call') return subject || (body && t('contacts:timeline.quote', { text: body }));
  if (!durationSec) return t('contacts:timeline.unanswered');
  return t('contacts:timeline.callLength', {
    minutes: Math.floor(durationSec / SECONDS_PER_MINUTE),
    seconds: durationSec % SECONDS_PER_MINUTE,
  });
}

function describeDelivery({
  channel,
  status,
}: TimelineMessage): Pick<EventSummary, 'status' | 'badge'> {
  if (channel === 'call' || status === 'received') return {};
  const label = t(`contacts:timeline.messageStatus.${status}`);
  if (status === 'sent' || status === 'delivered') return { status: label };
  return { badge: { label, tone: BADGE_TONES[status] } };
}
