export { InvitationScreen as default } from '@/components/team/InvitationScreen';
