export { MemberCourseScreen as default } from '@/components/portal/MemberCourseScreen';
