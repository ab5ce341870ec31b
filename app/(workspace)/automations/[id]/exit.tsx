export { ExitConditionScreen as default } from '@/components/automations/ExitConditionScreen';
