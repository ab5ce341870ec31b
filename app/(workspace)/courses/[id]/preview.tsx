export { CoursePreviewScreen as default } from '@/components/courses/CoursePreviewScreen';
