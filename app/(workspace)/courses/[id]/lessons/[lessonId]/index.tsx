export { EditLessonScreen as default } from '@/components/courses/EditLessonScreen';
