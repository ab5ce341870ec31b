export { FunnelSettingsScreen as default } from '@/components/funnels/FunnelSettingsScreen';
