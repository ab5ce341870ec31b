export { DuplicateBookingTypeScreen as default } from '@/components/bookingTypes/NewBookingTypeScreen';
