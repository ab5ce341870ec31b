import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ScreenFooter } from '@/components/common/Screen';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { AutomationRunDetail } from '@/services/api/generated';
import {
  retryAutomationRunMutation,
  stopAutomationRunMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

export function isRunActive({ status }: AutomationRunDetail): boolean {
  return status === 'waiting' || status === 'running';
}

export function RunFooter({ run }: { run: AutomationRunDetail }): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'run' });
  const confirmation = useDisclosure();
  const request = { path: { run_id: run.id } };
  const retry = useMutation({
    ...retryAutomationRunMutation(),
    onSuccess: () => showToast({ message: t('retrying') }),
  });
  const stop = useMutation({ ...stopAutomationRunMutation(), onSuccess: confirmation.onClose });

  return (
    <>
      {run.status === 'failed' && (
        <ScreenFooter>
          <Button
            label={t('retry')}
            icon="refresh"
            isLoading={retry.isPending}
            onPress={() => retry.mutate(request)}
          />
        </ScreenFooter>
      )}
      {isRunActive(run) && (
        <ScreenFooter>
          <Button
            label={t('stop')}
            icon="stop-circle-outline"
            variant="danger"
            onPress={confirmation.onOpen}
          />
        </ScreenFooter>
      )}
      <ConfirmSheet
        {...confirmation}
        icon="stop-circle-outline"
        title={t('stopTitle')}
        message={t('stopMessage', { name: run.contact.displayName })}
        confirmLabel={t('stopConfirm')}
        isLoading={stop.isPending}
        onConfirm={() => stop.mutate(request)}
      />
    </>
  );
}
