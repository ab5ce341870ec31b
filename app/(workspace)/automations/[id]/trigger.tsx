export { TriggerScreen as default } from '@/components/automations/TriggerScreen';
