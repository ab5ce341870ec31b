import { applyAddress, buildMailboxValues } from '../mailboxValues';

it('suggests the username and hosts from the address', () => {
  expect(applyAddress(buildMailboxValues(null), 'maya@example.com')).toMatchObject({
    username: 'maya@example.com',
    smtpHost: 'smtp.example.com',
    imapHost: 'imap.example.com',
  });
});

it('keeps a host that the user edited', () => {
  const values = { ...buildMailboxValues(null), smtpHost: 'mail.example.net' };

  expect(applyAddress(values, 'maya@example.com').smtpHost).toBe('mail.example.net');
});
