export { SavedReplyForm as default } from '@/components/inbox/SavedReplyForm';
