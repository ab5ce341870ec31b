export { EditBookingTypeScreen as default } from '@/components/bookingTypes/EditBookingTypeScreen';
