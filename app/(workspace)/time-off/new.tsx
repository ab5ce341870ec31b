export { NewTimeOffScreen as default } from '@/components/availability/NewTimeOffScreen';
