export { NewBookingTypeScreen as default } from '@/components/bookingTypes/NewBookingTypeScreen';
