import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import type { CourseResponse } from '@/services/api/generated';
import { getCourseOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Loads the course that the route's `id` names. */
export function CourseLoader({
  children,
}: {
  children: (course: CourseResponse) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.course' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getCourseOptions({ path: { course_id: id } }));
  return (
    <QueryScreen query={query} title={t('title')} subject={t('subject')}>
      {children}
    </QueryScreen>
  );
}
