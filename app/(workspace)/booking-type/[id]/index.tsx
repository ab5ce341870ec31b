export { BookingTypeScreen as default } from '@/components/bookingTypes/BookingTypeScreen';
