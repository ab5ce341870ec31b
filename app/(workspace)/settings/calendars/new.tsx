export { NewCalendarScreen as default } from '@/components/availability/NewCalendarScreen';
