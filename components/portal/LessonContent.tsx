import { isAfter } from 'date-fns/isAfter';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WebPage } from '@/components/common/WebPage';
import { useAppearance } from '@/context/ThemeContext';
import { useNow } from '@/hooks/useNow';
import type { PortalLesson } from '@/services/api/generated';

export function LessonContent({ lesson }: { lesson: PortalLesson }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.lesson' });
  const { colorScheme } = useAppearance();
  const now = useNow();
  // Every response has a newly signed URL. Loading it restarts the video, so that waits for expiry.
  const [loadedLesson, setLoadedLesson] = useState(lesson);
  if (isAfter(now, loadedLesson.urlsExpireAt) && isAfter(lesson.urlsExpireAt, now))
    setLoadedLesson(lesson);
  return (
    <WebPage
      title={lesson.title}
      url={`${loadedLesson.contentUrl}&scheme=${colorScheme}`}
      subject={t('subject')}
    />
  );
}
