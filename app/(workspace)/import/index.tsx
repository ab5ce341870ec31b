export { ImportStartScreen as default } from '@/components/contactImport/ImportStartScreen';
