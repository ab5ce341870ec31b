import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import type { SheetControl } from '@/components/common/Sheet';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useWorkspaceExit } from '@/hooks/useWorkspaceExit';
import { leaveWorkspaceMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

export function LeaveWorkspaceSheet(sheet: SheetControl): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'leave' });
  const { name } = useWorkspace();
  const exitWorkspace = useWorkspaceExit();
  const leaving = useMutation({
    ...leaveWorkspaceMutation(),
    meta: { skipsRefetch: true, showsErrorInline: true },
    onSuccess: async () => {
      await exitWorkspace();
      showToast({ message: t('done', { name }) });
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      icon="exit-outline"
      title={t('title', { name })}
      message={t('message')}
      confirmLabel={t('confirm')}
      isLoading={leaving.isPending}
      onConfirm={() => leaving.mutate({})}
    >
      <ErrorNotice error={leaving.error} />
    </ConfirmSheet>
  );
}
