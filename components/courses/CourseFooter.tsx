import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CourseResponse } from '@/services/api/generated';

import { PublicationSheet } from './PublicationSheet';

export function CourseFooter({ course }: { course: CourseResponse }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const shareSheet = useDisclosure();
  const publicationSheet = useDisclosure();
  return (
    <ScreenFooter>
      <Button
        label={t('detail.preview')}
        icon="eye-outline"
        variant="secondary"
        onPress={() => router.push(`/courses/${course.id}/preview`)}
      />
      {course.isPublished ? (
        <Button
          label={t('common:actions.share')}
          icon="share-outline"
          onPress={shareSheet.onOpen}
        />
      ) : (
        <Button label={t('publish.action')} onPress={publicationSheet.onOpen} />
      )}
      <ShareLinkSheet
        {...shareSheet}
        title={course.title}
        message={t(`access.${course.access}.shareMessage`)}
        url={course.url}
      />
      <PublicationSheet
        {...publicationSheet}
        course={course}
        action="publish"
        onDone={shareSheet.onOpen}
      />
    </ScreenFooter>
  );
}
