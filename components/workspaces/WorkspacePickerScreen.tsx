import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TabHeader } from '@/components/common/Header';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { useSessionStore } from '@/context/SessionContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  getCurrentUserOptions,
  listWorkspacesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import { formatTimeZone } from '@/utils/dates';

import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';
import { SignOutButton } from './SignOutButton';

export function WorkspacePickerScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const sessionStore = useSessionStore();
  const user = useQuery(getCurrentUserOptions());
  const workspaces = usePagedQuery(listWorkspacesOptions());

  if (workspaces.data && flattenPages(workspaces.data).length === 0)
    return <CreateWorkspaceScreen isFirstWorkspace />;
  return (
    <Screen>
      <TabHeader
        title={t('picker.title')}
        subtitle={user.data?.email}
        actions={<SignOutButton />}
      />
      <PagedList
        query={workspaces}
        subject={t('picker.subject')}
        empty={null}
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
      <ScreenFooter>
        <Button
          label={t('picker.create')}
          icon="add"
          variant="secondary"
          onPress={() => router.push('/workspaces/new')}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
