import type { MessageChannel } from './channelStyles';

export const MAX_BODY_LENGTHS: Record<MessageChannel, number> = {
  email: 20_000,
  sms: 1600,
  ig: 1000,
  fb: 2000,
};
