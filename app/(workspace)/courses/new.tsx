export { NewCourseScreen as default } from '@/components/courses/NewCourseScreen';
