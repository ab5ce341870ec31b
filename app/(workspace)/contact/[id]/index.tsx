export { ContactDetailScreen as default } from '@/components/contactDetail/ContactDetailScreen';
