export { CompletionScreen as default } from '@/components/portal/CompletionScreen';
