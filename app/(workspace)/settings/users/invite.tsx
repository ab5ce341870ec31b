export { InviteUserScreen as default } from '@/components/team/InviteUserScreen';
