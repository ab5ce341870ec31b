export { EditContactScreen as default } from '@/components/contactForm/EditContactScreen';
