import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ContactImportSummary, ImportStatus } from '@/services/api/generated';
import { listContactImportsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDate } from '@/utils/dates';
import type { Tone } from '@/utils/theme';

import { ExplanationRows } from './ExplanationRows';
import { FileChooserCard } from './FileChooserCard';
import { ImportHeader } from './ImportHeader';

const STATUS_TONES: Record<ImportStatus, Tone> = {
  draft: 'amber',
  running: 'blue',
  completed: 'green',
  failed: 'red',
  undoing: 'blue',
  undone: 'slate',
};

const RULE_ROWS = [
  { textKey: 'rules.merging', icon: 'git-merge-outline', tone: 'violet' },
  { textKey: 'rules.consent', icon: 'shield-checkmark-outline', tone: 'green' },
  { textKey: 'rules.undo', icon: 'arrow-undo-outline', tone: 'amber' },
] as const;

export function ImportStartScreen(): ReactNode {
  const { t } = useTranslation('imports');
  const query = usePagedQuery(listContactImportsOptions());
  return (
    <Screen>
      <ImportHeader title={t('choose.title')} stepNumber={1} detail={t('choose.step')} />
      <PagedList
        query={query}
        subject={t('history.subject')}
        header={<FileChooserCard title={t('choose.heading')} message={t('choose.message')} />}
        empty={<ImportRules />}
        renderItem={(contactImport, index) => {
          const card = <PastImportCard contactImport={contactImport} />;
          return index === 0 ? <Section title={t('history.title')}>{card}</Section> : card;
        }}
      />
    </Screen>
  );
}

function ImportRules(): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'rules' });
  return (
    <Section title={t('title')}>
      <ExplanationRows items={RULE_ROWS} />
    </Section>
  );
}

function PastImportCard({ contactImport }: { contactImport: ContactImportSummary }): ReactNode {
  const { t } = useTranslation('imports');
  const { timeZone } = useWorkspace();
  const { id, fileName, status, createdAt, rowCount, importedCount, mergedCount } = contactImport;
  const counts =
    status === 'completed'
      ? t('history.counts', { imported: importedCount, merged: mergedCount })
      : t('rowCount', { count: rowCount });
  return (
    <Card>
      <Row
        title={fileName}
        subtitle={`${formatDate(createdAt, timeZone)} · ${counts}`}
        leading={<IconTile icon="document-outline" tone={STATUS_TONES[status]} />}
        badge={<Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />}
        onPress={() => router.push(`/import/${id}`)}
      />
    </Card>
  );
}
