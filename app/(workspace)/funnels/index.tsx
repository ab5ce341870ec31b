export { FunnelsScreen as default } from '@/components/funnels/FunnelsScreen';
