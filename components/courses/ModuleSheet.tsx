import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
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
  const form = useForm({
    initialValues: { title: courseModule?.title ?? '' },
    validationSchema: object({ title: string().trim().required(t('titleRequired')) }),
    onSubmit: async (body) => {
      if (courseModule) await renaming.mutateAsync({ path: { module_id: courseModule.id }, body });
      else await creation.mutateAsync({ body: { ...body, id, courseId } });
      onClose();
    },
  });
  return (
    <>
      <TextField
        {...form.bindField('title')}
        label={t('title')}
        placeholder={t('placeholder')}
        autoFocus
        maxLength={200}
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
