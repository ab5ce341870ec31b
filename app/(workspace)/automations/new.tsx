export { NewAutomationScreen as default } from '@/components/automations/NewAutomationScreen';
