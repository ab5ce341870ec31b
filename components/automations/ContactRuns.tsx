import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { IconTile } from '@/components/common/IconTile';
import { Section } from '@/components/common/Section';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listAutomationRunsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import { AddToAutomationSheet } from './AddToAutomationSheet';
import { RunCard } from './RunCard';

/** The Automations section of a contact's Details tab. */
export function ContactRuns({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation('automations');
  const query = usePagedQuery(listAutomationRunsOptions({ query: { contactId } }));
  const sheet = useDisclosure();
  return (
    <Section title={t('contact.title')}>
      {query.isPending && (
        <Skeleton>
          <SkeletonRows rowCount={1} />
        </Skeleton>
      )}
      {!query.data && <ErrorNotice error={query.error} />}
      {flattenPages(query.data).map((run) => (
        <RunCard
          key={run.id}
          run={run}
          title={run.automationName}
          leading={<IconTile icon="flash" tone="violet" />}
        />
      ))}
      <ShowMoreButton query={query} />
      <AddButton label={t('add.title')} onPress={sheet.onOpen} />
      <AddToAutomationSheet {...sheet} selection={{ ids: [contactId] }} />
    </Section>
  );
}
