import type { ChannelResponse, MailboxConnect } from '@/services/api/generated';

export type MailProtocol = 'smtp' | 'imap';
export type MailboxValues = Omit<MailboxConnect, `${MailProtocol}Port`> &
  Record<`${MailProtocol}Port`, string>;

export const DEFAULT_PORTS = {
  smtp: { tls: 465, starttls: 587 },
  imap: { tls: 993, starttls: 143 },
};

export function buildMailboxValues(mailbox: ChannelResponse['mailbox']): MailboxValues {
  return {
    address: mailbox?.address ?? '',
    username: mailbox?.username ?? '',
    password: '',
    smtpHost: mailbox?.smtpHost ?? '',
    smtpPort: String(mailbox?.smtpPort ?? DEFAULT_PORTS.smtp.starttls),
    smtpSecurity: mailbox?.smtpSecurity ?? 'starttls',
    imapHost: mailbox?.imapHost ?? '',
    imapPort: String(mailbox?.imapPort ?? DEFAULT_PORTS.imap.tls),
    imapSecurity: mailbox?.imapSecurity ?? 'tls',
  };
}

/** Sets `address`, and the username and hosts that the user has not edited. */
export function applyAddress(values: MailboxValues, address: string): MailboxValues {
  const previous = suggestLogin(values.address);
  const suggested = suggestLogin(address);
  const updated = { ...values, address };
  for (const name of ['username', 'smtpHost', 'imapHost'] as const)
    if (values[name] === previous[name]) updated[name] = suggested[name];
  return updated;
}

function suggestLogin(address: string): Pick<MailboxValues, 'username' | 'smtpHost' | 'imapHost'> {
  const [, domain = ''] = address.trim().split('@');
  return {
    username: address.trim(),
    smtpHost: domain && `smtp.${domain}`,
    imapHost: domain && `imap.${domain}`,
  };
}
