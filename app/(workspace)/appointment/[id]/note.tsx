export { AppointmentNoteScreen as default } from '@/components/appointments/AppointmentNoteScreen';
