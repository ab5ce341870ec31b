export { CampaignScreen as default } from '@/components/campaigns/CampaignScreen';
