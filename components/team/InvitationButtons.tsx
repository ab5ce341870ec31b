import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useSessionStore } from '@/context/SessionContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { TeamInvitation, UserResponse } from '@/services/api/generated';
import {
  acceptTeamInvitationMutation,
  declineTeamInvitationMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { DisplayNameForm } from './DisplayNameForm';

interface InvitationButtonsProps {
  invitation: TeamInvitation;
  user: UserResponse;
  onAnswered?: () => void;
}

/** Accepting opens the workspace, after asking a user without a name for one. */
export function InvitationButtons({
  invitation,
  user,
  onAnswered,
}: InvitationButtonsProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invitation' });
  const sessionStore = useSessionStore();
  const nameSheet = useDisclosure();
  const path = { invitation_id: invitation.id };

  async function openWorkspace(): Promise<void> {
    await sessionStore.selectWorkspace(invitation.workspaceId);
    onAnswered?.();
  }

  const acceptance = useMutation({
    ...acceptTeamInvitationMutation(),
    meta: { skipsRefetch: true },
    onSuccess: openWorkspace,
  });
  const refusal = useMutation({
    ...declineTeamInvitationMutation(),
    onSuccess: () => {
      showToast({ message: t('declined') });
      onAnswered?.();
    },
  });

  function acceptInvitation(): void {
    nameSheet.onClose();
    acceptance.mutate({ path });
  }

  if (invitation.status === 'accepted') return <Button label={t('open')} onPress={openWorkspace} />;
  return (
    <>
      <ButtonRow>
        <Button
          label={t('decline')}
          variant="secondary"
          isLoading={refusal.isPending}
          onPress={() => refusal.mutate({ path })}
        />
        <Button
          label={t('accept')}
          isLoading={acceptance.isPending}
          onPress={user.displayName ? acceptInvitation : nameSheet.onOpen}
        />
      </ButtonRow>
      <Sheet {...nameSheet} title={t('nameTitle')}>
        <DisplayNameForm onSaved={acceptInvitation} />
      </Sheet>
    </>
  );
}
