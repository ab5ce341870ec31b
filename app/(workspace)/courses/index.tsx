export { CoursesScreen as default } from '@/components/courses/CoursesScreen';
