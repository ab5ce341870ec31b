export { NewContactScreen as default } from '@/components/contactForm/NewContactScreen';
