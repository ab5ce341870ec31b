import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Notice } from '@/components/common/Notice';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  countRetryableAutomationRunsOptions,
  retryAutomationMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import type { AutomationProps } from './AutomationLoader';

/** Offers to retry the failed runs, unless none of them can be retried. */
export function FailedRunsNotice({ automation }: AutomationProps): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'retryAll' });
  const confirmation = useDisclosure();
  const request = { path: { automation_id: automation.id } };
  const retryableCount = useQuery(countRetryableAutomationRunsOptions(request)).data?.count ?? 0;
  const retryRuns = useMutation({
    ...retryAutomationMutation(),
    onSuccess: ({ count }) => {
      confirmation.onClose();
      showToast({ message: t('done', { count }) });
    },
  });
  return (
    <>
      {retryableCount > 0 && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          message={t('notice', { count: retryableCount })}
          action={{ label: t('action'), onPress: confirmation.onOpen }}
        />
      )}
      <ConfirmSheet
        {...confirmation}
        icon="refresh"
        tone="blue"
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        isLoading={retryRuns.isPending}
        onConfirm={() => retryRuns.mutate(request)}
      />
    </>
  );
}
