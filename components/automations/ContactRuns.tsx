import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listAutomationRunsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { AddToAutomationSheet } from './AddToAutomationSheet';
import { RunCard } from './RunCard';

/** The Automations tab of a contact. */
export function ContactRuns({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation('automations');
  const query = usePagedQuery(listAutomationRunsOptions({ query: { contactId } }));
  const sheet = useDisclosure();
  return (
    <>
      <PagedList
        query={query}
        subject={t('runs.subject')}
        header={<AddButton label={t('add.title')} onPress={sheet.onOpen} />}
        renderItem={(run) => (
          <RunCard
            run={run}
            title={run.automationName}
            leading={<IconTile icon="flash" tone="violet" />}
          />
        )}
        empty={
          <EmptyState
            icon="flash-outline"
            tone="violet"
            title={t('contact.emptyTitle')}
            message={t('contact.emptyMessage')}
          />
        }
      />
      <AddToAutomationSheet {...sheet} selection={{ ids: [contactId] }} />
    </>
  );
}
