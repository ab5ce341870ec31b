import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountMenuButton } from '@/components/account/AccountMenuButton';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TabHeader } from '@/components/common/Header';
import { PagedList } from '@/components/common/PagedList';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { InvitationButtons } from '@/components/team/InvitationButtons';
import { InvitationCard } from '@/components/team/InvitationCard';
import { useSessionStore } from '@/context/SessionContext';
import { useAllPages } from '@/hooks/useAllPages';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  getCurrentUserOptions,
  listTeamInvitationsOptions,
  listWorkspacesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import { formatTimeZone } from '@/utils/dates';

import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';

export function WorkspacePickerScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const sessionStore = useSessionStore();
  const { data: user } = useQuery(getCurrentUserOptions());
  const workspaces = usePagedQuery(listWorkspacesOptions());
  const invitations = useAllPages(listTeamInvitationsOptions());
  const hasNoWorkspace =
    workspaces.data !== undefined && flattenPages(workspaces.data).length === 0;

  if (hasNoWorkspace && invitations.data?.length === 0)
    return <CreateWorkspaceScreen isFirstWorkspace />;
  return (
    <Screen>
      <TabHeader title={t('picker.title')} subtitle={user?.email} actions={<AccountMenuButton />} />
      <QueryContent query={invitations} subject={t('picker.subject')}>
        {(pendingInvitations) => (
          <PagedList
            query={workspaces}
            subject={t('picker.subject')}
            empty={null}
            header={
              <>
                {pendingInvitations.map((invitation) => (
                  <InvitationCard key={invitation.id} invitation={invitation}>
                    {user && <InvitationButtons invitation={invitation} user={user} />}
                  </InvitationCard>
                ))}
              </>
            }
            renderItem={(workspace) => (
              <Card>
                <Row
                  title={workspace.name}
                  subtitle={`${t(`roles.${workspace.role}`)} · ${formatTimeZone(workspace.timeZone)}`}
                  leading={<Avatar name={workspace.name} />}
                  onPress={() => void sessionStore.selectWorkspace(workspace.id)}
                />
              </Card>
            )}
          />
        )}
      </QueryContent>
      <ScreenFooter>
        <Button
          label={t('picker.create')}
          icon="add"
          variant="secondary"
          onPress={() => router.push('/workspaces/new')}
        />
      </ScreenFooter>
    </Screen>
  );
}
