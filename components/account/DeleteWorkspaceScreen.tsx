import { useQuery, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconTile } from '@/components/common/IconTile';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useWorkspaceExit } from '@/hooks/useWorkspaceExit';
import {
  deleteWorkspaceMutation,
  previewWorkspaceDeletionOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { DeletionForm } from './DeletionForm';

const CONSEQUENCES = [
  { name: 'contactCount', icon: 'people', tone: 'blue' },
  { name: 'upcomingAppointmentCount', icon: 'calendar', tone: 'violet' },
  { name: 'publishedFunnelCount', icon: 'globe', tone: 'sky' },
  { name: 'otherUserCount', icon: 'person-remove', tone: 'amber' },
] as const;

export function DeleteWorkspaceScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deleteWorkspace' });
  const workspace = useWorkspace();
  const exitWorkspace = useWorkspaceExit();
  const query = useQuery({ ...previewWorkspaceDeletionOptions(), staleTime: 0 });
  // Deleting a large workspace takes longer than the default timeout.
  const deletion = useMutation({
    ...deleteWorkspaceMutation({ timeout: 0 }),
    meta: { skipsRefetch: true },
  });

  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={workspace.name} />
      <QueryContent query={query} subject={t('subject')}>
        {(counts) => (
          <DeletionForm
            expectedText={workspace.name}
            submitLabel={t('submit')}
            onSubmit={async (body) => {
              await deletion.mutateAsync({ body });
              await exitWorkspace();
              showToast({ message: t('done', { name: workspace.name }) });
            }}
          >
            <Section
              title={t('consequences')}
              action={{ label: t('exportFirst'), onPress: () => router.push('/settings/export') }}
            >
              <RowGroup>
                {CONSEQUENCES.filter(({ name }) => counts[name] > 0).map(({ name, icon, tone }) => (
                  <Row
                    key={name}
                    title={t(`${name}.title`, { count: counts[name] })}
                    subtitle={t(`${name}.subtitle`)}
                    leading={<IconTile icon={icon} tone={tone} />}
                  />
                ))}
                <Row
                  title={t('files.title')}
                  subtitle={t('files.subtitle')}
                  leading={<IconTile icon="folder-open" tone="pink" />}
                />
              </RowGroup>
            </Section>
          </DeletionForm>
        )}
      </QueryContent>
    </Screen>
  );
}
