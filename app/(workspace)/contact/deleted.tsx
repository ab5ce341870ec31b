export { DeletedContactsScreen as default } from '@/components/contactDetail/DeletedContactsScreen';
