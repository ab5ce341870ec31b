export { LessonPreviewScreen as default } from '@/components/courses/LessonPreviewScreen';
