export { AutomationScreen as default } from '@/components/automations/AutomationScreen';
