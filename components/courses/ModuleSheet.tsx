import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { NameForm } from '@/components/form/NameForm';
import type { ModuleOutline } from '@/services/api/generated';
import {
  createCourseModuleMutation,
  renameCourseModuleMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { createId } from '@/utils/ids';

interface ModuleSheetProps extends SheetControl {
  courseId: string;
  /** The module to rename. Without it, the sheet adds a module. */
  courseModule?: ModuleOutline;
}

export function ModuleSheet({ isOpen, ...props }: ModuleSheetProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'module' });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={props.onClose}
      title={t(props.courseModule ? 'renameTitle' : 'newTitle')}
    >
      <ModuleForm {...props} />
    </Sheet>
  );
}

function ModuleForm({
  courseId,
  courseModule,
  onClose,
}: Omit<ModuleSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'module' });
  const [id] = useState(createId);
  const creation = useMutation(createCourseModuleMutation());
  const renaming = useMutation(renameCourseModuleMutation());

  async function saveModule(title: string): Promise<void> {
    if (courseModule)
      await renaming.mutateAsync({ path: { module_id: courseModule.id }, body: { title } });
    else await creation.mutateAsync({ body: { id, courseId, title } });
    onClose();
  }

  return (
    <NameForm
      label={t('title')}
      placeholder={t('placeholder')}
      initialName={courseModule?.title}
      requiredMessage={t('titleRequired')}
      submitLabel={t('save')}
      onSubmit={saveModule}
    />
  );
}
