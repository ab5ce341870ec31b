export { NewLessonScreen as default } from '@/components/courses/NewLessonScreen';
