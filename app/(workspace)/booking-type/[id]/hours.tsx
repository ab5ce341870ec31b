export { EditHoursScreen as default } from '@/components/bookingTypes/EditBookingTypeScreen';
