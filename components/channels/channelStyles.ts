import type { IconName } from '@/components/common/Icon';
import type { Channel } from '@/services/api/generated';
import type { Tone } from '@/utils/theme';

/** A channel that carries written messages. */
export type MessageChannel = Exclude<Channel, 'call'>;

export const CHANNEL_STYLES: Record<Channel, { icon: IconName; tone: Tone }> = {
  email: { icon: 'mail', tone: 'sky' },
  sms: { icon: 'chatbubble', tone: 'amber' },
  call: { icon: 'call', tone: 'green' },
  ig: { icon: 'logo-instagram', tone: 'pink' },
  fb: { icon: 'logo-facebook', tone: 'blue' },
};

export const CHANNELS = Object.keys(CHANNEL_STYLES) as Channel[];
