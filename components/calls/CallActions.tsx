import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import type { ContactSummary } from '@/services/api/generated';

import { CallButton } from './CallButton';

export function CallActions({ contact }: { contact: ContactSummary }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'call' });
  if (!contact.phone) return null;
  return (
    <ScreenFooter>
      <Button
        label={t('sendText')}
        icon="chatbubble"
        variant="secondary"
        onPress={() => router.push(`/conversation/new?contactId=${contact.id}&channel=sms`)}
      />
      <CallButton label={t('start')} contact={contact} phone={contact.phone} />
    </ScreenFooter>
  );
}
