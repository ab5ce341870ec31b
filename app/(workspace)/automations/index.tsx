export { AutomationsScreen as default } from '@/components/automations/AutomationsScreen';
