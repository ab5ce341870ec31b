export { CourseInvitationScreen as default } from '@/components/portal/CourseInvitationScreen';
