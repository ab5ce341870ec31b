export { EditCourseScreen as default } from '@/components/courses/EditCourseScreen';
