export { EditBookingMessageScreen as default } from '@/components/reminders/EditBookingMessageScreen';
