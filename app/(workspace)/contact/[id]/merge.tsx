export { MergeContactsScreen as default } from '@/components/contactMerge/MergeContactsScreen';
