import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useAllPages } from '@/hooks/useAllPages';
import type { ContactSelection } from '@/services/api/generated';
import {
  listAutomationsOptions,
  startAutomationRunsMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { listStepLocations } from './stepTree';

interface AddToAutomationSheetProps extends SheetControl {
  selection: ContactSelection;
  contactCount?: number;
  onAdded?: () => void;
}

export function AddToAutomationSheet(props: AddToAutomationSheetProps): ReactNode {
  const { t } = useTranslation('automations');
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('add.title')}>
      <AutomationChoices {...props} />
    </Sheet>
  );
}

function AutomationChoices({
  selection,
  contactCount = 1,
  onAdded,
  onClose,
}: AddToAutomationSheetProps): ReactNode {
  const { t } = useTranslation('automations');
  const { data, error, refetch } = useAllPages(listAutomationsOptions());
  const [automationId, setAutomationId] = useState<string | null>(null);
  const start = useMutation({
    ...startAutomationRunsMutation(),
    onSuccess: ({ count }) => {
      onClose();
      showToast({ message: t('add.done', { count }) });
      onAdded?.();
    },
  });

  function openAutomations(): void {
    onClose();
    router.push('/automations');
  }

  if (!data && error)
    return <ErrorState error={error} subject={t('list.subject')} onRetry={refetch} />;
  if (!data)
    return (
      <Skeleton>
        <SkeletonRows rowCount={2} />
      </Skeleton>
    );

  const automations = data.filter(({ enabled }) => enabled);
  if (automations.length === 0)
    return (
      <EmptyState
        icon="flash-off-outline"
        tone="violet"
        title={t('add.emptyTitle')}
        message={t('add.emptyMessage')}
        action={{ label: t('add.openList'), onPress: openAutomations }}
      />
    );

  return (
    <>
      <AppText variant="secondary">{t('add.hint')}</AppText>
      <RowGroup>
        {automations.map(({ id, name, steps }) => (
          <ChoiceRow
            key={id}
            title={name}
            subtitle={t('counts.steps', { count: listStepLocations(steps).length })}
            isSelected={id === automationId}
            onPress={() => setAutomationId(id)}
          />
        ))}
      </RowGroup>
      <Button
        label={t('add.confirm', { count: contactCount })}
        isDisabled={!automationId}
        isLoading={start.isPending}
        onPress={() => automationId && start.mutate({ body: { automationId, selection } })}
      />
    </>
  );
}
