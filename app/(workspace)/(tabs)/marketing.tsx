export { MarketingScreen as default } from '@/components/marketing/MarketingScreen';
