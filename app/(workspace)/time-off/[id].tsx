export { EditTimeOffScreen as default } from '@/components/availability/EditTimeOffScreen';
