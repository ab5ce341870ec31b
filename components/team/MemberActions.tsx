import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import type { MembershipResponse } from '@/services/api/generated';
import {
  resendTeamInvitationMutation,
  updateMembershipMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { RoleChoices } from './RoleChoices';

interface MemberActionsProps {
  membership: MembershipResponse;
  onDone: () => void;
  onRemove: () => void;
}

export function getRemovalKind({
  status,
  isCurrentUser,
}: MembershipResponse): 'leave' | 'remove' | 'revoke' {
  if (isCurrentUser) return 'leave';
  return status === 'accepted' ? 'remove' : 'revoke';
}

export function MemberActions({ membership, onDone, onRemove }: MemberActionsProps): ReactNode {
  const { t } = useTranslation('team');
  const [role, setRole] = useState(membership.role);
  const path = { membership_id: membership.id };

  function finishAction(message: string): void {
    showToast({ message });
    onDone();
  }

  const roleChange = useMutation({
    ...updateMembershipMutation(),
    onSuccess: () => finishAction(t('roleChanged')),
  });
  const resending = useMutation({
    ...resendTeamInvitationMutation(),
    onSuccess: ({ email }) => finishAction(t('invite.sent', { email })),
  });

  return (
    <>
      <RoleChoices value={role} onChange={setRole} />
      <View className="gap-2">
        {role !== membership.role && (
          <Button
            label={t('saveRole')}
            isLoading={roleChange.isPending}
            onPress={() => roleChange.mutate({ path, body: { role } })}
          />
        )}
        {membership.status !== 'accepted' && (
          <Button
            label={t('resend')}
            icon="paper-plane-outline"
            variant="secondary"
            isLoading={resending.isPending}
            onPress={() => resending.mutate({ path })}
          />
        )}
        <Button
          label={t(`${getRemovalKind(membership)}.action`)}
          variant="danger"
          onPress={onRemove}
        />
      </View>
    </>
  );
}
