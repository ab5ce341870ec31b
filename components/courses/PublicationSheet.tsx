import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Notice } from '@/components/common/Notice';
import type { SheetControl } from '@/components/common/Sheet';
import type { CourseResponse } from '@/services/api/generated';
import { setCoursePublishedMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

/** Confirms publishing a draft, or unpublishing a published course. */
export function PublicationSheet({
  course,
  ...sheet
}: SheetControl & { course: CourseResponse }): ReactNode {
  const { t } = useTranslation('courses');
  const action = course.isPublished ? 'unpublish' : 'publish';
  const update = useMutation({
    ...setCoursePublishedMutation(),
    onSuccess: ({ isPublished }) => {
      sheet.onClose();
      showToast({ message: t(isPublished ? 'publish.done' : 'unpublish.done') });
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      icon={course.isPublished ? 'eye-off-outline' : 'rocket-outline'}
      tone={course.isPublished ? 'red' : 'blue'}
      title={t(`${action}.title`)}
      message={t(`${action}.message`, { count: course.memberCount })}
      confirmLabel={t(`${action}.confirm`)}
      isLoading={update.isPending}
      onConfirm={() =>
        update.mutate({
          path: { course_id: course.id },
          body: { isPublished: !course.isPublished },
        })
      }
    >
      {action === 'publish' && course.lessonCount === 0 && (
        <Notice tone="amber" icon="alert-circle-outline" message={t('publish.noLessons')} />
      )}
    </ConfirmSheet>
  );
}
