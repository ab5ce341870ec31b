import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { WorkspaceContext } from '@/context/WorkspaceContext';
import { useWorkspaceExit } from '@/hooks/useWorkspaceExit';
import { getErrorCode } from '@/services/api/errors';
import { getWorkspaceOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

/** Renders `children` once the selected workspace is loaded, from the server or the device. */
export function WorkspaceGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation(['common', 'auth']);
  const exitWorkspace = useWorkspaceExit();
  const query = useQuery(getWorkspaceOptions());
  const hasLostAccess = getErrorCode(query.error) === 'not_a_member';

  useEffect(() => {
    if (!hasLostAccess) return;
    showToast({ message: t('errors.not_a_member'), isError: true });
    void exitWorkspace();
  }, [hasLostAccess, exitWorkspace, t]);

  if (query.data) return <WorkspaceContext value={query.data}>{children}</WorkspaceContext>;
  return (
    <Screen>
      <TabHeader title={t('appName')} />
      <QueryContent query={query} subject={t('auth:picker.subject')}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
