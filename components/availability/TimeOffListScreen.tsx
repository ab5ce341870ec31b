import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listTimeOffOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { formatTimeOffRange } from './timeOffValues';

export function TimeOffListScreen(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'timeOff' });
  const { timeZone } = useWorkspace();
  const query = usePagedQuery(listTimeOffOptions());
  const addAction = { label: t('add'), onPress: () => router.push('/time-off/new') };
  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={t('subtitle')}
        actions={<IconButton {...addAction} icon="add" variant="primary" />}
      />
      <PagedList
        query={query}
        subject={t('subject')}
        empty={
          <EmptyState
            icon="sunny-outline"
            tone="amber"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ ...addAction, icon: 'add' }}
          />
        }
        renderItem={(timeOff) => (
          <Card>
            <Row
              title={timeOff.label}
              subtitle={formatTimeOffRange(timeOff, timeZone)}
              leading={<IconTile icon="sunny-outline" tone="amber" />}
              onPress={() => router.push(`/time-off/${timeOff.id}`)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
