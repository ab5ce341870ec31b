export { SecurityScreen as default } from '@/components/passkeys/SecurityScreen';
