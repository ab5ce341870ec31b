import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useMemberSessionStore } from '@/context/MemberSessionContext';
import type { PortalCourse } from '@/services/api/generated';
import { getPortalCourseOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { PortalQueryScreen } from './PortalQueryScreen';

/** Loads the member's course that the route's `id` names. */
export function MemberCourseLoader({
  children,
}: {
  children: (course: PortalCourse) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { client } = useMemberSessionStore();
  const query = useQuery(getPortalCourseOptions({ client, path: { course_id: id } }));
  return (
    <PortalQueryScreen query={query} resource="course">
      {children}
    </PortalQueryScreen>
  );
}
