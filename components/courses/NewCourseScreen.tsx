import type { ReactNode } from 'react';

import { CourseForm } from './CourseForm';

export function NewCourseScreen(): ReactNode {
  return <CourseForm />;
}
