import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { FormResponse } from '@/services/api/generated';
import { listFormsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/details';

const TEMPLATE_TILES = [
  { name: 'intake', icon: 'calendar-outline', tone: 'violet' },
  { name: 'signup', icon: 'person-add-outline', tone: 'green' },
  { name: 'blank', icon: 'document-outline', tone: 'slate' },
] as const;

export function FormsScreen(): ReactNode {
  const { t } = useTranslation('forms');
  const query = usePagedQuery(listFormsOptions());
  const templateSheet = useDisclosure();
  return (
    <Screen>
      <StackHeader
        title={t('list.title')}
        subtitle={t('list.subtitle')}
        actions={
          <IconButton
            icon="add"
            label={t('newForm')}
            variant="primary"
            onPress={templateSheet.onOpen}
          />
        }
      />
      <PagedList
        query={query}
        subject={t('list.subject')}
        renderItem={(form) => <FormCard form={form} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            tone="sky"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.create'), icon: 'add', onPress: templateSheet.onOpen }}
          />
        }
      />
      <ActionSheet
        {...templateSheet}
        title={t('templates.title')}
        actions={TEMPLATE_TILES.map(({ name, ...tile }) => ({
          ...tile,
          label: t(`templates.${name}`),
          onPress: () => router.push(`/forms/new?template=${name}`),
        }))}
      />
    </Screen>
  );
}

function FormCard({ form }: { form: FormResponse }): ReactNode {
  const { t } = useTranslation('forms');
  const { timeZone } = useWorkspace();
  const details = [
    t('questionCount', { count: form.fields.length }),
    form.lastEntryAt && t('list.lastEntry', { date: formatDate(form.lastEntryAt, timeZone) }),
  ];
  return (
    <Card>
      <Row
        title={form.name}
        subtitle={joinDetails(details)}
        leading={<IconTile icon="document-text-outline" tone="sky" />}
        badge={
          <Badge
            label={t('entryCount', { count: form.entryCount })}
            tone={form.entryCount > 0 ? 'sky' : 'slate'}
          />
        }
        onPress={() => router.push(`/forms/${form.id}`)}
      />
    </Card>
  );
}
