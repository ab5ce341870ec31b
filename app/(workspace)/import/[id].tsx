export { ImportScreen as default } from '@/components/contactImport/ImportScreen';
