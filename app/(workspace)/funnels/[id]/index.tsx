export { FunnelScreen as default } from '@/components/funnels/FunnelScreen';
