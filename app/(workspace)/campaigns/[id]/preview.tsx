export { PreviewScreen as default } from '@/components/campaigns/PreviewScreen';
