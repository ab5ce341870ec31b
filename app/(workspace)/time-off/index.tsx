export { TimeOffListScreen as default } from '@/components/availability/TimeOffListScreen';
