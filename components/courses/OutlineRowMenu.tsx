import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { deleteCourseModule, deleteLesson, type ModuleOutline } from '@/services/api/generated';
import { showToast } from '@/services/toast';

import { ModuleSheet } from './ModuleSheet';
import { type OutlineRow, isModule, shiftRow } from './outlineOrder';

const DIRECTIONS = [
  { name: 'moveUp', icon: 'arrow-up', offset: -1 },
  { name: 'moveDown', icon: 'arrow-down', offset: 1 },
] as const;

interface OutlineRowMenuProps extends SheetControl {
  courseId: string;
  modules: ModuleOutline[];
  row: OutlineRow;
  onReorder: (modules: ModuleOutline[]) => void;
}

export function OutlineRowMenu({
  courseId,
  modules,
  row,
  onReorder,
  ...menu
}: OutlineRowMenuProps): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const renameSheet = useDisclosure();
  const deletionSheet = useDisclosure();
  const mainAction: SheetAction = isModule(row)
    ? {
        label: t('outline.rename'),
        icon: 'create-outline',
        tone: 'blue',
        onPress: renameSheet.onOpen,
      }
    : {
        label: t('detail.preview'),
        icon: 'eye-outline',
        tone: 'blue',
        onPress: () => router.push(`/courses/${courseId}/lessons/${row.id}/preview`),
      };
  const moveActions = DIRECTIONS.flatMap(({ name, icon, offset }): SheetAction[] => {
    const shiftedModules = shiftRow(modules, row, offset);
    if (!shiftedModules) return [];
    return [
      {
        label: t(`outline.${name}`),
        icon,
        tone: 'slate',
        onPress: () => onReorder(shiftedModules),
      },
    ];
  });

  return (
    <>
      <ActionSheet
        {...menu}
        title={row.title}
        actions={[
          mainAction,
          ...moveActions,
          {
            label: t('common:actions.delete'),
            icon: 'trash-outline',
            tone: 'red',
            onPress: deletionSheet.onOpen,
          },
        ]}
      />
      {isModule(row) && <ModuleSheet {...renameSheet} courseId={courseId} courseModule={row} />}
      <DeleteRowSheet {...deletionSheet} row={row} />
    </>
  );
}

function DeleteRowSheet({ row, ...sheet }: SheetControl & { row: OutlineRow }): ReactNode {
  const { t } = useTranslation('courses');
  const deletion = useMutation({
    mutationFn: () =>
      isModule(row)
        ? deleteCourseModule({ path: { module_id: row.id } })
        : deleteLesson({ path: { lesson_id: row.id } }),
    onSuccess: () => {
      sheet.onClose();
      showToast({ message: t('outline.deleted', { title: row.title }) });
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      icon="trash-outline"
      title={t('deleteTitle', { title: row.title })}
      message={
        isModule(row)
          ? t('outline.deleteModuleMessage', { count: row.lessons.length })
          : t('outline.deleteLessonMessage')
      }
      confirmLabel={t(isModule(row) ? 'outline.deleteModule' : 'outline.deleteLesson')}
      isLoading={deletion.isPending}
      onConfirm={deletion.mutate}
    />
  );
}
