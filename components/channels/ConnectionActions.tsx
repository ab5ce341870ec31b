import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Section } from '@/components/common/Section';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Channel } from '@/services/api/generated';
import {
  checkChannelMutation,
  disconnectChannelMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

export function ConnectionActions({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'channels' });
  const confirmSheet = useDisclosure();
  const check = useMutation({
    ...checkChannelMutation(),
    onSuccess: ({ status }) => {
      const isError = status === 'error';
      showToast({ message: t(isError ? 'testFailed' : 'testPassed'), isError });
    },
  });
  const disconnect = useMutation({
    ...disconnectChannelMutation(),
    onSuccess: () => {
      confirmSheet.onClose();
      showToast({ message: t('disconnected') });
    },
  });
  return (
    <Section title={t('connection')}>
      <Button
        label={t('test')}
        icon="pulse"
        variant="tinted"
        isLoading={check.isPending}
        onPress={() => check.mutate({ path: { channel } })}
      />
      <Button
        label={t('disconnect')}
        icon="unlink"
        variant="danger"
        onPress={confirmSheet.onOpen}
      />
      <ConfirmSheet
        {...confirmSheet}
        icon="unlink"
        title={t(`${channel}.disconnectTitle`)}
        message={t(`${channel}.disconnectMessage`)}
        confirmLabel={t('disconnect')}
        isLoading={disconnect.isPending}
        onConfirm={() => disconnect.mutate({ path: { channel } })}
      />
    </Section>
  );
}
