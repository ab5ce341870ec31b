export { EditSavedReplyScreen as default } from '@/components/inbox/EditSavedReplyScreen';
