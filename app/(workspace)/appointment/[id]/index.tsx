export { AppointmentScreen as default } from '@/components/appointments/AppointmentScreen';
