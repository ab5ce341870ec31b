import { t } from 'i18next';

import type { MessageAttachment, MessageResponse } from '@/services/api/generated';
import { joinDetails } from '@/utils/details';

const SECONDS_PER_MINUTE = 60;

export type CallKind = 'voicemail' | 'missed' | 'incoming' | 'outgoing' | 'unanswered';

export function getCallKind({ direction, durationSec, attachments }: MessageResponse): CallKind {
  if (direction === 'out') return durationSec ? 'outgoing' : 'unanswered';
  if (attachments.length > 0) return 'voicemail';
  return durationSec ? 'incoming' : 'missed';
}

/** Returns "0:42" for 42. */
export function formatSeconds(seconds: number): string {
  const remainder = String(seconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${remainder}`;
}

/** Returns "Voicemail · 0:42", "Incoming call · 5 min" or "Missed call". */
export function describeCall(call: MessageResponse): string {
  const kind = getCallKind(call);
  const durationSec = call.durationSec ?? 0;
  // "5:18" would read as a time of day.
  const duration =
    durationSec < SECONDS_PER_MINUTE
      ? formatSeconds(durationSec)
      : t('inbox:call.minutes', { count: Math.round(durationSec / SECONDS_PER_MINUTE) });
  return joinDetails([t(`inbox:call.${kind}`), durationSec > 0 && duration]);
}

export function isImage({ contentType }: MessageAttachment): boolean {
  return contentType.startsWith('image/');
}

export function isFailedReply({ status, channel }: MessageResponse): boolean {
  return status === 'failed' && channel !== 'call';
}

/** Returns null for a received message. */
export function describeStatus({ status, errorCode }: MessageResponse): string | null {
  if (status === 'received') return null;
  if (status === 'queued' && errorCode) return t('inbox:status.retrying');
  return t(`inbox:status.${errorCode === 'delivery_unknown' ? 'unconfirmed' : status}`);
}

/** Returns the one line that stands for `message` in the Inbox. */
export function formatPreview(message: MessageResponse): string {
  if (message.channel === 'call') return describeCall(message);
  if (isFailedReply(message)) return t('inbox:preview.failed', { status: describeStatus(message) });
  const text =
    message.body ||
    message.subject ||
    t(message.attachments.some(isImage) ? 'inbox:preview.photo' : 'inbox:preview.attachment');
  return message.direction === 'out' ? t('inbox:preview.outbound', { text }) : text;
}
