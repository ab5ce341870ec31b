export const CHANNEL_STYLES = {
  email: { icon: 'mail', tone: 'sky' },
  sms: { icon: 'chatbubble', tone: 'amber' },
  call: { icon: 'call', tone: 'green' },
  ig: { icon: 'logo-instagram', tone: 'pink' },
  fb: { icon: 'logo-facebook', tone: 'blue' },
} as const;
