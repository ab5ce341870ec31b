import type { ReactNode } from 'react';

import { CourseForm } from './CourseForm';
import { CourseLoader } from './CourseLoader';

export function EditCourseScreen(): ReactNode {
  return <CourseLoader>{(course) => <CourseForm course={course} />}</CourseLoader>;
}
