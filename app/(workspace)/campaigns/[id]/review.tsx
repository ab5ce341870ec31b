export { ReviewScreen as default } from '@/components/campaigns/ReviewScreen';
