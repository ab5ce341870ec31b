export { BookingMessagesScreen as default } from '@/components/reminders/BookingMessagesScreen';
