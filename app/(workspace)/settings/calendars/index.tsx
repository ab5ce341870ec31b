export { CalendarsScreen as default } from '@/components/availability/CalendarsScreen';
