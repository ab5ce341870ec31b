export { NewCampaignScreen as default } from '@/components/campaigns/NewCampaignScreen';
