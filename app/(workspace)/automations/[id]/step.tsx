export { StepScreen as default } from '@/components/automations/StepScreen';
