import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CourseView } from './CourseView';
import { MemberCourseLoader } from './MemberCourseLoader';

export function MemberCourseScreen(): ReactNode {
  return (
    <MemberCourseLoader>
      {(course) => (
        <CourseView
          course={course}
          onOpenLesson={(lessonId) => router.push(`/portal/lesson/${lessonId}`)}
        />
      )}
    </MemberCourseLoader>
  );
}
