import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { PortalLesson } from '@/services/api/generated';
import { closeScreen } from '@/services/navigation';

interface NextLessonButtonProps {
  lesson: PortalLesson;
  onOpenLesson: (lessonId: string) => void;
}

export function NextLessonButton({
  lesson: { nextLessonId },
  onOpenLesson,
}: NextLessonButtonProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.lesson' });
  if (nextLessonId === null) return <Button label={t('close')} onPress={closeScreen} />;
  return (
    <Button label={t('next')} icon="arrow-forward" onPress={() => onOpenLesson(nextLessonId)} />
  );
}
