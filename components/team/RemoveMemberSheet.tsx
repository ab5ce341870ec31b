import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { SheetControl } from '@/components/common/Sheet';
import type { MembershipResponse } from '@/services/api/generated';
import { deleteMembershipMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { LeaveWorkspaceSheet } from './LeaveWorkspaceSheet';
import { getRemovalKind } from './MemberActions';
import { getMemberName } from './MemberCard';

export function RemoveMemberSheet({
  membership,
  ...sheet
}: SheetControl & { membership: MembershipResponse }): ReactNode {
  const { t } = useTranslation('team');
  const removal = useMutation(deleteMembershipMutation());
  const kind = getRemovalKind(membership);
  const name = getMemberName(membership);

  if (kind === 'leave') return <LeaveWorkspaceSheet {...sheet} />;

  function finishRemoval(): void {
    showToast({ message: t(`${kind}.done`, { name }) });
    sheet.onClose();
  }

  return (
    <ConfirmSheet
      {...sheet}
      icon="person-remove-outline"
      title={t(`${kind}.title`, { name })}
      message={t(`${kind}.message`, { name })}
      confirmLabel={t(`${kind}.confirm`)}
      isLoading={removal.isPending}
      onConfirm={() =>
        removal.mutate({ path: { membership_id: membership.id } }, { onSuccess: finishRemoval })
      }
    />
  );
}
