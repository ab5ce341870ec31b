export { MemberLessonScreen as default } from '@/components/portal/MemberLessonScreen';
