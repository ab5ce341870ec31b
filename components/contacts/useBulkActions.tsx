import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToAutomationSheet } from '@/components/automations/AddToAutomationSheet';
import type { SheetAction } from '@/components/common/ActionSheet';
import { DeleteContactsSheet } from '@/components/contactDetail/DeleteContactsSheet';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { useContactExport } from '@/hooks/useContactExport';
import { useDisclosure } from '@/hooks/useDisclosure';
import { BULK_REQUEST_OPTIONS } from '@/services/api/createRetryingInstance';
import {
  changeStageInBulkMutation,
  changeTagsInBulkMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { StageSheet } from './StageSheet';
import type { SelectionControl } from './useContactSelection';

interface BulkAction extends SheetAction {
  isLoading?: boolean;
  /** The sheet that `onPress` opens. */
  sheet?: ReactNode;
}

/** To offer another action, write a hook that returns a BulkAction and list it here. */
export function useBulkActions(selection: SelectionControl): BulkAction[] {
  return [
    useTagAction(selection, 'add'),
    useTagAction(selection, 'remove'),
    useStageAction(selection),
    useAutomationAction(selection),
    useExportAction(selection),
    useDeleteAction(selection),
  ];
}

function useTagAction(
  { body, count, stopSelecting }: SelectionControl,
  operation: 'add' | 'remove',
): BulkAction {
  const { t } = useTranslation('segments');
  const sheet = useDisclosure();
  const isAdding = operation === 'add';
  const change = useMutation({
    ...changeTagsInBulkMutation(BULK_REQUEST_OPTIONS),
    onSuccess: (result) => {
      showToast({ message: t(`bulk.${operation}Tags.done`, { count: result.count }) });
      stopSelecting();
    },
  });

  function changeTags(names: string[]): void {
    if (names.length > 0) change.mutate({ body: { selection: body, [operation]: names } });
  }

  return {
    label: t(`bulk.${operation}Tags.label`),
    icon: isAdding ? 'pricetag-outline' : 'remove-circle-outline',
    tone: isAdding ? 'sky' : 'amber',
    onPress: sheet.onOpen,
    isLoading: change.isPending,
    sheet: (
      <TagPickerSheet
        {...sheet}
        title={t(`bulk.${operation}Tags.title`, { count })}
        selectedNames={[]}
        canCreate={isAdding}
        onConfirm={changeTags}
      />
    ),
  };
}

function useStageAction({ body, count, stopSelecting }: SelectionControl): BulkAction {
  const { t } = useTranslation(['segments', 'contacts']);
  const sheet = useDisclosure();
  const change = useMutation({
    ...changeStageInBulkMutation(BULK_REQUEST_OPTIONS),
    onSuccess: (result, request) => {
      const stage = t(`contacts:stages.${request.body.stage}`);
      showToast({ message: t('bulk.stage.done', { count: result.count, stage }) });
      stopSelecting();
    },
  });
  return {
    label: t('bulk.stage.label'),
    icon: 'flag-outline',
    tone: 'violet',
    onPress: sheet.onOpen,
    isLoading: change.isPending,
    sheet: (
      <StageSheet
        {...sheet}
        title={t('bulk.stage.title', { count })}
        onSelect={(stage) => change.mutate({ body: { selection: body, stage } })}
      />
    ),
  };
}

function useAutomationAction({ body, count, stopSelecting }: SelectionControl): BulkAction {
  const { t } = useTranslation('automations');
  const sheet = useDisclosure();
  return {
    label: t('add.bulkLabel'),
    icon: 'flash-outline',
    tone: 'pink',
    onPress: sheet.onOpen,
    sheet: (
      <AddToAutomationSheet
        {...sheet}
        selection={body}
        contactCount={count}
        onAdded={stopSelecting}
      />
    ),
  };
}

function useExportAction({ body }: SelectionControl): BulkAction {
  const { t } = useTranslation('segments');
  const { exportContacts, isExporting } = useContactExport();
  return {
    label: t('bulk.export'),
    icon: 'share-outline',
    tone: 'green',
    onPress: () => exportContacts(body),
    isLoading: isExporting,
  };
}

function useDeleteAction({ body, stopSelecting }: SelectionControl): BulkAction {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return {
    label: t('actions.delete'),
    icon: 'trash-outline',
    tone: 'red',
    onPress: sheet.onOpen,
    sheet: <DeleteContactsSheet {...sheet} selection={body} onDeleted={stopSelecting} />,
  };
}
