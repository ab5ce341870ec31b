import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/ActionSheet';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { MoreMenu } from '@/components/common/MoreMenu';
import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CourseResponse } from '@/services/api/generated';
import { deleteCourseMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { PublicationSheet } from './PublicationSheet';

export function CourseMenu({ course }: { course: CourseResponse }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const portalSheet = useDisclosure();
  const publicationSheet = useDisclosure();
  const deletionSheet = useDisclosure();
  const deletion = useMutation({
    ...deleteCourseMutation(),
    onSuccess: () => {
      closeScreen();
      showToast({ message: t('detail.deleted') });
    },
  });
  const unpublishAction: SheetAction = {
    label: t('unpublish.confirm'),
    icon: 'eye-off-outline',
    tone: 'amber',
    onPress: publicationSheet.onOpen,
  };

  return (
    <>
      <MoreMenu
        title={course.title}
        actions={[
          {
            label: t('detail.edit'),
            icon: 'create-outline',
            tone: 'blue',
            onPress: () => router.push(`/courses/${course.id}/edit`),
          },
          {
            label: t('detail.portalLink'),
            icon: 'link-outline',
            tone: 'violet',
            onPress: portalSheet.onOpen,
          },
          ...(course.isPublished ? [unpublishAction] : []),
          {
            label: t('common:actions.delete'),
            icon: 'trash-outline',
            tone: 'red',
            onPress: deletionSheet.onOpen,
          },
        ]}
      />
      <ShareLinkSheet
        {...portalSheet}
        title={t('detail.portalLink')}
        message={t('detail.portalMessage')}
        url={course.portalUrl}
      />
      <PublicationSheet {...publicationSheet} course={course} action="unpublish" />
      <ConfirmSheet
        {...deletionSheet}
        icon="trash-outline"
        title={t('deleteTitle', { title: course.title })}
        message={t('detail.deleteMessage', { count: course.memberCount })}
        confirmLabel={t('detail.delete')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ path: { course_id: course.id } })}
      />
    </>
  );
}
