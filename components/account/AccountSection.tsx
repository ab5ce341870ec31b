import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile, SMALL_TILE_SIZE } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { useSignOut } from '@/components/settings/useSignOut';
import { LeaveWorkspaceSheet } from '@/components/team/LeaveWorkspaceSheet';
import { useSessionStore } from '@/context/SessionContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAllPages } from '@/hooks/useAllPages';
import { useDisclosure } from '@/hooks/useDisclosure';
import { listTeamInvitationsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function AccountSection(): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'team', 'account']);
  const sessionStore = useSessionStore();
  const isOwner = useWorkspace().role === 'owner';
  const count = useAllPages(listTeamInvitationsOptions()).data?.length ?? 0;
  const { requestSignOut, signOutSheet } = useSignOut();
  const leaveSheet = useDisclosure();
  return (
    <Section title={t('sections.account')}>
      <RowGroup>
        <Row
          title={t('switchWorkspace')}
          subtitle={count > 0 ? t('team:invitation.waiting', { count }) : undefined}
          leading={<IconTile icon="swap-horizontal" tone="slate" size={SMALL_TILE_SIZE} />}
          onPress={() => void sessionStore.selectWorkspace(null)}
        />
        <Row
          title={t('auth:signOut')}
          leading={<IconTile icon="log-out" tone="slate" size={SMALL_TILE_SIZE} />}
          trailing={null}
          onPress={requestSignOut}
        />
      </RowGroup>
      <RowGroup>
        {isOwner ? (
          <DestructiveRow
            title={t('account:deleteWorkspace.title')}
            icon="trash"
            onPress={() => router.push('/settings/delete-workspace')}
          />
        ) : (
          <DestructiveRow title={t('team:leave.action')} icon="walk" onPress={leaveSheet.onOpen} />
        )}
        <DestructiveRow
          title={t('account:deleteAccount.title')}
          icon="person-remove"
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
      {signOutSheet}
      <LeaveWorkspaceSheet {...leaveSheet} />
    </Section>
  );
}

function DestructiveRow({
  icon,
  ...props
}: {
  title: string;
  icon: IconName;
  onPress: () => void;
}): ReactNode {
  return (
    <Row
      {...props}
      titleColor="red"
      leading={<IconTile icon={icon} tone="red" size={SMALL_TILE_SIZE} />}
      trailing={null}
    />
  );
}
