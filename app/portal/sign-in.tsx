export { MemberSignInScreen as default } from '@/components/portal/MemberSignInScreen';
