export { NewAppointmentScreen as default } from '@/components/appointments/NewAppointmentScreen';
