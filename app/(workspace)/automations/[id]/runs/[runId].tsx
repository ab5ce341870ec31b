export { RunScreen as default } from '@/components/automations/RunScreen';
