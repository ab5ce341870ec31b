export { NewConversationScreen as default } from '@/components/conversation/NewConversationScreen';
