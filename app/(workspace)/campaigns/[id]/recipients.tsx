export { RecipientsScreen as default } from '@/components/campaigns/RecipientsScreen';
