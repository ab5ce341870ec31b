import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Notice } from '@/components/common/Notice';
import type { SheetControl } from '@/components/common/Sheet';
import type { CourseResponse } from '@/services/api/generated';
import { setCoursePublishedMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

const ACTION_STYLES = {
  publish: { icon: 'rocket-outline', tone: 'blue' },
  unpublish: { icon: 'eye-off-outline', tone: 'amber' },
} as const;

interface PublicationSheetProps extends SheetControl {
  course: CourseResponse;
  action: keyof typeof ACTION_STYLES;
  onDone?: () => void;
}

export function PublicationSheet({
  course,
  action,
  onDone,
  ...sheet
}: PublicationSheetProps): ReactNode {
  const { t } = useTranslation('courses');
  const update = useMutation({
    ...setCoursePublishedMutation(),
    onSuccess: () => {
      sheet.onClose();
      showToast({ message: t(`${action}.done`) });
      onDone?.();
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      {...ACTION_STYLES[action]}
      title={t(`${action}.title`)}
      message={t(`${action}.message`, { count: course.memberCount })}
      confirmLabel={t(`${action}.confirm`)}
      isLoading={update.isPending}
      onConfirm={() =>
        update.mutate({
          path: { course_id: course.id },
          body: { isPublished: action === 'publish' },
        })
      }
    >
      {action === 'publish' && course.lessonCount === 0 && (
        <Notice tone="amber" icon="alert-circle-outline" message={t('publish.noLessons')} />
      )}
    </ConfirmSheet>
  );
}
