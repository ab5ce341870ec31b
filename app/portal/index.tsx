export { MyCoursesScreen as default } from '@/components/portal/MyCoursesScreen';
