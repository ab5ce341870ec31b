export { SavedRepliesScreen as default } from '@/components/inbox/SavedRepliesScreen';
