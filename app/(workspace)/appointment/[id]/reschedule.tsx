export { RescheduleScreen as default } from '@/components/appointments/RescheduleScreen';
