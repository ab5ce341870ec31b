import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import type { Channel } from '@/services/api/generated';
import { getChannelOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { MailboxForm } from './MailboxForm';
import { PhoneNumberForm } from './PhoneNumberForm';
import { SocialAccountForm } from './SocialAccountForm';

export function ConnectChannelScreen(): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'channels' });
  const { channel } = useLocalSearchParams<{ channel: Channel }>();
  const query = useQuery(getChannelOptions({ path: { channel } }));

  function handleConnected(): void {
    showToast({ message: t('status.connected') });
    closeScreen();
  }

  return (
    <QueryScreen query={query} title={t('title')} subject={t('subject')}>
      {({ mailbox, accountName }) => {
        if (channel === 'email')
          return <MailboxForm mailbox={mailbox} onConnected={handleConnected} />;
        if (channel === 'sms' || channel === 'call')
          return (
            <PhoneNumberForm
              channel={channel}
              currentNumber={accountName}
              onConnected={handleConnected}
            />
          );
        return <SocialAccountForm network={channel} onConnected={handleConnected} />;
      }}
    </QueryScreen>
  );
}
